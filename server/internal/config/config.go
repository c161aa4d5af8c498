// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

var publicURLPattern = regexp.MustCompile(`^https?://[^\s/?#@]+(/[^\s?#]*)?$`)

// Config holds the settings that every entry point needs.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	HTTPAddr    string `env:"HTTP_ADDR" envDefault:":8443"`
	JWTSecret   string `env:"JWT_SECRET,notEmpty"`
	TLSCertFile string `env:"TLS_CERT_FILE"`
	TLSKeyFile  string `env:"TLS_KEY_FILE"`

	// PublicURL is the address at which phones reach the server. It has no trailing slash.
	PublicURL string `env:"PUBLIC_URL,notEmpty"`
	SMTPURL   string `env:"SMTP_URL,notEmpty"`
	MailFrom  string `env:"MAIL_FROM,notEmpty"`
}

// Load parses environment. The error names each missing or invalid variable.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET must have at least %d bytes", minJWTSecretBytes)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	if !publicURLPattern.MatchString(config.PublicURL) {
		return Config{}, errors.New("PUBLIC_URL must have the form https://host[:port][/path]")
	}
	return config, nil
}

// RequireTLS returns an error unless traffic to the server is encrypted.
func (c Config) RequireTLS() error {
	if !strings.HasPrefix(c.PublicURL, "https://") {
		return errors.New("PUBLIC_URL must start with https://")
	}
	if c.TLSCertFile == "" || c.TLSKeyFile == "" {
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set")
	}
	return nil
}

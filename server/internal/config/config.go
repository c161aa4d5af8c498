// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Config holds the settings that every entry point needs.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	HTTPAddr    string `env:"HTTP_ADDR" envDefault:":8443"`
	JWTSecret   string `env:"JWT_SECRET,notEmpty"`
	TLSCertFile string `env:"TLS_CERT_FILE"`
	TLSKeyFile  string `env:"TLS_KEY_FILE"`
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
	return config, nil
}

// RequireTLS returns an error unless traffic to the server is encrypted.
func (c Config) RequireTLS() error {
	if c.TLSCertFile == "" || c.TLSKeyFile == "" {
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set")
	}
	return nil
}

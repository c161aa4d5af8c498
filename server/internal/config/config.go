// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"regexp"
	"strings"

	"github.com/caarlos0/env/v11"

	"gigbag/server/internal/storage"
)

var publicURLPattern = regexp.MustCompile(`^https?://[^\s/?#@]+(/[^\s?#]*)?$`)

// Config holds the settings that every entry point needs.
type Config struct {
	Node

	// PublicURL is the address at which phones reach the server. It has no trailing slash.
	PublicURL string `env:"PUBLIC_URL,notEmpty"`
	SMTPURL   string `env:"SMTP_URL,notEmpty"`
	MailFrom  string `env:"MAIL_FROM,notEmpty"`

	Storage               storage.Config
	BandStorageQuotaBytes uint64 `env:"BAND_STORAGE_QUOTA_BYTES" envDefault:"5368709120"`
}

// Load parses environment. The error names each missing or invalid variable.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, addVariableName(err)
	}
	if err := config.validateNode(); err != nil {
		return Config{}, err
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
	if !c.HasTLS() {
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY_CIDRS, must be set")
	}
	return nil
}

// addVariableName adds the variable to a parse error, which names only the struct field.
func addVariableName(err error) error {
	parseError, _ := errors.AsType[env.ParseError](err)
	field, ok := reflect.TypeFor[Config]().FieldByName(parseError.Name)
	if !ok {
		return err
	}
	variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
	return fmt.Errorf("%s is invalid: %w", variable, err)
}

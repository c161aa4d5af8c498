package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"slices"
	"time"
)

const (
	minJWTSecretBytes         = 32
	minJWTSecretDistinctBytes = 10
	// minDatabaseConnections leaves connections for requests beside those that the job queue holds.
	minDatabaseConnections = 4
)

// Node holds the settings of the process itself: listeners, secrets, limits and logging.
type Node struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int32  `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	HTTPAddr               string `env:"HTTP_ADDR" envDefault:":8443"`
	MetricsAddr            string `env:"METRICS_ADDR"`
	JWTSecret              string `env:"JWT_SECRET,notEmpty"`
	TLSCertFile            string `env:"TLS_CERT_FILE"`
	TLSKeyFile             string `env:"TLS_KEY_FILE"`
	// TLSProxyCIDRs are the proxies that terminate TLS. Forwarded headers count only from them.
	TLSProxyCIDRs      []netip.Prefix `env:"TLS_PROXY_CIDRS"`
	AttemptsPerAddress int            `env:"ATTEMPTS_PER_ADDRESS" envDefault:"200"`
	SocketPingInterval time.Duration  `env:"SOCKET_PING_INTERVAL" envDefault:"30s"`
	LogLevel           slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
}

// HasTLS reports whether a certificate or a TLS proxy is set. Only the development entry starts without one.
func (n Node) HasTLS() bool { return n.TLSCertFile != "" || len(n.TLSProxyCIDRs) > 0 }

// IsTLSProxy reports whether address is in TLSProxyCIDRs.
func (n Node) IsTLSProxy(address netip.Addr) bool {
	return slices.ContainsFunc(n.TLSProxyCIDRs, func(prefix netip.Prefix) bool { return prefix.Contains(address.Unmap()) })
}

func (n Node) validateNode() error {
	distinctSecretBytes := slices.Compact(slices.Sorted(slices.Values([]byte(n.JWTSecret))))
	switch {
	case len(n.JWTSecret) < minJWTSecretBytes || len(distinctSecretBytes) < minJWTSecretDistinctBytes:
		return fmt.Errorf("JWT_SECRET must have at least %d random bytes, such as the output of: openssl rand -hex 32", minJWTSecretBytes)
	case (n.TLSCertFile == "") != (n.TLSKeyFile == ""):
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	case n.DatabaseMaxConnections < minDatabaseConnections:
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least %d", minDatabaseConnections)
	case n.AttemptsPerAddress <= 0:
		return errors.New("ATTEMPTS_PER_ADDRESS must be positive")
	case n.SocketPingInterval <= 0:
		return errors.New("SOCKET_PING_INTERVAL must be positive")
	}
	return nil
}

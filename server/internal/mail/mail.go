// Package mail sends email over SMTP. Call it from a job whose arguments hold IDs and no address.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"

	"github.com/riverqueue/river"
	gomail "github.com/wneessen/go-mail"
)

const (
	submissionPort     = 587
	implicitTLSPort    = 465
	minPermanentStatus = 500
)

var errInvalidURL = errors.New("SMTP_URL must have the form smtp://[user:password@]host[:port], or the scheme smtps")

// Sender sends messages through one SMTP server.
type Sender struct {
	host    string
	options []gomail.Option
	from    string
}

// NewSender validates its settings and opens no connection. The scheme smtps uses implicit TLS,
// and smtp requires STARTTLS unless the host is a loopback address.
func NewSender(smtpURL, from string) (*Sender, error) {
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an email address: %w", err)
	}
	// The error of url.Parse is dropped because it quotes the URL with its password.
	server, err := url.Parse(smtpURL)
	if err != nil || server.Hostname() == "" || (server.Scheme != "smtp" && server.Scheme != "smtps") {
		return nil, errInvalidURL
	}
	sender := &Sender{host: server.Hostname(), options: buildClientOptions(server), from: from}
	if _, err := gomail.NewClient(sender.host, sender.options...); err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}
	return sender, nil
}

// Send delivers message. Its error never holds the recipient, because River stores job errors,
// and it cancels the calling job when the server refuses the recipient permanently.
func (s *Sender) Send(ctx context.Context, message Message) error {
	encoded, err := message.encode(s.from)
	if err != nil {
		return river.JobCancel(err)
	}
	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, encoded)
	if encoded.IsDelivered() {
		return nil
	}
	refusal, isRefusal := errors.AsType[*gomail.SendError](err)
	if !isRefusal {
		return fmt.Errorf("connect to SMTP host %s: %w", s.host, err)
	}
	err = fmt.Errorf("SMTP status %d: %s", refusal.ErrorCode(), refusal.Reason)
	if refusal.Reason == gomail.ErrSMTPRcptTo && refusal.ErrorCode() >= minPermanentStatus {
		return river.JobCancel(err)
	}
	return err
}

func buildClientOptions(server *url.URL) []gomail.Option {
	port, security := submissionPort, gomail.WithTLSPolicy(gomail.TLSMandatory)
	isPlainText := server.Scheme == "smtp" && isLoopbackHost(server.Hostname())
	if server.Scheme == "smtps" {
		port, security = implicitTLSPort, gomail.WithSSL()
	} else if isPlainText {
		security = gomail.WithTLSPolicy(gomail.NoTLS)
	}
	if explicitPort, err := strconv.Atoi(server.Port()); err == nil {
		port = explicitPort
	}
	options := []gomail.Option{security, gomail.WithPort(port)}
	if server.User == nil {
		return options
	}
	// Discovery never chooses PLAIN on an unencrypted connection, and a local relay often offers nothing else.
	mechanism := gomail.SMTPAuthAutoDiscover
	if isPlainText {
		mechanism = gomail.SMTPAuthPlain
	}
	password, _ := server.User.Password()
	return append(options, gomail.WithSMTPAuth(mechanism), gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
}

func isLoopbackHost(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}

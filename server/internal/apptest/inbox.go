package apptest

import (
	"io"
	"net"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

// Mail is a received email.
type Mail struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Inbox is an SMTP server that keeps what it receives.
type Inbox struct {
	URL string
	// RefusalStatus, while it is not 0, is the SMTP status with which every recipient is refused.
	RefusalStatus atomic.Int32

	t      testing.TB
	mutex  sync.Mutex
	unread []Mail
}

// NewInbox starts an SMTP server on a free port, which stops when the test ends.
func NewInbox(t testing.TB) *Inbox {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	inbox := &Inbox{URL: "smtp://" + listener.Addr().String(), t: t}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &inboxSession{inbox: inbox}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() {
		_ = server.Close()
		_ = listener.Close()
	})
	return inbox
}

// ReadMail waits for an unread mail to recipient with subject, and marks it read.
func (i *Inbox) ReadMail(recipient, subject string) (found Mail) {
	i.t.Helper()
	require.Eventually(i.t, func() bool {
		i.mutex.Lock()
		defer i.mutex.Unlock()
		for index, mail := range i.unread {
			if mail.To == recipient && mail.Subject == subject {
				found, i.unread = mail, append(i.unread[:index], i.unread[index+1:]...)
				return true
			}
		}
		return false
	}, time.Minute, 20*time.Millisecond, "waiting for mail %q to %s", subject, recipient)
	return found
}

type inboxSession struct {
	inbox     *Inbox
	recipient string
}

func (*inboxSession) Reset()                               {}
func (*inboxSession) Logout() error                        { return nil }
func (*inboxSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *inboxSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if status := s.inbox.RefusalStatus.Load(); status != 0 {
		return &smtp.SMTPError{Code: int(status), Message: "cannot deliver to " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *inboxSession) Data(reader io.Reader) error {
	message, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return err
	}
	mail := Mail{To: s.recipient, Subject: message.GetGenHeader(gomail.HeaderSubject)[0]}
	for _, part := range message.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return err
		}
		if part.GetContentType() == gomail.TypeTextHTML {
			mail.HTML = string(content)
		} else {
			mail.Text = string(content)
		}
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.unread = append(s.inbox.unread, mail)
	return nil
}

// ListUnreadSubjects returns the subjects of the mail that has arrived and that ReadMail has not returned.
func (i *Inbox) ListUnreadSubjects() (subjects []string) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	for _, mail := range i.unread {
		subjects = append(subjects, mail.Subject)
	}
	return subjects
}

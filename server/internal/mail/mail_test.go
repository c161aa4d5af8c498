package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/apptest"
	"gigbag/server/internal/mail"
)

const senderAddress = "Gigbag <gigbag@example.com>"

func TestNewSenderNamesInvalidSetting(t *testing.T) {
	for _, testCase := range []struct{ smtpURL, from, expectedSetting string }{
		{"localhost:1025", senderAddress, "SMTP_URL"},
		{"https://mail.example.com", senderAddress, "SMTP_URL"},
		{"smtp://mail.example.com:99999", senderAddress, "SMTP_URL"},
		{"smtp://mail.example.com", "Gigbag", "MAIL_FROM"},
	} {
		_, err := mail.NewSender(testCase.smtpURL, testCase.from)

		assert.ErrorContains(t, err, testCase.expectedSetting, testCase.smtpURL)
	}
}

func TestNewSenderOmitsPasswordFromError(t *testing.T) {
	_, err := mail.NewSender("smtp://user:hunter%@mail.example.com", senderAddress)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter")
}

func TestSendEscapesTextInHTMLPart(t *testing.T) {
	inbox := apptest.NewInbox(t)
	sender, err := mail.NewSender(inbox.URL, senderAddress)
	require.NoError(t, err)

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "nia@example.com", Subject: "News", Text: "<b>Café</b>"}))

	received := inbox.ReadMail("nia@example.com", "News")
	assert.Contains(t, received.Text, "<b>Café</b>")
	assert.Contains(t, received.HTML, "&lt;b&gt;Café&lt;/b&gt;")
}

func TestSendKeepsLineBreakInsideSubject(t *testing.T) {
	inbox := apptest.NewInbox(t)
	sender, err := mail.NewSender(inbox.URL, senderAddress)
	require.NoError(t, err)

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "nia@example.com", Subject: "News\r\nX-Added: 1", Text: "Hi"}))

	require.Len(t, inbox.ListUnreadSubjects(), 1)
	assert.Contains(t, inbox.ListUnreadSubjects()[0], "X-Added")
}

package mail

import (
	_ "embed"
	"errors"
	"fmt"
	"html/template"
	"slices"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

//go:embed message.html
var htmlSource string

var htmlTemplate = template.Must(template.New("message").Parse(htmlSource))

// Message is one email. Every field is plain text, which the HTML part escapes.
type Message struct {
	To      string
	Subject string
	Text    string
	// ActionURL is optional. The HTML part shows it as a button with ActionLabel.
	ActionURL   string
	ActionLabel string
	Footer      string
}

func (m Message) encode(from string) (*gomail.Msg, error) {
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := encoded.From(from); err != nil {
		return nil, fmt.Errorf("set sender: %w", err)
	}
	if encoded.To(m.To) != nil {
		return nil, errors.New("the recipient is not an email address")
	}
	encoded.Subject(m.Subject)
	paragraphs := slices.DeleteFunc([]string{m.Text, m.ActionURL, m.Footer}, func(text string) bool { return text == "" })
	encoded.SetBodyString(gomail.TypeTextPlain, strings.Join(paragraphs, "\n\n"))
	if err := encoded.AddAlternativeHTMLTemplate(htmlTemplate, m); err != nil {
		return nil, fmt.Errorf("render HTML part: %w", err)
	}
	return encoded, nil
}

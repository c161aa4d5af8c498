package account

import (
	"bytes"
	_ "embed"
	"fmt"
	"html/template"
	"net/url"

	"gigbag/server/internal/convert"
)

// LinkTarget is a client that the page of an email link can open.
type LinkTarget struct {
	Label string
	// URL gets the query parameters token and server. It is trusted, and may have any scheme.
	URL string
}

var appLinkTarget = LinkTarget{Label: "Open Gigbag", URL: "gigbag://sign-in"}

//go:embed link_page.html
var linkPageSource string

var linkPageTemplate = template.Must(template.New("link").Parse(linkPageSource))

type linkButton struct {
	Label string
	URL   template.URL
}

// renderLinkPage returns a page that waits for a tap, so that a mail scanner that runs scripts consumes nothing.
func (s *service) renderLinkPage(token *string) ([]byte, error) {
	query := url.Values{"token": {convert.GetOrDefault(token, "")}, "server": {s.PublicURL}}.Encode()
	buttons := convert.MapSlice(append([]LinkTarget{appLinkTarget}, s.ExtraLinkTargets...), func(target LinkTarget) linkButton {
		return linkButton{Label: target.Label, URL: template.URL(target.URL + "?" + query)}
	})
	var page bytes.Buffer
	if err := linkPageTemplate.Execute(&page, buttons); err != nil {
		return nil, fmt.Errorf("render link page: %w", err)
	}
	return page.Bytes(), nil
}

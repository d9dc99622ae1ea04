package mail

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"katouri/server/internal/localization"
)

//go:embed templates
var templateFiles embed.FS

var (
	htmlLayout = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/layout.html.tmpl"))
	textLayout = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/layout.txt.tmpl"))
)

// Message is the content of one email, as plain text in the recipient's language. The layout shows
// Subject as its title, then the remaining fields in order, and omits the empty ones.
type Message struct {
	To         string
	Language   string
	Subject    string
	Paragraphs []string
	Code       string
	Rows       []Row
	Footnotes  []string
}

// Row is one line of a message's table. Detail is a second, smaller line under Label.
type Row struct {
	Label   string
	Detail  string
	Value   string
	IsTotal bool
}

// RenderedMessage is an email that is ready for a Sender.
type RenderedMessage struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

func renderMessage(message Message) (RenderedMessage, error) {
	// A subject can quote a user's text, and a header is a single line.
	message.Subject = strings.NewReplacer("\r", "", "\n", " ").Replace(message.Subject)
	data := struct {
		Message
		Tagline string
	}{message, localization.New(message.Language).Translate("mail.tagline", nil)}

	var text, html strings.Builder
	if err := textLayout.Execute(&text, data); err != nil {
		return RenderedMessage{}, fmt.Errorf("render text part: %w", err)
	}
	if err := htmlLayout.Execute(&html, data); err != nil {
		return RenderedMessage{}, fmt.Errorf("render HTML part: %w", err)
	}
	return RenderedMessage{To: message.To, Subject: message.Subject, Text: text.String(), HTML: html.String()}, nil
}

// Package localization provides the texts and formats of notifications, mail and web pages.
// The texts are in messages/<subject>.<language>.json, under flat "<subject>.<name>" keys.
package localization

import (
	"embed"
	"fmt"
	"io/fs"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

// The supported languages, as stored in a user's profile.
const (
	French  = "fr"
	English = "en"
)

//go:embed messages/*.json
var messageFiles embed.FS

var bundle = loadBundle()

func loadBundle() *i18n.Bundle {
	bundle := i18n.NewBundle(language.French)
	paths, _ := fs.Glob(messageFiles, "messages/*.json") // Fails only for a malformed pattern.
	for _, path := range paths {
		file, err := bundle.LoadMessageFileFS(messageFiles, path)
		if err != nil {
			panic(fmt.Errorf("load %s: %w", path, err))
		}
		for _, message := range file.Messages {
			message.Many = message.Other // French selects this form for whole millions.
		}
		bundle.MustAddMessages(file.Tag, file.Messages...)
	}
	return bundle
}

// Data holds the values of a message's {{.Name}} placeholders. Count also selects the plural form.
type Data map[string]any

// Localizer writes texts in one language.
type Localizer struct {
	Language string
	messages *i18n.Localizer
}

// New returns the English localizer for "en", and the French one for any other languageCode.
func New(languageCode string) Localizer {
	if languageCode != English {
		languageCode = French
	}
	return Localizer{Language: languageCode, messages: i18n.NewLocalizer(bundle, languageCode)}
}

// Translate returns a message as plain text. It panics if no file defines messageID.
func (l Localizer) Translate(messageID string, data Data) string {
	return l.messages.MustLocalize(&i18n.LocalizeConfig{
		MessageID:    messageID,
		TemplateData: data,
		PluralCount:  data["Count"],
	})
}

// Package legal holds the terms of use and the privacy policy, for the app and the website.
package legal

import (
	"embed"
	"encoding/json"
	"fmt"
	"slices"

	"katouri/server/internal/apperror"
	"katouri/server/internal/config"
	"katouri/server/internal/localization"
)

//go:embed documents/*.json
var documentFiles embed.FS

// Document is a legal text in one language. All its fields are plain text.
type Document struct {
	Title    string
	Version  string
	Sections []Section
}

// Section is one part of a Document.
type Section struct {
	Heading    string
	Paragraphs []string
}

// GetDocument returns the document named "terms" or "privacy", ending with the operator's details.
func GetDocument(name, language string, operator config.Operator) (Document, error) {
	localizer := localization.New(language)
	content, err := documentFiles.ReadFile(fmt.Sprintf("documents/%s.%s.json", name, localizer.Language))
	if err != nil {
		return Document{}, apperror.New(apperror.NotFound, "no legal document is named %q", name)
	}
	var document Document
	if err := json.Unmarshal(content, &document); err != nil {
		return Document{}, fmt.Errorf("parse legal document %s: %w", name, err)
	}
	details := slices.DeleteFunc([]string{operator.Identity, operator.SupportEmail}, func(text string) bool { return text == "" })
	if len(details) > 0 {
		document.Sections = append(document.Sections, Section{localizer.Translate("legal.operatorHeading", nil), details})
	}
	return document, nil
}

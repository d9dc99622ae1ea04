package backoffice

import (
	"embed"
	"fmt"
	"html/template"
	"maps"
	"net/http"
	"reflect"
	"strings"
	"time"

	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
	"katouri/server/internal/localization"
	"katouri/server/internal/pages"
)

//go:embed templates icons/*.svg
var files embed.FS

var french = localization.New(localization.French)

// pageData is a template's dot. The key Layout is reserved.
type pageData map[string]any

type layout struct {
	// AdministratorEmail is empty before sign-in.
	AdministratorEmail string
	CurrentSectionPath string
	Flash              string
}

// renderPage answers with templates/<name>.html.tmpl.
func (r *request) renderPage(name string, data pageData) error {
	return r.renderPageWithStatus(http.StatusOK, name, data)
}

func (r *request) renderPageWithStatus(status int, name string, data pageData) error {
	layout := layout{AdministratorEmail: r.Administrator.Email, Flash: r.consumeFlash()}
	for _, section := range r.sections {
		if strings.HasPrefix(r.Gin.FullPath()+"/", section.Path+"/") {
			layout.CurrentSectionPath = section.Path
		}
	}
	data["Layout"] = layout
	r.loadTemplates().RenderPageInLanguage(r.Gin, status, name, localization.French, data)
	return nil
}

func parseTemplates(sections []section) pages.Templates {
	labels, badges := map[any]string{}, map[any]badge{}
	for _, section := range sections {
		maps.Copy(labels, section.Labels)
		maps.Copy(badges, section.Badges)
	}
	return pages.MustParseTemplatesInLanguages(files, template.FuncMap{
		"getLabel":     createLookup(labels),
		"getBadge":     createLookup(badges),
		"listSections": func() []section { return sections },
		"renderIcon":   createLookup(loadIcons()),
		"formatLineQuantity": func(thousandths int, unit catalog.Unit) string {
			return french.FormatQuantity(thousandths, string(unit))
		},
		"formatTimestamp":   createTimeFormatter("02/01/2006\u00a0à\u00a015:04"),
		"formatDayAndMonth": createTimeFormatter("02/01"),
		"formatNumericDate": createTimeFormatter("02/01/2006"),
	}, localization.French)
}

func createTimeFormatter(timeLayout string) func(time.Time) string {
	return func(instant time.Time) string { return instant.In(clock.Cayenne).Format(timeLayout) }
}

// createLookup returns a template function that describes a typed constant, or a pointer to one.
func createLookup[Description any](descriptions map[any]Description) func(constant any) (Description, error) {
	return func(constant any) (Description, error) {
		constant = reflect.Indirect(reflect.ValueOf(constant)).Interface()
		description, exists := descriptions[constant]
		if !exists {
			return description, fmt.Errorf("no label, badge or icon exists for %T %v", constant, constant)
		}
		return description, nil
	}
}

// loadIcons returns the markup of each icons/<name>.svg by name. Inline, it takes the colour of its text.
func loadIcons() map[any]template.HTML {
	icons := map[any]template.HTML{}
	entries, _ := files.ReadDir("icons") // Embedded files are always readable.
	for _, entry := range entries {
		svg, _ := files.ReadFile("icons/" + entry.Name())
		icons[strings.TrimSuffix(entry.Name(), ".svg")] = template.HTML(`<span class="icon" aria-hidden="true">` + string(svg) + `</span>`)
	}
	return icons
}

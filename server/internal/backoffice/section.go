package backoffice

import "net/http"

// section is one entry of the navigation, with its pages. sections.go lists them.
type section struct {
	Path   string
	Label  string
	Icon   string
	Routes []route
	// AuditLabels names the section's actions in the audit log, where an entry links to Path/<SubjectID>.
	AuditLabels auditLabels
	// Labels and Badges describe typed constants, for {{getLabel .}} and {{template "badge" .}} on any page.
	Labels map[any]string
	Badges map[any]badge
}

// badge is a status. Icon names a file of icons/.
type badge struct {
	Label string
	Icon  string
	Tone  tone
}

// tone is a CSS class.
type tone string

const (
	toneNeutral tone = ""
	toneSuccess tone = "success"
	toneWarning tone = "warning"
	toneDanger  tone = "danger"
)

// handler answers a request. An error that it returns becomes an error page.
type handler func(r *request) error

// route has a path relative to its section's. The parameter :id is parsed into request.ID.
type route struct {
	methods []string
	path    string
	handle  handler
}

func newPageRoute(path string, handle handler) route {
	return route{[]string{http.MethodGet}, path, handle}
}

// newFormRoute shows the form on GET and submits it on POST.
func newFormRoute(path string, buildForm func(r *request) (*form, error)) route {
	return route{[]string{http.MethodGet, http.MethodPost}, path, func(r *request) error {
		form, err := buildForm(r)
		if err != nil {
			return err
		}
		return form.handleRequest(r)
	}}
}

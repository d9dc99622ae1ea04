package backoffice

import (
	"cmp"
	"net/http"

	"katouri/server/internal/apperror"
)

// form is a page that explains one change and asks for its input. Without Fields it is a confirmation.
type form struct {
	Title string
	// Message states the consequences.
	Message       string
	Facts         []fact
	Fields        []*field
	SubmitLabel   string
	IsDestructive bool
	// ReturnPath is opened by Cancel, and with SuccessMessage after Submit. Submit may change both.
	ReturnPath     string
	SuccessMessage string
	// ErrorMessages describes the operation's own error codes and violation reasons, by name.
	ErrorMessages map[string]string
	// Submit calls the operation, once every field has been parsed into its target.
	Submit func() error
}

// fact is one line of the summary above the fields.
type fact struct {
	Label string
	Value string
}

func (f *form) handleRequest(r *request) error {
	if r.Gin.Request.Method == http.MethodGet {
		return r.renderPage("form", pageData{"Form": f})
	}
	err := f.parseFields(r)
	if err == nil {
		err = f.Submit()
	}
	if refusal := findRefusal(err); refusal != nil {
		return f.renderRefusal(r, refusal)
	}
	if err != nil {
		return err
	}
	return r.redirectWithFlash(f.ReturnPath, f.SuccessMessage)
}

func (f *form) parseFields(r *request) error {
	violations := apperror.Violations{}
	for _, field := range f.Fields {
		field.parseText(r.getValue(field.Name), violations)
	}
	return violations.Err()
}

// renderRefusal shows the form as it was typed, with each violation beside its field.
func (f *form) renderRefusal(r *request, refusal *apperror.Error) error {
	for _, field := range f.Fields {
		if violation, exists := refusal.Fields[field.Name]; exists {
			field.Error = cmp.Or(f.ErrorMessages[string(violation.Reason)], field.describeViolation(violation))
		}
	}
	message := cmp.Or(f.ErrorMessages[refusal.Code.Name], describeErrorCode(refusal.Code))
	return r.renderPageWithStatus(refusal.Code.HTTPStatus, "form", pageData{"Form": f, "Error": message})
}

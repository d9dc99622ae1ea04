package apperror

import (
	"fmt"
	"maps"
	"slices"
	"strings"
)

// Reason is a member of FieldErrorReason in openapi.yaml.
type Reason string

// The reasons that all subjects share.
const (
	Required        Reason = "required"
	Invalid         Reason = "invalid"
	TooShort        Reason = "too_short"
	TooLong         Reason = "too_long"
	TooSmall        Reason = "too_small"
	TooLarge        Reason = "too_large"
	InPast          Reason = "in_past"
	TooFarAhead     Reason = "too_far_ahead"
	BeforeStart     Reason = "before_start"
	NotMobileNumber Reason = "not_mobile_number"
)

// Violation is the rule that one field breaks.
type Violation struct {
	Reason Reason
	Limit  *int
}

// Violations collects the violations of one input by field name.
type Violations map[string]Violation

// Add records a violation of field.
func (v Violations) Add(field string, reason Reason) {
	v[field] = Violation{Reason: reason}
}

// AddLimit records that field exceeds limit.
func (v Violations) AddLimit(field string, reason Reason, limit int) {
	v[field] = Violation{Reason: reason, Limit: &limit}
}

// ParseRequiredLine returns text with its white space collapsed, and records field as Required if
// nothing remains.
func (v Violations) ParseRequiredLine(field, text string) string {
	line := strings.Join(strings.Fields(text), " ")
	if line == "" {
		v.Add(field, Required)
	}
	return line
}

// Err returns an InvalidInput error that names every violation, or nil if there is none.
func (v Violations) Err() error {
	if len(v) == 0 {
		return nil
	}
	var descriptions []string
	for _, field := range slices.Sorted(maps.Keys(v)) {
		description := fmt.Sprintf("%s: %s", field, v[field].Reason)
		if limit := v[field].Limit; limit != nil {
			description += fmt.Sprintf(" (limit %d)", *limit)
		}
		descriptions = append(descriptions, description)
	}
	return &Error{Code: InvalidInput, Message: strings.Join(descriptions, "; "), Fields: v}
}

// NewFieldError returns an InvalidInput error for a single field.
func NewFieldError(field string, reason Reason) error {
	return Violations{field: {Reason: reason}}.Err()
}

// NewSizeError returns a BodyTooLarge error for a field of more than maxBytes.
func NewSizeError(field string, maxBytes int) error {
	return &Error{
		Code:    BodyTooLarge,
		Message: fmt.Sprintf("%s exceeds the limit of %d bytes", field, maxBytes),
		Fields:  Violations{field: {Reason: TooLarge, Limit: &maxBytes}},
	}
}

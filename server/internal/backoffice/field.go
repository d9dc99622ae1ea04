package backoffice

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/money"
)

const maxReasonLength = 300

// field is one input of a form. Name is the one that the operation's violations use.
type field struct {
	Name  string
	Label string
	Hint  string
	// Control is "text", "decimal", "textarea", "select" or "hidden".
	Control    string
	Options    []option
	IsOptional bool
	Value      string
	Error      string

	// storeValue writes a non-empty Value to the field's target, or adds its violation.
	storeValue     func(text string, violations apperror.Violations)
	formatLimit    func(limit int) string
	invalidMessage string
}

type option struct {
	Value string
	Label string
}

// newTextField starts with the value of target, and stores the typed text there.
func newTextField(name, label string, target *string, maxLength int) *field {
	return &field{Name: name, Label: label, Control: "text", Value: *target, formatLimit: strconv.Itoa,
		storeValue: func(text string, violations apperror.Violations) {
			if *target = text; utf8.RuneCountInString(text) > maxLength {
				violations.AddLimit(name, apperror.TooLong, maxLength)
			}
		}}
}

// newReasonField asks why an action is taken. hint says who will read the answer.
func newReasonField(target *string, hint string) *field {
	field := newTextField("reason", "Motif", target, maxReasonLength)
	field.Control, field.Hint = "textarea", hint
	return field
}

// newAmountField takes euros. It starts empty, because 0 is a valid amount.
func newAmountField(name, label string, targetCents *int) *field {
	return &field{Name: name, Label: label, Control: "decimal", formatLimit: french.FormatPrice,
		invalidMessage: "Saisissez un montant en euros, par exemple 2,50.",
		storeValue: func(text string, violations apperror.Violations) {
			var ok bool
			if *targetCents, ok = money.ParseCents(text); !ok {
				violations.Add(name, apperror.Invalid)
			}
		}}
}

func newSelectField(name, label string, target *string, options []option) *field {
	return &field{Name: name, Label: label, Control: "select", Options: options, Value: *target,
		storeValue: func(text string, violations apperror.Violations) {
			if *target = text; !slices.ContainsFunc(options, func(option option) bool { return option.Value == text }) {
				violations.Add(name, apperror.Invalid)
			}
		}}
}

// newIdempotencyKeyField holds an ID that is new each time the form is opened, and the same each
// time that form is submitted.
func newIdempotencyKeyField(name string, target *uuid.UUID) *field {
	return &field{Name: name, Control: "hidden", Value: database.NewID().String(),
		storeValue: func(text string, violations apperror.Violations) {
			if err := target.UnmarshalText([]byte(text)); err != nil {
				violations.Add(name, apperror.Invalid)
			}
		}}
}

func (f *field) parseText(text string, violations apperror.Violations) {
	f.Value = strings.TrimSpace(strings.ReplaceAll(text, "\r\n", "\n"))
	if f.Value != "" {
		f.storeValue(f.Value, violations)
	} else if !f.IsOptional {
		violations.Add(f.Name, apperror.Required)
	}
}

var limitMessages = map[apperror.Reason]string{
	apperror.TooShort: "%s caractères au minimum.",
	apperror.TooLong:  "%s caractères au maximum.",
	apperror.TooSmall: "%s au minimum.",
	apperror.TooLarge: "%s au maximum.",
}

func (f *field) describeViolation(violation apperror.Violation) string {
	if violation.Reason == apperror.Required {
		return "Ce champ est obligatoire."
	}
	if format, exists := limitMessages[violation.Reason]; exists && violation.Limit != nil {
		return fmt.Sprintf(format, f.formatLimit(*violation.Limit))
	}
	return cmp.Or(f.invalidMessage, "Cette valeur est incorrecte.")
}

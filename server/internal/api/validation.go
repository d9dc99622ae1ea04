package api

import (
	"cmp"
	"errors"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"katouri/server/internal/apperror"
	"katouri/server/internal/photos"
)

const (
	maxJSONBodyBytes = 64 << 10
	// maxViolationCount keeps the response to a long array of invalid items small.
	maxViolationCount = 100
)

// validateRequest checks the parameters and the JSON body against the operation's schemas.
// An upload's body is left to its handler, which streams it.
func validateRequest(c *gin.Context, operation operation) error {
	maxBodyBytes := int64(maxJSONBodyBytes)
	if operation.isUpload {
		maxBodyBytes += photos.MaxFileBytes
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)

	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: map[string]string{},
		Route:      operation.route,
		Options:    &openapi3filter.Options{MultiError: true, KeepValidatedValue: true},
	}
	for _, param := range c.Params {
		input.PathParams[param.Key] = param.Value
	}
	violations := apperror.Violations{}
	validateParameters(c, input, violations)
	if body := operation.route.Operation.RequestBody; body != nil && !operation.isUpload {
		err := openapi3filter.ValidateRequestBody(c, input, body.Value)
		if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
			return apperror.NewSizeError("body", maxJSONBodyBytes)
		}
		collectViolations(err, "body", violations)
		if validated, ok := c.Request.Body.(interface{ ValidatedValue() any }); ok {
			validateText(validated.ValidatedValue(), violations)
		}
	}
	return violations.Err()
}

func validateParameters(c *gin.Context, input *openapi3filter.RequestValidationInput, violations apperror.Violations) {
	for _, parameters := range []openapi3.Parameters{input.Route.PathItem.Parameters, input.Route.Operation.Parameters} {
		for _, parameter := range parameters {
			collectViolations(openapi3filter.ValidateParameter(c, input, parameter.Value), parameter.Value.Name, violations)
		}
	}
	for name, values := range input.GetQueryParams() {
		if slices.ContainsFunc(values, isInvalidText) {
			violations.Add(name, apperror.Invalid)
		}
	}
}

// collectViolations files each error of the validator under its field, or else under rootField.
func collectViolations(err error, rootField string, violations apperror.Violations) {
	if err == nil || len(violations) >= maxViolationCount {
		return
	}
	if multiErr, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, member := range multiErr {
			collectViolations(member, rootField, violations)
		}
		return
	}
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		violations[cmp.Or(strings.Join(schemaErr.JSONPointer(), "."), rootField)] = toViolation(schemaErr)
		return
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		violations.Add(rootField, apperror.Required)
		return
	}
	violations.Add(rootField, apperror.Invalid)
}

func toViolation(err *openapi3.SchemaError) apperror.Violation {
	switch schema := err.Schema; err.SchemaField {
	case "required":
		return apperror.Violation{Reason: apperror.Required}
	case "minLength":
		return apperror.Violation{Reason: apperror.TooShort, Limit: new(int(schema.MinLength))}
	case "maxLength":
		return apperror.Violation{Reason: apperror.TooLong, Limit: new(int(*schema.MaxLength))}
	case "minItems":
		return apperror.Violation{Reason: apperror.TooSmall, Limit: new(int(schema.MinItems))}
	case "maxItems":
		return apperror.Violation{Reason: apperror.TooLarge, Limit: new(int(*schema.MaxItems))}
	case "minimum":
		return apperror.Violation{Reason: apperror.TooSmall, Limit: new(int(*schema.Min))}
	case "maximum":
		return apperror.Violation{Reason: apperror.TooLarge, Limit: new(int(*schema.Max))}
	default:
		return apperror.Violation{Reason: apperror.Invalid}
	}
}

func validateText(body any, violations apperror.Violations) {
	if path, isFound := findInvalidText(body); isFound {
		slices.Reverse(path)
		violations.Add(strings.Join(path, "."), apperror.Invalid)
	}
}

// findInvalidText returns the path, innermost key first, of one string that PostgreSQL cannot store:
// invalid UTF-8 or a NUL character. It builds no other path, so its cost is linear in the input.
func findInvalidText(value any) (reversedPath []string, isFound bool) {
	switch value := value.(type) {
	case string:
		return nil, isInvalidText(value)
	case []any:
		for index, item := range value {
			if path, isFound := findInvalidText(item); isFound {
				return append(path, strconv.Itoa(index)), true
			}
		}
	case map[string]any:
		for key, member := range value {
			if path, isFound := findInvalidText(member); isFound {
				return append(path, key), true
			}
		}
	}
	return nil, false
}

func isInvalidText(text string) bool {
	return !utf8.ValidString(text) || strings.ContainsRune(text, 0)
}

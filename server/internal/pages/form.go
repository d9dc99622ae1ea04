package pages

import (
	"errors"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"katouri/server/internal/apperror"
)

const maxFormBytes = 64 << 10

// ParseForm reads the query and the posted form. It refuses text that PostgreSQL cannot store.
func ParseForm(c *gin.Context) error {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxFormBytes)
	err := c.Request.ParseForm()
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.NewSizeError("form", maxFormBytes)
	}
	if err != nil {
		return apperror.New(apperror.InvalidInput, "parse form: %v", err)
	}
	for name, values := range c.Request.Form {
		if text := strings.Join(values, " "); !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
			return apperror.NewFieldError(name, apperror.Invalid)
		}
	}
	return nil
}

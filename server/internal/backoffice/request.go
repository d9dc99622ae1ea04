package backoffice

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"katouri/server/internal/accounts"
	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/pages"
)

const (
	pageSize       = 25
	requestTimeout = 30 * time.Second
)

// request is one HTTP request, with the services and the parameters that most pages need.
type request struct {
	*site
	Gin           *gin.Context
	Context       context.Context
	Administrator accounts.Administrator
	// ID is the path parameter :id.
	ID uuid.UUID
	// Page follows the query parameter cursor.
	Page database.PageRequest
}

func (s *site) serveRequest(handle handler) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
		defer cancel()
		c.Header("Cache-Control", "no-store")
		r := &request{site: s, Gin: c, Context: ctx}
		err := r.parseValues()
		if err == nil {
			err = handle(r)
		}
		if err != nil {
			r.renderError(err)
		}
	}
}

// parseValues refuses a POST from another origin (CSRF), and text that PostgreSQL cannot store.
func (r *request) parseValues() error {
	if err := r.crossOriginProtection.Check(r.Gin.Request); err != nil {
		return apperror.New(apperror.Forbidden, "%v", err)
	}
	return pages.ParseForm(r.Gin)
}

func (r *request) parseCommonParameters() (err error) {
	if text, exists := r.Gin.Params.Get("id"); exists {
		if r.ID, err = uuid.Parse(text); err != nil {
			return apperror.New(apperror.NotFound, "id is not a UUID")
		}
	}
	r.Page, err = database.NewPageRequest(pageSize, r.getValue("cursor"))
	return err
}

// getValue returns a form field or a query parameter.
func (r *request) getValue(name string) string {
	return r.Gin.Request.Form.Get(name)
}

package backoffice

import (
	"net/url"
	"slices"
	"strings"
)

// tabs is the dot of {{template "tabs"}}.
type tabs struct {
	Options  []option
	Selected string
}

// selectTab follows the query parameter tab. The first option is the default.
func (r *request) selectTab(options []option) tabs {
	index := slices.IndexFunc(options, func(option option) bool { return option.Value == r.getValue("tab") })
	return tabs{Options: options, Selected: options[max(index, 0)].Value}
}

// pagination is the dot of {{template "pagination"}}. A URL is empty where its link does not apply.
type pagination struct {
	FirstURL string
	NextURL  string
}

// buildPagination keeps the request's other query parameters.
func (r *request) buildPagination(nextCursor *string) (links pagination) {
	query := r.Gin.Request.URL.Query()
	buildURL := func() string { return (&url.URL{Path: r.Gin.Request.URL.Path, RawQuery: query.Encode()}).String() }
	if query.Has("cursor") {
		query.Del("cursor")
		links.FirstURL = buildURL()
	}
	if nextCursor != nil {
		query.Set("cursor", *nextCursor)
		links.NextURL = buildURL()
	}
	return links
}

// searchForm is the dot of {{template "search"}}. Label says what can be typed.
type searchForm struct {
	Path  string
	Label string
	Text  string
}

func (r *request) getSearchText() string {
	return strings.TrimSpace(r.getValue("q"))
}

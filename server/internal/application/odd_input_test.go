package application_test

import (
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/oddvalues"
	"katouri/server/dev/testserver"
)

// unstorableText goes to every field whatever the seed, because PostgreSQL refuses both of its last bytes.
const unstorableText = "a\x00\xff"

var (
	queryParameterNames = []string{"q", "tab", "cursor", "next", "email", "basket"}
	boundaryValues      = slices.Concat(oddvalues.ListBoundaryTexts(72), oddvalues.UUIDs)
)

func selectOddTexts(t *testing.T, field string) (texts []string) {
	for _, value := range oddvalues.SelectValues(t, field, boundaryValues) {
		texts = append(texts, oddvalues.FormatValue(value))
	}
	return append(texts, unstorableText)
}

func listOddPathRequests(t *testing.T, request exampleRequest) (requests []exampleRequest) {
	if !pathParameterPattern.MatchString(request.pattern) {
		return nil
	}
	for _, request.pathValue = range selectOddTexts(t, "path") {
		requests = append(requests, request)
	}
	return requests
}

func listOddQueryRequests(t *testing.T, request exampleRequest) (requests []exampleRequest) {
	if request.method != http.MethodGet {
		return nil
	}
	for _, name := range queryParameterNames {
		for _, text := range selectOddTexts(t, name) {
			request.query = url.Values{name: {text}}
			requests = append(requests, request)
		}
	}
	return requests
}

func listOddFormRequests(t *testing.T, example exampleRequest) (requests []exampleRequest) {
	request := example
	for name := range example.form {
		for _, text := range selectOddTexts(t, name) {
			request.form = maps.Clone(example.form)
			request.form[name] = text
			requests = append(requests, request)
		}
	}
	request.form = testserver.Form{"oversized": strings.Repeat("a", 65<<10)}
	return append(requests, request)
}

func TestOddValueNeverCausesServerErrorOnPage(t *testing.T) {
	site := newPopulatedSite(t)

	site.runForEveryRoute(t, func(t *testing.T, example exampleRequest) {
		requests := slices.Concat(listOddPathRequests(t, example), listOddQueryRequests(t, example), listOddFormRequests(t, example))
		for _, request := range requests {
			page := site.sendRequest(t, request)

			assert.Less(t, page.Status, http.StatusInternalServerError, "%.200s with form %.40q", request.buildURL(), request.form)
		}
	})
}

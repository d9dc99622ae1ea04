package api_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"image"
	"image/png"
	"maps"
	"net/url"
	"os"
	"path/filepath"
	"reflect"
	"slices"
	"strings"
	"testing"

	"github.com/goccy/go-yaml"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
)

type object = map[string]any

// exampleRequest is a valid request of one operation. docs/testing.md describes the format.
type exampleRequest struct {
	Owner      string
	Parameters map[string]string
	Body       any
	Access     []int

	operation contractOperation
}

// loadExampleRequests fails if an operation of the contract has no example.
func loadExampleRequests(t *testing.T) (requests []exampleRequest) {
	paths, err := filepath.Glob("testdata/operations/*.yaml")
	require.NoError(t, err)
	examples := map[string]exampleRequest{}
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		var fileExamples map[string]exampleRequest
		require.NoError(t, yaml.UnmarshalWithOptions(content, &fileExamples, yaml.Strict()))
		maps.Copy(examples, fileExamples)
	}
	for _, operation := range listContractOperations(t) {
		request, isFound := examples[operation.OperationID]
		require.True(t, isFound, "testdata/operations has no entry for %s", operation.OperationID)
		request.operation = operation
		requests = append(requests, request)
	}
	require.Equal(t, len(requests), len(examples), "testdata/operations has an entry for an unknown operation")
	return requests
}

func runForEveryOperation(t *testing.T, runTest func(t *testing.T, request exampleRequest)) {
	for _, request := range loadExampleRequests(t) {
		t.Run(request.operation.OperationID, func(t *testing.T) { runTest(t, request) })
	}
}

func (r exampleRequest) isUpload() bool {
	body := r.operation.RequestBody
	return body != nil && body.Value.Content.Get("multipart/form-data") != nil
}

func encodePhoto() []byte {
	var content bytes.Buffer
	_ = png.Encode(&content, image.NewGray(image.Rect(0, 0, 4, 4))) // A buffer never fails.
	return content.Bytes()
}

// outcome is a response, with the content of the database right after it.
type outcome struct {
	*testserver.Response
	tables testserver.Tables
}

// sendExample restores the database afterwards, so that every request meets the same state.
func (m *marketplace) sendExample(t *testing.T, clientName string, request exampleRequest) outcome {
	response := m.sendRequest(t, m.clients[clientName].WithTest(t), request)
	return outcome{response, m.baseline.RestoreDatabase()}
}

func (m *marketplace) sendRequest(t *testing.T, client *testserver.Client, request exampleRequest) *testserver.Response {
	m.variables["ownPhotoId"] = client.PhotoID
	path := m.buildPath(t, request)
	if request.isUpload() {
		return client.UploadFile(path, encodePhoto())
	}
	body, err := json.Marshal(request.Body)
	require.NoError(t, err)
	return client.SendRequest(request.operation.method, path, "application/json", strings.NewReader(m.expandText(t, string(body))))
}

func (m *marketplace) buildPath(t *testing.T, request exampleRequest) string {
	path, query := request.operation.path, url.Values{}
	for name, template := range request.Parameters {
		if value := m.expandText(t, template); strings.Contains(path, "{"+name+"}") {
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(value), 1)
		} else {
			query.Set(name, value)
		}
	}
	return path + "?" + query.Encode()
}

func (m *marketplace) expandText(t *testing.T, template string) string {
	return os.Expand(template, func(name string) string {
		require.NotNil(t, m.variables[name], "placeholder $%s has no value", name)
		return fmt.Sprint(m.variables[name])
	})
}

// attemptTables count wrong passwords and codes, whoever sends them.
var attemptTables = []string{"password_attempts", "verification_codes"}

// listChangedTables leaves out attemptTables.
func (m *marketplace) listChangedTables(outcome outcome) (names []string) {
	allTables := maps.Clone(m.baseline.Tables)
	maps.Copy(allTables, outcome.tables)
	for name := range allTables {
		if !slices.Contains(attemptTables, name) && !reflect.DeepEqual(m.baseline.Tables[name], outcome.tables[name]) {
			names = append(names, name)
		}
	}
	return names
}

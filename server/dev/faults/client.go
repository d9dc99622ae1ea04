package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/tidwall/gjson"
)

type object = map[string]any

var httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 32}}

// sendRequest returns the body of a 2xx response. route is a method and a path, separated by a space.
func sendRequest(ctx context.Context, host, token, route string, body object) (gjson.Result, error) {
	content, err := json.Marshal(body)
	if err != nil {
		return gjson.Result{}, err
	}
	method, path, _ := strings.Cut(route, " ")
	request, err := http.NewRequestWithContext(ctx, method, "http://"+host+path, bytes.NewReader(content))
	if err != nil {
		return gjson.Result{}, err
	}
	request.Header.Set("Authorization", "Bearer "+token)
	request.Header.Set("Content-Type", "application/json")
	response, err := httpClient.Do(request)
	if err != nil {
		return gjson.Result{}, err
	}
	defer response.Body.Close()
	if content, err = io.ReadAll(response.Body); err != nil {
		return gjson.Result{}, err
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		return gjson.Result{}, fmt.Errorf("%s: status %d: %s", route, response.StatusCode, content)
	}
	return gjson.ParseBytes(content), nil
}

// sequence sends dependent requests, each to either server. It skips those after a failure.
type sequence struct {
	ctx        context.Context
	deployment *deployment
	err        error
}

func (s *sequence) sendRequest(sender account, route string, body object) (response gjson.Result) {
	if s.err == nil {
		response, s.err = sendRequest(s.ctx, s.deployment.selectHost(), sender.token, route, body)
	}
	return response
}

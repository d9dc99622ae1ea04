package sms_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/config"
	"katouri/server/internal/sms"
)

// sendThroughLoopback sends one text to a server that answers with handler.
func sendThroughLoopback(t *testing.T, handler http.HandlerFunc) error {
	server := httptest.NewServer(handler)
	defer server.Close()
	gateway, err := sms.NewKannelGateway(config.Kannel{
		URL: server.URL + "/cgi-bin/sendsms?from=Katouri", Username: "katouri", Password: "kannel-secret",
	})
	require.NoError(t, err)
	return gateway.SendSMS(t.Context(), "+594694201234", "482913 & numéro")
}

func TestKannelRequestCarriesLoginAndText(t *testing.T) {
	var query url.Values

	err := sendThroughLoopback(t, func(writer http.ResponseWriter, request *http.Request) {
		query = request.URL.Query()
		writer.WriteHeader(http.StatusAccepted)
	})

	require.NoError(t, err)
	assert.Equal(t, url.Values{
		"from": {"Katouri"}, "username": {"katouri"}, "password": {"kannel-secret"},
		"to": {"+594694201234"}, "text": {"482913 & numéro"}, "charset": {"UTF-8"},
	}, query)
}

func TestKannelRefusalNamesOnlyStatus(t *testing.T) {
	err := sendThroughLoopback(t, func(writer http.ResponseWriter, request *http.Request) {
		http.Error(writer, request.URL.String(), http.StatusForbidden)
	})

	assert.EqualError(t, err, "call Kannel: status 403, expected 202")
}

func TestKannelConnectionFailureOmitsURL(t *testing.T) {
	err := sendThroughLoopback(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	require.Error(t, err)
	assert.NotRegexp(t, "kannel-secret|482913", err.Error())
}

func TestMalformedKannelURLIsNotQuoted(t *testing.T) {
	_, err := sms.NewKannelGateway(config.Kannel{URL: "kannel/sendsms?password=kannel-secret"})

	assert.EqualError(t, err, "KANNEL_URL is not an http or https URL")
}

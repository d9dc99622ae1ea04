package sms

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"katouri/server/internal/config"
)

const requestTimeout = 10 * time.Second

type kannelGateway struct {
	settings config.Kannel
	endpoint url.URL
}

// NewKannelGateway returns a gateway for Kannel's sendsms interface, or nil if settings have no URL.
func NewKannelGateway(settings config.Kannel) (SMSGateway, error) {
	if settings.URL == "" {
		return nil, nil
	}
	endpoint, err := url.Parse(settings.URL)
	if err != nil || endpoint.Host == "" || (endpoint.Scheme != "http" && endpoint.Scheme != "https") {
		return nil, errors.New("KANNEL_URL is not an http or https URL")
	}
	return &kannelGateway{settings: settings, endpoint: *endpoint}, nil
}

// SendSMS keeps the request's URL, which holds the password and text, out of its errors. It calls
// the transport directly, because http.Client quotes the URL in errors and in a redirect's Referer.
func (g *kannelGateway) SendSMS(ctx context.Context, phoneNumber, text string) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	request := &http.Request{Method: http.MethodGet, URL: g.buildURL(phoneNumber, text), Header: http.Header{}}
	response, err := http.DefaultTransport.RoundTrip(request.WithContext(ctx))
	if err != nil {
		return fmt.Errorf("call Kannel: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusAccepted {
		return fmt.Errorf("call Kannel: status %d, expected %d", response.StatusCode, http.StatusAccepted)
	}
	return nil
}

// buildURL keeps the parameters of KANNEL_URL, such as from and smsc.
func (g *kannelGateway) buildURL(phoneNumber, text string) *url.URL {
	requestURL, query := g.endpoint, g.endpoint.Query()
	query.Set("username", g.settings.Username)
	query.Set("password", g.settings.Password)
	query.Set("to", phoneNumber)
	query.Set("text", text)
	query.Set("charset", "UTF-8")
	requestURL.RawQuery = query.Encode()
	return &requestURL
}

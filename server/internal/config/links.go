package config

import (
	"fmt"
	"net/url"
	"strings"
)

// MobileApp identifies the published app, for the association files and the store buttons.
type MobileApp struct {
	BundleID            string   `env:"APP_BUNDLE_ID" envDefault:"gf.katouri.app"`
	AppleTeamID         string   `env:"APPLE_TEAM_ID"`
	AndroidFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
	AppStoreURL         string   `env:"APP_STORE_URL"`
	PlayStoreURL        string   `env:"PLAY_STORE_URL"`
}

// parsePublicURL returns the origin that text names, without a trailing slash.
func parsePublicURL(text string) (string, error) {
	origin := strings.TrimSuffix(text, "/")
	parsedURL, err := url.Parse(origin)
	if err != nil || parsedURL.Hostname() == "" || (origin != "https://"+parsedURL.Host && origin != "http://"+parsedURL.Host) {
		return "", fmt.Errorf("PUBLIC_URL %q is not an origin such as https://katouri.example", text)
	}
	return origin, nil
}

package config

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzParsedPublicURLIsBaseOfLinks(f *testing.F) {
	for _, text := range []string{"https://katouri.example/", "http://localhost:8080", "https://katouri.example/app", "https://:8080"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if origin, err := parsePublicURL(text); err == nil {
			link, err := url.Parse(origin + "/partners")
			require.NoError(t, err)
			assert.NotEmpty(t, link.Hostname())
			assert.Equal(t, "/partners", link.Path)
		}
	})
}

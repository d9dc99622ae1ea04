package backoffice

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/apperror"
	"katouri/server/internal/municipalities"
)

func FuzzParsedCoordinatesAreFinite(f *testing.F) {
	for _, text := range []string{"4.9362, -52.3339", "4,9362;-52,3339", "1e999, NaN", "999.9 -999.9"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		var location municipalities.Location

		newCoordinatesField(&location).storeValue(text, apperror.Violations{})

		assert.InDelta(t, 0, location.Latitude, 1000)
		assert.InDelta(t, 0, location.Longitude, 1000)
	})
}

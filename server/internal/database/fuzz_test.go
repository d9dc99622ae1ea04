package database_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/database"
)

func FuzzParsedCursorSurvivesEncoding(f *testing.F) {
	f.Add(database.Cursor{Time: time.Date(2027, 1, 12, 15, 0, 0, 1000, time.UTC), ID: uuid.Max}.String())
	f.Add("abc")
	f.Fuzz(func(t *testing.T, encodedCursor string) {
		if request, err := database.NewPageRequest(20, encodedCursor); err == nil {
			reparsed, err := database.NewPageRequest(20, request.After.String())
			require.NoError(t, err)
			assert.Equal(t, request.After.String(), reparsed.After.String())
		}
	})
}

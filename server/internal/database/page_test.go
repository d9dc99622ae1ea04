package database_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/database"
)

func createPage(t *testing.T, pageSize int, rows []database.Cursor) database.Page[database.Cursor] {
	request, err := database.NewPageRequest(pageSize, "")
	require.NoError(t, err)
	return database.NewPage(rows, request, func(row database.Cursor) database.Cursor { return row })
}

func TestNextCursorIsKeyOfLastItem(t *testing.T) {
	lastItem := database.Cursor{Time: time.Date(2027, time.January, 12, 15, 0, 0, 123_456_000, time.UTC), ID: uuid.New()}
	page := createPage(t, 2, []database.Cursor{{}, lastItem, {}})

	nextRequest, err := database.NewPageRequest(2, *page.NextCursor)

	require.NoError(t, err)
	assert.Equal(t, database.PageRequest{After: lastItem, Before: lastItem, RowLimit: 3}, nextRequest)
}

func TestFullLastPageHasNoNextCursor(t *testing.T) {
	assert.Nil(t, createPage(t, 2, make([]database.Cursor, 2)).NextCursor)
}

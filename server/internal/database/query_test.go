package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/database"
)

func TestQueryAllSharesNoValueBetweenRows(t *testing.T) {
	type row struct {
		Pointer  *int
		Slice    []int
		Document map[string]int
	}

	rows, err := database.QueryAll[row](t.Context(), testserver.New(t).Pool, `
		SELECT nullif(i, 3) AS pointer, ARRAY[i] AS slice, jsonb_build_object(i, i) AS document FROM generate_series(1, 3) AS i`)

	require.NoError(t, err)
	assert.Equal(t, []row{
		{new(1), []int{1}, map[string]int{"1": 1}},
		{new(2), []int{2}, map[string]int{"2": 2}},
		{nil, []int{3}, map[string]int{"3": 3}},
	}, rows)
}

func TestUUIDKeepsItsValueInBothDirections(t *testing.T) {
	type row struct {
		Text   string
		ID     uuid.UUID
		IDs    []uuid.UUID
		NullID *uuid.UUID
	}
	const text = "01234567-89ab-cdef-0123-456789abcdef"
	id := uuid.MustParse(text)

	actual, err := database.QueryOne[row](t.Context(), testserver.New(t).Pool,
		`SELECT $1::uuid::text AS text, $1 AS id, $2::uuid[] AS ids, $3::uuid AS null_id`, id, []uuid.UUID{id}, (*uuid.UUID)(nil))

	require.NoError(t, err)
	assert.Equal(t, row{Text: text, ID: id, IDs: []uuid.UUID{id}}, actual)
}

package database

import (
	"encoding/base64"
	"strings"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
)

// Cursor is the sort key of a row in a list that is ordered by a time, then by ID.
type Cursor struct {
	Time time.Time
	ID   uuid.UUID
}

func (c Cursor) String() string {
	return base64.RawURLEncoding.EncodeToString([]byte(c.Time.Format(time.RFC3339Nano) + " " + c.ID.String()))
}

func parseCursor(encoded string) (cursor Cursor, err error) {
	decoded, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil {
		return Cursor{}, err
	}
	timeText, idText, _ := strings.Cut(string(decoded), " ")
	if cursor.Time, err = time.Parse(time.RFC3339Nano, timeText); err != nil {
		return Cursor{}, err
	}
	cursor.ID, err = uuid.Parse(idText)
	return cursor, err
}

// PageRequest bounds one page. An ascending query reads the rows after After, and a descending one
// the rows before Before. On the first page both lie outside every key, so one statement serves
// all pages.
type PageRequest struct {
	After  Cursor
	Before Cursor
	// RowLimit is the query's LIMIT. It includes one extra row, which shows that a next page exists.
	RowLimit int
}

// NewPageRequest returns the page of pageSize rows that follows encodedCursor, or the first page
// if encodedCursor is empty.
func NewPageRequest(pageSize int, encodedCursor string) (PageRequest, error) {
	if encodedCursor == "" {
		maxCursor := Cursor{Time: time.Date(9999, 12, 31, 0, 0, 0, 0, time.UTC)}
		return PageRequest{Before: maxCursor, RowLimit: pageSize + 1}, nil
	}
	cursor, err := parseCursor(encodedCursor)
	if err != nil {
		return PageRequest{}, apperror.NewFieldError("cursor", apperror.Invalid)
	}
	return PageRequest{After: cursor, Before: cursor, RowLimit: pageSize + 1}, nil
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// NewPage turns the rows that were read for request into a page.
func NewPage[Item any](rows []Item, request PageRequest, getCursor func(Item) Cursor) Page[Item] {
	if len(rows) < request.RowLimit {
		return Page[Item]{Items: rows}
	}
	items := rows[:request.RowLimit-1]
	return Page[Item]{Items: items, NextCursor: new(getCursor(items[len(items)-1]).String())}
}

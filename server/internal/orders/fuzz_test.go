package orders_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
)

func FuzzUnknownReferenceFindsNoOrder(f *testing.F) {
	for _, reference := range []string{"2027-000042", "999999999", "2027-99999999999999999999", "urn:uuid:", "\x00"} {
		f.Add(reference)
	}
	f.Fuzz(func(t *testing.T, reference string) {
		order, err := testserver.New(t).Orders.FindOrderByReference(t.Context(), reference)

		require.NoError(t, err)
		assert.Nil(t, order)
	})
}

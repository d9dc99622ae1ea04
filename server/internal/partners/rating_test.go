package partners_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/partners"
)

func TestAverageIsRoundedHalfUpToOneDecimal(t *testing.T) {
	for expectedTenths, rating := range map[int]partners.Rating{
		50: {ReviewCount: 1, StarTotal: 5},
		43: {ReviewCount: 3, StarTotal: 13},
		48: {ReviewCount: 4, StarTotal: 19},
	} {
		assert.Equal(t, expectedTenths, rating.CalculateAverageTenths())
	}
}

package catalog_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
)

func asUnapproved(fixture *devapp.RelayPointFixture) {
	fixture.IsApproved = false
}

func withWeeklyWindows(windows ...api.WeeklyWindow) func(*api.HandoverOptionInput) {
	return func(input *api.HandoverOptionInput) { input.WeeklyWindows = append([]api.WeeklyWindow{}, windows...) }
}

func revokeRelayPoint(t *testing.T, server *testserver.Server, relayPointID uuid.UUID) {
	_, err := server.Pool.Exec(t.Context(), `UPDATE relay_points SET is_approved = false WHERE id = $1`, relayPointID)
	require.NoError(t, err)
}

func TestFindNextWindow(t *testing.T) {
	option := catalog.HandoverOption{WeeklyWindows: []catalog.WeeklyWindow{
		{Weekday: 3, StartMinute: 22 * 60, EndMinute: 23 * 60},
		{Weekday: 7, StartMinute: 8 * 60, EndMinute: 9 * 60},
	}}
	tests := map[string]struct{ notBefore, expectedStart string }{
		"selects the earliest weekday":      {"2027-01-12 12:00:00", "2027-01-13 22:00:00"},
		"cuts days in Cayenne":              {"2027-01-13 21:30:00", "2027-01-13 22:00:00"},
		"accepts a window that starts then": {"2027-01-13 22:00:00", "2027-01-13 22:00:00"},
		"skips a window that has started":   {"2027-01-13 22:00:01", "2027-01-17 08:00:00"},
		"treats weekday 7 as Sunday":        {"2027-01-17 07:00:00", "2027-01-17 08:00:00"},
		"continues into the next week":      {"2027-01-17 08:30:00", "2027-01-20 22:00:00"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			notBefore, err := time.ParseInLocation(time.DateTime, test.notBefore, clock.Cayenne)
			require.NoError(t, err)

			window := option.FindNextWindow(notBefore.UTC())

			assert.Equal(t, test.expectedStart, window.Start.In(clock.Cayenne).Format(time.DateTime))
			assert.Equal(t, time.Hour, window.End.Sub(window.Start))
		})
	}
}

func TestHandoverFeeDependsOnTheMode(t *testing.T) {
	server := testserver.New(t)
	farm := server.CreateFarm()
	farm.OfferDelivery(500, "97302")
	farm.OfferRelay(server.CreateRelayPoint())

	feesByMode := map[api.HandoverMode]int{}
	for _, option := range farm.GetFarmCatalog().HandoverOptions {
		feesByMode[option.Mode] = option.FeeCents
	}

	assert.Equal(t, map[api.HandoverMode]int{"farm": 0, "relay": 200, "delivery": 500}, feesByMode)
}

func TestSaveHandoverOptionReplacesTheOptionOfTheSameMode(t *testing.T) {
	farm := testserver.New(t).CreatePartner(testserver.AsFarm)
	farm.OfferDelivery(500, "97302")

	farm.OfferDelivery(0, "97307")

	options := farm.GetFarmCatalog().HandoverOptions
	require.Len(t, options, 1)
	assert.Equal(t, 0, options[0].FeeCents)
	assert.Equal(t, []string{"97307"}, options[0].DeliveryMunicipalityCodes)
}

func TestEachRelayPointIsItsOwnOption(t *testing.T) {
	server := testserver.New(t)
	farm := server.CreatePartner(testserver.AsFarm)

	farm.OfferRelay(server.CreateRelayPoint())
	farm.OfferRelay(server.CreateRelayPoint())

	assert.Len(t, farm.GetFarmCatalog().HandoverOptions, 2)
}

func TestSaveHandoverOptionSortsAndDeduplicatesWindows(t *testing.T) {
	farm := testserver.New(t).CreateFarm()
	monday, sunday := testserver.NewWeeklyWindow(1, 8, 12), testserver.NewWeeklyWindow(7, 8, 12)

	farm.SaveHandoverOption(testserver.NewHandoverOptionInput(withWeeklyWindows(sunday, monday, sunday))).RequireSuccess()

	assert.Equal(t, []api.WeeklyWindow{monday, sunday}, farm.GetFarmCatalog().HandoverOptions[0].WeeklyWindows)
}

func TestSaveHandoverOptionNamesTheInvalidField(t *testing.T) {
	server := testserver.New(t)
	farm := server.CreateFarm()
	asRelay := func(relayPointID *uuid.UUID) func(*api.HandoverOptionInput) {
		return func(input *api.HandoverOptionInput) {
			input.Mode, input.RelayPointID = api.HandoverModeRelay, relayPointID
		}
	}
	asDelivery := func(feeCents *int, codes []string) func(*api.HandoverOptionInput) {
		return func(input *api.HandoverOptionInput) {
			input.Mode, input.DeliveryFeeCents, input.DeliveryMunicipalityCodes = api.HandoverModeDelivery, feeCents, &codes
		}
	}
	tests := map[string]struct {
		override       func(*api.HandoverOptionInput)
		expectedField  string
		expectedReason api.FieldErrorReason
	}{
		"no window":              {withWeeklyWindows(), "weeklyWindows", api.FieldErrorReasonTooSmall},
		"empty window":           {withWeeklyWindows(testserver.NewWeeklyWindow(6, 8, 8)), "weeklyWindows.0.endMinute", api.FieldErrorReasonBeforeStart},
		"no relay point":         {asRelay(nil), "relayPointId", api.FieldErrorReasonRequired},
		"unapproved relay point": {asRelay(new(server.CreateRelayPoint(asUnapproved))), "relayPointId", api.FieldErrorReasonInvalid},
		"no delivery fee":        {asDelivery(nil, []string{"97302"}), "deliveryFeeCents", api.FieldErrorReasonRequired},
		"no municipality":        {asDelivery(new(500), []string{}), "deliveryMunicipalityCodes", api.FieldErrorReasonRequired},
		"unknown municipality":   {asDelivery(new(500), []string{"97399"}), "deliveryMunicipalityCodes", api.FieldErrorReasonInvalid},
		"fee on farm pickup":     {func(input *api.HandoverOptionInput) { input.DeliveryFeeCents = new(100) }, "deliveryFeeCents", api.FieldErrorReasonInvalid},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			farm.WithTest(t).SaveHandoverOption(testserver.NewHandoverOptionInput(test.override)).RequireFieldError(test.expectedField, test.expectedReason)
		})
	}
}

func TestRemoveHandoverOptionStopsOfferingIt(t *testing.T) {
	farm := testserver.New(t).CreateFarm()

	farm.Delete("/pro/handover-options/" + farm.GetFarmCatalog().HandoverOptions[0].ID.String()).RequireSuccess()

	assert.Empty(t, farm.GetFarmCatalog().HandoverOptions)
}

func TestFarmCannotRemoveAnotherFarmsOption(t *testing.T) {
	server := testserver.New(t)
	option := server.CreateFarm().GetFarmCatalog().HandoverOptions[0]

	server.CreateFarm().Delete("/pro/handover-options/"+option.ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestListRelayPointsOmitsUnapprovedOnes(t *testing.T) {
	server := testserver.New(t)
	approvedID := server.CreateRelayPoint()
	server.CreateRelayPoint(asUnapproved)

	relayPoints := testserver.Decode[api.RelayPointList](server.CreateFarm().Get("/pro/relay-points")).Items

	require.Len(t, relayPoints, 1)
	assert.Equal(t, approvedID, relayPoints[0].ID)
}

func TestRevokedRelayPointIsNoLongerOffered(t *testing.T) {
	server := testserver.New(t)
	farm := server.CreatePartner(testserver.AsFarm)
	relayPointID := server.CreateRelayPoint()
	farm.OfferRelay(relayPointID)

	revokeRelayPoint(t, server, relayPointID)

	assert.Empty(t, farm.GetFarmCatalog().HandoverOptions)
}

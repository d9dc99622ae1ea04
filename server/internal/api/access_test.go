package api_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
)

// privateVariables names what only the customer, the shop or the farm may read.
var privateVariables = []string{
	"heldOrderId", "paidOrderId", "collectedOrderId", "reviewedOrderId", "disputedOrderId", "disputePhotoId",
	"requestedOrderId", "acceptedOrderId", "paidFarmOrderId", "conversationId", "messageText", "notificationId",
	"draftId", "recurringBasketId", "payoutId", "email", "iban",
	"pickupCode", "whatsAppCode", "closureId", "blockedConversationId", "phoneNumber",
}

// credentialOperations carry another user's credentials, so they rightly act as that user.
var credentialOperations = []string{"signIn", "signInByPhone", "resetPassword"}

// listStrangers returns the names of the clients of an example's first four expected statuses.
func listStrangers(request exampleRequest) []string {
	if request.Owner == "farm" {
		return []string{"anonymous", "other customer", "other farm", "suspended farm"}
	}
	return []string{"anonymous", "other customer", "other shop", "suspended shop"}
}

func TestEveryOperationServesItsOwner(t *testing.T) {
	marketplace := newMarketplace(t)

	runForEveryOperation(t, func(t *testing.T, request exampleRequest) {
		marketplace.sendExample(t, request.Owner, request).RequireSuccess()
	})
}

func TestEveryOperationIsolatesStrangers(t *testing.T) {
	marketplace := newMarketplace(t)

	runForEveryOperation(t, func(t *testing.T, request exampleRequest) {
		require.Len(t, request.Access, 5)
		for index, stranger := range listStrangers(request) {
			t.Run(stranger, func(t *testing.T) {
				outcome := marketplace.sendExample(t, stranger, request)

				require.Equal(t, request.Access[index], outcome.Status, "%s", outcome.Body)
				if slices.Contains(credentialOperations, request.operation.OperationID) {
					return
				}
				marketplace.assertNothingDisclosed(t, request, outcome)
				// A reservation takes a shop's stock.
				if request.operation.OperationID != "reserveBasket" {
					marketplace.assertOnlyOwnRowsChanged(t, marketplace.clients[stranger], outcome)
				}
			})
		}
	})
}

// assertNothingDisclosed allows the response to repeat what the request held.
func (m *marketplace) assertNothingDisclosed(t *testing.T, request exampleRequest, outcome outcome) {
	for _, name := range privateVariables {
		if !strings.Contains(fmt.Sprint(request.Parameters, request.Body), "$"+name) {
			// The word boundaries keep a six-digit code from matching inside a UUID.
			assert.NotRegexp(t, `\b`+regexp.QuoteMeta(strings.Trim(m.expandText(t, "$"+name), "+."))+`\b`, string(outcome.Body), name)
		}
	}
}

func (m *marketplace) assertOnlyOwnRowsChanged(t *testing.T, caller *testserver.Client, outcome outcome) {
	changedTables := m.listChangedTables(outcome)
	if outcome.Status > http.StatusBadRequest {
		assert.Empty(t, changedTables, "a refused request changed rows")
	}
	callerPattern := caller.User.ID.String()
	if partner := caller.User.Partner; partner != nil {
		callerPattern += "|" + partner.ID.String()
	}
	for _, table := range changedTables {
		for _, row := range m.baseline.Tables[table] {
			if !slices.ContainsFunc(outcome.tables[table], func(other json.RawMessage) bool { return bytes.Equal(row, other) }) {
				assert.Regexp(t, callerPattern, string(row), "another user's row of %s changed", table)
			}
		}
	}
}

func TestEveryOperationHasStatedOutcomeDuringSuspension(t *testing.T) {
	marketplace := newMarketplace(t)
	marketplace.suspendPartners(t, "shop", "farm")

	runForEveryOperation(t, func(t *testing.T, request exampleRequest) {
		require.Len(t, request.Access, 5)
		outcome := marketplace.sendExample(t, request.Owner, request)

		assert.Equal(t, request.Access[4], outcome.Status, "%s", outcome.Body)
	})
}

func TestNoOperationAcceptsPhotoOfAnotherUser(t *testing.T) {
	marketplace := newMarketplace(t)
	photoID := marketplace.clients["suspended shop"].PhotoID

	runForEveryOperation(t, func(t *testing.T, request exampleRequest) {
		if body, _ := request.Body.(object); body["photoId"] != nil {
			request.Body = replaceValue(body, []string{"photoId"}, photoID)

			marketplace.sendExample(t, request.Owner, request).RequireFieldError("photoId", "invalid")
		}
	})
}

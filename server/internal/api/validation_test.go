package api_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func postRawJSON(client *testserver.Client, path, body string) *testserver.Response {
	return client.SendRequest(http.MethodPost, path, "application/json", strings.NewReader(body))
}

func TestInvalidParameterIsNamed(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()
	for _, test := range []struct {
		path, field    string
		expectedReason api.FieldErrorReason
	}{
		{"/baskets?limit=101", "limit", "too_large"},
		{"/baskets?limit=0", "limit", "too_small"},
		{"/baskets?limit=ten", "limit", "invalid"},
		{"/baskets?cursor=abc", "cursor", "invalid"},
		{"/baskets?cursor=%00", "cursor", "invalid"},
		{"/baskets?municipalityCode=%FF", "municipalityCode", "invalid"},
		{"/baskets/42", "basketId", "invalid"},
		{"/orders", "scope", "required"},
		{"/orders?scope=all", "scope", "invalid"},
	} {
		t.Run(test.path, func(t *testing.T) {
			customer.WithTest(t).Get(test.path).RequireFieldError(test.field, test.expectedReason)
		})
	}
}

func TestInvalidBodyNamesField(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()
	prefix := `{"basketId": "` + uuid.NewString() + `"`
	for name, test := range map[string]struct {
		body, field    string
		expectedReason api.FieldErrorReason
	}{
		"no body":              {``, "body", "required"},
		"truncated JSON":       {prefix, "body", "invalid"},
		"null":                 {`null`, "body", "invalid"},
		"array":                {`[]`, "body", "invalid"},
		"missing field":        {prefix + `}`, "quantity", "required"},
		"number as string":     {prefix + `, "quantity": "1"}`, "quantity", "invalid"},
		"fraction":             {prefix + `, "quantity": 1.5}`, "quantity", "invalid"},
		"integer with point":   {prefix + `, "quantity": 1.0}`, "quantity", "invalid"},
		"integer overflow":     {prefix + `, "quantity": 99999999999999999999}`, "quantity", "too_large"},
		"malformed ID":         {`{"basketId": "42", "quantity": 1}`, "basketId", "invalid"},
		"nested NUL character": {prefix + `, "quantity": 1, "notes": ["", {"text": "\u0000"}]}`, "notes.1.text", "invalid"},
	} {
		t.Run(name, func(t *testing.T) {
			postRawJSON(customer.WithTest(t), "/surplus-orders", test.body).RequireFieldError(test.field, test.expectedReason)
		})
	}
}

func TestLeapSecondIsRefusedWithItsField(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()

	postRawJSON(customer, "/notifications/seen", `{"createdUntil": "2027-01-12T23:59:60Z"}`).RequireFieldError("createdUntil", "invalid")
}

func TestKeyInOtherCaseCannotBypassValidation(t *testing.T) {
	server := testserver.New(t)
	body := `{"basketId": "` + server.CreatePartner().CreateBasket().ID.String() + `", "quantity": 1, "Quantity": 0}`

	order := testserver.Decode[api.Order](postRawJSON(server.CreateCustomer(), "/surplus-orders", body))

	assert.Equal(t, 1, order.Surplus.Quantity)
}

func TestJSONBodyIsLimitedToSixtyFourKibibytes(t *testing.T) {
	client := testserver.New(t).NewAnonymousClient()
	largestBody := fmt.Sprintf("%65536s", `{"email": "client@example.com", "password": "password"}`)

	postRawJSON(client, "/auth/sign-in", largestBody).RequireError(http.StatusUnauthorized, "invalid_credentials")
	body := postRawJSON(client, "/auth/sign-in", " "+largestBody).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")

	assert.Equal(t, 65_536, *(*body.Fields)["body"].Limit)
}

func TestResponseListsAtMostOneHundredViolations(t *testing.T) {
	shop := testserver.New(t).CreatePartner()
	input := shop.NewBasketInput(func(input *api.BasketInput) { input.Allergens = make(api.Allergens, 500) })

	body := shop.Post("/pro/baskets", input).RequireError(http.StatusBadRequest, "invalid_input")

	assert.Len(t, *body.Fields, 100)
}

func TestInvalidTextsUnderLongKeyAreReportedOnce(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()
	input := map[string]any{strings.Repeat("k", 3000): slices.Repeat([]string{"\x00"}, 3000)}

	body := customer.Patch("/me", input).RequireError(http.StatusBadRequest, "invalid_input")

	assert.Equal(t, 1, len(*body.Fields))
}

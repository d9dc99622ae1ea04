package testserver_test

import (
	"testing"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestReusedDatabaseHasNoRowsOfPreviousTest(t *testing.T) {
	for _, name := range []string{"first use", "second use"} {
		t.Run(name, func(t *testing.T) {
			server := testserver.New(t)
			customer := server.CreateCustomer(func(input *api.SignUpInput) { input.Email = "same@example.test" })
			customer.CreatePaidOrder(server.CreatePartner().CreateBasket().ID)
		})
	}
}

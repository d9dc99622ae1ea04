package website_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
)

func TestPartnerPageNamesReopeningDay(t *testing.T) {
	server := testserver.New(t)
	farm := server.CreateFarm()
	farm.AddClosure(12, 17)

	page := server.NewBrowser().OpenPage("/partners/" + farm.User.Partner.ID.String())

	assert.Equal(t, []string{"Fermeture à partir du 12 janvier 2027. Réouverture le 18 janvier 2027."}, page.ListTexts(".notice.warning"))
}

package payouts_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func (s scenario) getLatestStatement(query string) api.PayoutStatement {
	path := "/pro/payouts/" + listPayouts(s.shop)[0].ID.String() + "/statement" + query
	return testserver.Decode[api.PayoutStatement](s.shop.Get(path))
}

func TestStatementOpensInAFrenchSpreadsheet(t *testing.T) {
	s := newScenario(t)
	order := s.createCollectedOrder()
	receipt := testserver.Decode[api.Receipt](s.customer.Get("/orders/" + order.ID.String() + "/receipt"))
	s.runJobOn(20)
	reference := listPayouts(s.shop)[0].Reference

	assert.Equal(t, api.PayoutStatement{
		FileName: "katouri-2027-01-11-" + reference + ".csv",
		Content: "\uFEFFVersement;Date;Type;Reçu;Commande;Paniers;Vente (€);Remboursement (€);Montant versé (€)\r\n" +
			reference + ";12/01/2027;Vente;" + receipt.Number + ";Panier boulangerie;1;6,00;0,00;6,00\r\n",
	}, s.getLatestStatement(""))
}

func TestStatementKeepsTitlesAsText(t *testing.T) {
	for title, expectedCell := range map[string]string{
		`Pâté; "créole"`: `"Pâté; ""créole"""`,
		`-50 % pains`:    `'-50 % pains`,
		`=1+1`:           `'=1+1`,
		`+2 croissants`:  `'+2 croissants`,
		`@fournil`:       `'@fournil`,
	} {
		t.Run(title, func(t *testing.T) {
			s := newScenario(t)
			s.createCollectedOrder(func(input *api.BasketInput) { input.Title = title })
			s.runJobOn(20)

			assert.Contains(t, s.getLatestStatement("").Content, ";"+expectedCell+";1;6,00;")
		})
	}
}

func TestStatementWritesADeductionAsANegativeNumber(t *testing.T) {
	s := newScenario(t)
	order := s.createPartlyRefundedOrder("1,00")
	s.runJobOn(20)
	s.refundPartially(order, "0,50")
	s.createCollectedOrderOn(21)
	s.runJobOn(27)

	assert.Regexp(t, `;20/01/2027;Retenue;[\d-]+;Panier boulangerie;;0,00;-0,50;-0,50\r`, s.getLatestStatement("").Content)
}

func TestStatementHeadingsFollowTheRequestedLanguage(t *testing.T) {
	s := newScenario(t)
	s.createPayout()

	assert.Contains(t, s.getLatestStatement("?language=en").Content, "Payout;Date;Type;Receipt;Order;")
}

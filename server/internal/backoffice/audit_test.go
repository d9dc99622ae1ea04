package backoffice_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestAuditLogDescribesAction(t *testing.T) {
	server := testserver.New(t)
	administrator := server.CreateAdministrator()
	administrator.SubmitForm(createSale(server).path+"/refund", reasonForm)

	cells := administrator.OpenPage("/admin/audit").ListTexts("tbody tr:first-child td")

	assert.Equal(t, []string{
		"Commande remboursée Panier boulangerie · Fournil des Palmistes", "Vérifié par téléphone",
		administrator.Email, "12/01/2027 à 12:00",
	}, cells)
}

func TestRefusedActionLeavesNoAuditEntry(t *testing.T) {
	server := testserver.New(t)
	administrator := server.CreateAdministrator()

	administrator.SubmitForm(createSale(server).path+"/complete", reasonForm)

	assert.Equal(t, []string{"Connexion"}, administrator.OpenPage("/admin/audit").ListTexts("tbody td:first-child"))
}

func TestActionRollsBackIfItsAuditEntryFails(t *testing.T) {
	server := testserver.New(t)
	sale, unknownAdministratorID := createSale(server), uuid.New()

	err := server.Orders.RefundUncollectedOrder(t.Context(), unknownAdministratorID, sale.order.ID, "Erreur")

	assert.ErrorContains(t, err, "audit_entries")
	assert.Equal(t, api.OrderStatusPaid, sale.customer.GetOrder(sale.order.ID).Status)
}

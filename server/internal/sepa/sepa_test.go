package sepa_test

import (
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/sepa"
)

func encodeTransfers(t *testing.T, transfers ...sepa.Transfer) string {
	content, err := sepa.Batch{
		MessageID:  "01a3d5c07e0070008000000000000001",
		CreatedAt:  time.Date(2027, time.January, 21, 1, 30, 0, 0, time.UTC),
		DebtorName: "Katouri SAS",
		DebtorIBAN: "FR1420041010050500013M02606",
		DebtorBIC:  "TESTFRP0XXX",
		Transfers:  transfers,
	}.EncodeXML()
	require.NoError(t, err)
	return string(content)
}

// testdata/two-transfers.xml is valid against the ISO 20022 schema pain.001.001.09.
func TestEncodeXMLWritesTheExpectedFile(t *testing.T) {
	expectedContent, err := os.ReadFile("testdata/two-transfers.xml")
	require.NoError(t, err)

	content := encodeTransfers(t, sepa.Transfer{
		EndToEndID:     "KAT-000001",
		AmountCents:    123405,
		CreditorName:   "Épicerie des Salines",
		CreditorIBAN:   "FR7630006000011234567890189",
		RemittanceText: "Katouri KAT-000001, ventes du 11/01/2027 au 17/01/2027",
	}, sepa.Transfer{
		EndToEndID:     "KAT-000002",
		AmountCents:    99,
		CreditorName:   "L’Abattis de Bellevue",
		CreditorIBAN:   "DE89370400440532013000",
		RemittanceText: "Katouri KAT-000002, ventes du 11/01/2027 au 17/01/2027",
	})

	assert.Equal(t, string(expectedContent), content)
}

func TestEncodeXMLConvertsNamesToTheSEPACharacterSet(t *testing.T) {
	for name, expectedName := range map[string]string{
		"Œufs de Saül":          "OEufs de Saul",
		"Prudent & Fils":        "Prudent + Fils",
		" «\u00a0Ti <Marché>\n": "Ti Marche",
		"陈记":                    "NOTPROVIDED",
		strings.Repeat("œ", 40): strings.Repeat("oe", 35),
	} {
		assert.Contains(t, encodeTransfers(t, sepa.Transfer{CreditorName: name}), "<Nm>"+expectedName+"</Nm>")
	}
}

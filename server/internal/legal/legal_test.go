package legal_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func getDocument(server *testserver.Server, path string) api.LegalDocument {
	return testserver.Decode[api.LegalDocument](server.NewAnonymousClient().Get(path))
}

func countParagraphs(document api.LegalDocument) (counts []int) {
	for _, section := range document.Sections {
		counts = append(counts, len(section.Paragraphs))
	}
	return counts
}

func TestDocumentIsFrenchByDefault(t *testing.T) {
	server := testserver.New(t)

	assert.Equal(t, "Conditions d’utilisation", getDocument(server, "/legal/terms").Title)
	assert.Equal(t, "Terms of use", getDocument(server, "/legal/terms?language=en").Title)
}

func TestTranslationsHaveSameStructure(t *testing.T) {
	server := testserver.New(t)

	for _, path := range []string{"/legal/terms", "/legal/privacy"} {
		assert.Equal(t, countParagraphs(getDocument(server, path)), countParagraphs(getDocument(server, path+"?language=en")), path)
	}
}

func TestDocumentEndsWithOperatorDetails(t *testing.T) {
	server := testserver.New(t, "OPERATOR_IDENTITY=Exemple SAS, Cayenne", "SUPPORT_EMAIL=aide@example.test")

	sections := getDocument(server, "/legal/privacy").Sections

	assert.Equal(t, []string{"Exemple SAS, Cayenne", "aide@example.test"}, sections[len(sections)-1].Paragraphs)
}

package privacy_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/database"
	"katouri/server/internal/privacy"
)

func TestEveryTableThatRefersToAccountsHasRule(t *testing.T) {
	tables, err := database.QueryValues[string](t.Context(), testserver.New(t).Pool, `
		WITH RECURSIVE referring (table_id) AS (
			VALUES ('users'::regclass), ('partners'::regclass)
			UNION SELECT conrelid::regclass FROM pg_constraint JOIN referring ON confrelid = table_id)
		SELECT table_id::text FROM referring`)
	require.NoError(t, err)
	require.Contains(t, tables, "refunds")

	tablesWithoutRule := slices.DeleteFunc(tables, func(table string) bool {
		return slices.ContainsFunc(privacy.TableRules, func(rule privacy.TableRule) bool { return rule.Table == table })
	})

	assert.Empty(t, tablesWithoutRule, "add these tables to privacy.TableRules")
}

func TestEveryRuleEitherErasesOrStatesKeptReason(t *testing.T) {
	for _, rule := range privacy.TableRules {
		assert.NotEqual(t, len(rule.Erasures) > 0, rule.KeptReason != "", rule.Table)
	}
}

func TestEveryRuleNamesExistingTable(t *testing.T) {
	tables := listTables(t, testserver.New(t))

	for _, rule := range privacy.TableRules {
		assert.Contains(t, tables, rule.Table)
	}
}

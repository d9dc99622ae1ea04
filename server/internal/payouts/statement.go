package payouts

import (
	"bytes"
	"context"
	"encoding/csv"
	"fmt"
	"regexp"
	"strconv"
	"time"

	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/localization"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

var (
	statementColumns = []string{"payout", "date", "kind", "receipt", "order", "basketCount", "sale", "refund", "amount"}
	formulaPrefix    = regexp.MustCompile(`^\s*[=+\-@＝＋－＠]`)
)

// Statement is a payout's items as CSV. In both languages it has the separators of a French spreadsheet.
type Statement struct {
	FileName string
	Content  string
}

// BuildStatement returns one row per item. The last column adds up to the payout's amount.
func (s *Service) BuildStatement(ctx context.Context, payout Payout, localizer localization.Localizer) (Statement, error) {
	lines, err := database.QueryAll[StatementLine](ctx, s.Pool,
		`SELECT `+statementLineColumns+` FROM payout_items WHERE payout_id = $1 ORDER BY occurred_at, id`, payout.ID)
	if err != nil {
		return Statement{}, fmt.Errorf("read items of payout %s: %w", payout.ID, err)
	}
	var header []string
	for _, column := range statementColumns {
		header = append(header, localizer.Translate("payouts.column."+column, nil))
	}
	rows := [][]string{header}
	kindLabels := map[ItemKind]string{
		KindSale:      localizer.Translate("payouts.kind.sale", nil),
		KindDeduction: localizer.Translate("payouts.kind.deduction", nil),
	}
	for _, line := range lines {
		rows = append(rows, buildStatementRow(payout, line, kindLabels[line.Kind]))
	}
	content := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(content)
	writer.Comma, writer.UseCRLF = ';', true
	if err := writer.WriteAll(rows); err != nil {
		return Statement{}, fmt.Errorf("write statement of payout %s: %w", payout.ID, err)
	}
	fileName := fmt.Sprintf("katouri-%s-%s.csv", payout.PeriodStart.In(clock.Cayenne).Format(time.DateOnly), payout.FormatReference())
	return Statement{FileName: fileName, Content: content.String()}, nil
}

func buildStatementRow(payout Payout, line StatementLine, kindLabel string) []string {
	basketCount := ""
	if line.BasketCount != nil && line.Kind == KindSale {
		basketCount = strconv.Itoa(*line.BasketCount)
	}
	return []string{
		payout.FormatReference(),
		formatNumericDate(line.OccurredAt),
		kindLabel,
		line.FormatReceiptNumber(),
		escapeFormula(line.Title),
		basketCount,
		formatDecimal(line.SaleCents),
		formatDecimal(-line.RefundCents),
		formatDecimal(line.CalculateAmountCents()),
	}
}

// escapeFormula keeps a spreadsheet from evaluating a user's text.
func escapeFormula(text string) string {
	if formulaPrefix.MatchString(text) {
		return "'" + text
	}
	return text
}

// formatDecimal returns "-1234,50": a spreadsheet reads no other minus sign or grouping as a number.
func formatDecimal(cents int) string {
	if cents < 0 {
		return "-" + formatDecimal(-cents)
	}
	return fmt.Sprintf("%d,%02d", cents/100, cents%100)
}

func formatNumericDate(instant time.Time) string {
	return instant.In(clock.Cayenne).Format("02/01/2006")
}

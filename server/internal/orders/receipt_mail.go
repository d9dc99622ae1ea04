package orders

import (
	"context"
	"strconv"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/mail"
	"katouri/server/internal/money"
	"katouri/server/internal/municipalities"
)

// enqueueReceipts skips a customer who has no email address.
func (s *Service) enqueueReceipts(ctx context.Context, tx *database.Tx, orderIDs []uuid.UUID) error {
	receipts, err := s.readReceipts(ctx, tx, orderIDs)
	if err != nil {
		return err
	}
	var messages []mail.Message
	for _, receipt := range receipts {
		if receipt.CustomerEmail != nil {
			messages = append(messages, receipt.buildMessage())
		}
	}
	return s.Mail.Enqueue(ctx, tx, messages...)
}

func (r Receipt) buildMessage() mail.Message {
	localizer := localization.New(r.CustomerLanguage)
	municipality, _ := municipalities.Find(r.SellerMunicipalityCode)
	data := localization.Data{
		"Number":      r.FormatNumber(),
		"PaidAt":      localizer.FormatDateTime(*r.Order.PaidAt),
		"Window":      localizer.FormatWindow(*r.Order.WindowStart, *r.Order.WindowEnd),
		"PartnerName": r.Order.PartnerName,
		"LegalName":   r.SellerLegalName,
		"SIRET":       r.SellerSIRET,
		"Address":     r.SellerAddress + ", " + municipality.Name,
	}
	return mail.Message{
		To:         *r.CustomerEmail,
		Language:   r.CustomerLanguage,
		Subject:    localizer.Translate("receipts.subject", data),
		Paragraphs: []string{localizer.Translate("receipts.summary", data), localizer.Translate("receipts.window", data)},
		Rows:       append(r.Order.buildLineRows(localizer), r.buildAmountRows(localizer)...),
		Footnotes:  []string{localizer.Translate("receipts.seller", data), r.LegalLine},
	}
}

func (o Order) buildLineRows(localizer localization.Localizer) (rows []mail.Row) {
	for _, line := range o.ListLines() {
		quantity := strconv.Itoa(line.QuantityThousandths / money.ThousandthsPerUnit)
		if line.Unit != nil {
			quantity = localizer.FormatQuantity(line.QuantityThousandths, string(*line.Unit))
		}
		rows = append(rows, mail.Row{
			Label:  line.Name,
			Detail: quantity + " × " + localizer.FormatPrice(line.UnitPriceCents),
			Value:  localizer.FormatPrice(line.TotalCents),
		})
	}
	return rows
}

func (r Receipt) buildAmountRows(localizer localization.Localizer) (rows []mail.Row) {
	buildRow := func(messageID string, cents int) mail.Row {
		return mail.Row{Label: localizer.Translate(messageID, nil), Value: localizer.FormatPrice(cents)}
	}
	if offer := r.Order.FindChosenOffer(); offer != nil {
		rows = append(rows, buildRow("receipts.handover."+string(offer.Mode), r.Order.HandoverFeeCents))
	}
	total := buildRow("receipts.total", r.Order.TotalCents)
	total.IsTotal = true
	rows = append(rows, buildRow("receipts.serviceFee", r.Order.ServiceFeeCents), total)
	for _, refund := range r.Refunds {
		rows = append(rows, buildRow("receipts.refund", -refund.AmountCents))
	}
	return rows
}

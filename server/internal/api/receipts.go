package api

import (
	"context"

	"katouri/server/internal/orders"
)

func (h *Handlers) GetReceipt(ctx context.Context, request GetReceiptRequestObject) (GetReceiptResponseObject, error) {
	receipt, err := h.Orders.GetReceipt(ctx, getSession(ctx).UserID, request.OrderID)
	if err != nil {
		return nil, err
	}
	view := GetReceipt200JSONResponse{
		Number:       receipt.FormatNumber(),
		PaidAt:       *receipt.Order.PaidAt,
		CustomerName: receipt.Order.CustomerName,
		Seller: ReceiptSeller{
			Name:             receipt.Order.PartnerName,
			LegalName:        receipt.SellerLegalName,
			Siret:            receipt.SellerSIRET,
			Address:          receipt.SellerAddress,
			MunicipalityCode: receipt.SellerMunicipalityCode,
		},
		Lines:     mapSlice(receipt.Order.ListLines(), toReceiptLine),
		Quote:     toQuote(receipt.Order.Quote),
		Refunds:   mapSlice(receipt.Refunds, func(refund orders.ReceiptRefund) ReceiptRefund { return ReceiptRefund(refund) }),
		LegalLine: receipt.LegalLine,
	}
	if offer := receipt.Order.FindChosenOffer(); offer != nil {
		view.HandoverMode = new(HandoverMode(offer.Mode))
	}
	return view, nil
}

func toReceiptLine(line orders.ReceiptLine) ReceiptLine {
	return ReceiptLine{
		Name:                line.Name,
		QuantityThousandths: line.QuantityThousandths,
		Unit:                (*ProductUnit)(line.Unit),
		UnitPriceCents:      line.UnitPriceCents,
		TotalCents:          line.TotalCents,
	}
}

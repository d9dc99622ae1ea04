package api

import (
	"context"
	"fmt"
)

func (h *Handlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	if err := h.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("ping database: %w", err)
	}
	return GetHealth200Response{}, nil
}

func (h *Handlers) GetCapabilities(context.Context, GetCapabilitiesRequestObject) (GetCapabilitiesResponseObject, error) {
	capabilities := GetCapabilities200JSONResponse{
		PaymentsAvailable:    h.Payments.IsAvailable(),
		PhoneSignInAvailable: h.Accounts.IsSMSAvailable(),
		MailAvailable:        h.Mail.IsAvailable(),
		WhatsAppAvailable:    h.WhatsApp.IsAvailable(),
	}
	if h.Operator.SupportEmail != "" {
		capabilities.SupportEmail = &h.Operator.SupportEmail
	}
	return capabilities, nil
}

package api

import (
	"context"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"katouri/server/internal/apperror"
	"katouri/server/internal/phonenumber"
	"katouri/server/internal/whatsapp"
)

// WhatsAppWebhookPath is outside the contract, because WhatsApp defines its requests.
const WhatsAppWebhookPath = "/webhooks/whatsapp"

const maxWebhookBodyBytes = 3 << 20

func (h *Handlers) GetWhatsAppLink(ctx context.Context, _ GetWhatsAppLinkRequestObject) (GetWhatsAppLinkResponseObject, error) {
	link, err := whatsapp.GetLink(ctx, h.Pool, getPartner(ctx).ID, h.Clock.Now())
	return GetWhatsAppLink200JSONResponse(h.toWhatsAppLink(link)), err
}

func (h *Handlers) CreateWhatsAppCode(ctx context.Context, _ CreateWhatsAppCodeRequestObject) (CreateWhatsAppCodeResponseObject, error) {
	link, err := h.WhatsApp.CreateCode(ctx, getPartner(ctx).ID)
	return CreateWhatsAppCode201JSONResponse(h.toWhatsAppLink(link)), err
}

func (h *Handlers) DeleteWhatsAppLink(ctx context.Context, _ DeleteWhatsAppLinkRequestObject) (DeleteWhatsAppLinkResponseObject, error) {
	return DeleteWhatsAppLink204Response{}, h.WhatsApp.DeleteLink(ctx, getPartner(ctx))
}

func (h *Handlers) toWhatsAppLink(link whatsapp.Link) WhatsAppLink {
	response := WhatsAppLink{IsLinked: link.LinkedAt != nil}
	if link.PhoneNumber != nil {
		response.PhoneNumber = new(phonenumber.Format(*link.PhoneNumber))
	}
	if link.Code != nil {
		response.PendingCode = &WhatsAppCode{
			Code:            *link.Code,
			ExpiresAt:       *link.CodeExpiresAt,
			RecipientNumber: phonenumber.Format(h.WhatsApp.Settings.Number),
			ChatURL:         h.WhatsApp.BuildChatURL(*link.Code),
		}
	}
	return response
}

func (h *Handlers) registerWhatsAppWebhook(router gin.IRouter) {
	if h.WhatsApp.IsAvailable() {
		router.GET(WhatsAppWebhookPath, h.verifyWhatsAppSubscription)
		router.POST(WhatsAppWebhookPath, h.prepareRequest, h.receiveWhatsAppDelivery)
	}
}

func (h *Handlers) verifyWhatsAppSubscription(c *gin.Context) {
	if err := h.WhatsApp.VerifySubscription(c.Query("hub.mode"), c.Query("hub.verify_token")); err != nil {
		WriteError(c, err)
		return
	}
	c.String(http.StatusOK, "%s", c.Query("hub.challenge"))
}

func (h *Handlers) receiveWhatsAppDelivery(c *gin.Context) {
	body, err := readWebhookBody(c.Request.Body)
	if err == nil {
		err = h.WhatsApp.HandleDelivery(c.Request.Context(), body, c.GetHeader("X-Hub-Signature-256"))
	}
	if err != nil {
		WriteError(c, err)
	}
}

func readWebhookBody(reader io.Reader) ([]byte, error) {
	body, err := io.ReadAll(io.LimitReader(reader, maxWebhookBodyBytes+1))
	if err != nil {
		return nil, apperror.NewFieldError("body", apperror.Invalid)
	}
	if len(body) > maxWebhookBodyBytes {
		return nil, apperror.NewSizeError("body", maxWebhookBodyBytes)
	}
	return body, nil
}

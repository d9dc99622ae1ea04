package website

import (
	"errors"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/pages"
	"katouri/server/internal/privacy"
	"katouri/server/internal/ratelimit"
)

const deletionPath = "/delete-account"

// The values of the forms' field "action".
const (
	actionSendCode   = "sendCode"
	actionVerifyCode = "verifyCode"
)

// describedErrorCodes have a message "privacy.errors.<code>".
var describedErrorCodes = []string{
	"invalid_credentials", "code_incorrect", "code_expired", "not_found", "rate_limited", "too_many_codes", "sms_limit_reached",
}

// deletionPage is the state of the page. Every request carries its own proof and no cookie, so a
// cross-site request gains nothing.
type deletionPage struct {
	IsSMSAvailable bool
	SupportEmail   string
	Email          string
	PhoneNumber    string
	IsCodeSent     bool
	ErrorMessageID string
	Blockers       []privacy.Blocker
}

func (h *Handlers) registerDeletionRoutes(router gin.IRouter) {
	limiter := ratelimit.New("account deletion from one address", 60, time.Minute)
	router.GET(deletionPath, func(c *gin.Context) { h.renderPage(c, http.StatusOK, "delete-account", h.newDeletionPage()) })
	router.POST(deletionPath, func(c *gin.Context) {
		page := h.newDeletionPage()
		err := limiter.Consume(c.ClientIP(), h.Clock.Now())
		if err == nil {
			err = h.submitDeletionForm(c, page)
		}
		if err != nil {
			h.renderDeletionRefusal(c, page, err)
		}
	})
}

func (h *Handlers) newDeletionPage() *deletionPage {
	return &deletionPage{IsSMSAvailable: h.Accounts.IsSMSAvailable(), SupportEmail: h.Config.Operator.SupportEmail}
}

func (h *Handlers) submitDeletionForm(c *gin.Context, page *deletionPage) (err error) {
	if err := pages.ParseForm(c); err != nil {
		return err
	}
	ctx, form := c.Request.Context(), c.Request.PostForm
	page.Email, page.PhoneNumber = strings.TrimSpace(form.Get("email")), form.Get("phoneNumber")
	var userID uuid.UUID
	switch form.Get("action") {
	case actionSendCode:
		return h.sendDeletionCode(c, page)
	case actionVerifyCode:
		page.IsCodeSent = true
		userID, err = h.Accounts.RedeemDeletionCode(ctx, page.PhoneNumber, form.Get("code"))
	default:
		userID, err = h.Accounts.VerifyPassword(ctx, page.Email, form.Get("password"))
	}
	if err != nil {
		return err
	}
	if err := h.Privacy.DeleteAccount(ctx, userID); err != nil {
		return err
	}
	h.renderPage(c, http.StatusOK, "error", "privacy.deleted")
	return nil
}

func (h *Handlers) sendDeletionCode(c *gin.Context, page *deletionPage) error {
	delivery, err := h.Accounts.RequestDeletionCode(c.Request.Context(), page.PhoneNumber, pages.GetLanguage(c))
	if err != nil {
		return err
	}
	page.PhoneNumber, page.IsCodeSent = delivery.Recipient, true
	h.renderPage(c, http.StatusOK, "delete-account", page)
	return nil
}

func (h *Handlers) renderDeletionRefusal(c *gin.Context, page *deletionPage, err error) {
	refusal, isExpected := errors.AsType[*apperror.Error](err)
	blocked, isBlocked := errors.AsType[privacy.BlockedError](err)
	switch {
	case !isExpected:
		h.renderError(c, err)
		return
	case isBlocked:
		page.Blockers = blocked.Blockers
	case refusal.Fields["phoneNumber"].Reason == apperror.NotMobileNumber:
		page.ErrorMessageID = "privacy.errors.not_mobile_number"
	case slices.Contains(describedErrorCodes, refusal.Code.Name):
		page.ErrorMessageID = "privacy.errors." + refusal.Code.Name
	default:
		page.ErrorMessageID = "privacy.errors.invalid_input"
	}
	h.renderPage(c, refusal.Code.HTTPStatus, "delete-account", page)
}

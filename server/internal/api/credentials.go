package api

import (
	"context"

	"katouri/server/internal/accounts"
)

func (h *Handlers) RequestSignInCode(ctx context.Context, request RequestSignInCodeRequestObject) (RequestSignInCodeResponseObject, error) {
	delivery, err := h.Accounts.RequestSignInCode(ctx, request.Body.PhoneNumber, string(getValueOrZero(request.Body.Language)))
	return RequestSignInCode202JSONResponse(delivery), err
}

func (h *Handlers) SignInByPhone(ctx context.Context, request SignInByPhoneRequestObject) (SignInByPhoneResponseObject, error) {
	var profile *accounts.NewProfile
	if input := request.Body.Profile; input != nil {
		profile = &accounts.NewProfile{
			DisplayName:      input.DisplayName,
			MunicipalityCode: input.MunicipalityCode,
			Language:         string(getValueOrZero(input.Language)),
		}
	}
	signed, err := h.Accounts.SignInByPhone(ctx, request.Body.PhoneNumber, request.Body.Code, profile)
	if err != nil {
		return nil, err
	}
	session, err := h.buildSession(ctx, signed)
	return SignInByPhone200JSONResponse(session), err
}

func (h *Handlers) RequestPasswordReset(ctx context.Context, request RequestPasswordResetRequestObject) (RequestPasswordResetResponseObject, error) {
	delivery, err := h.Accounts.RequestPasswordReset(ctx, request.Body.Email)
	return RequestPasswordReset202JSONResponse(delivery), err
}

func (h *Handlers) ResetPassword(ctx context.Context, request ResetPasswordRequestObject) (ResetPasswordResponseObject, error) {
	signed, err := h.Accounts.ResetPassword(ctx, request.Body.Email, request.Body.Code, request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	session, err := h.buildSession(ctx, signed)
	return ResetPassword200JSONResponse(session), err
}

func (h *Handlers) RequestIdentityCode(ctx context.Context, _ RequestIdentityCodeRequestObject) (RequestIdentityCodeResponseObject, error) {
	delivery, err := h.Accounts.RequestIdentityCode(ctx, getSession(ctx).UserID)
	return RequestIdentityCode202JSONResponse(delivery), err
}

func (h *Handlers) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	proof := accounts.IdentityProof(request.Body.Proof)
	return ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, getSession(ctx), request.Body.NewPassword, proof)
}

func (h *Handlers) RequestPhoneLinkCode(ctx context.Context, request RequestPhoneLinkCodeRequestObject) (RequestPhoneLinkCodeResponseObject, error) {
	proof := accounts.IdentityProof(request.Body.Proof)
	delivery, err := h.Accounts.RequestPhoneLinkCode(ctx, getSession(ctx).UserID, request.Body.PhoneNumber, proof)
	return RequestPhoneLinkCode202JSONResponse(delivery), err
}

func (h *Handlers) LinkPhone(ctx context.Context, request LinkPhoneRequestObject) (LinkPhoneResponseObject, error) {
	account, err := h.Accounts.LinkPhone(ctx, getSession(ctx), request.Body.PhoneNumber, request.Body.Code)
	if err != nil {
		return nil, err
	}
	user, err := h.buildUser(ctx, account)
	return LinkPhone200JSONResponse(user), err
}

func (h *Handlers) UnlinkPhone(ctx context.Context, request UnlinkPhoneRequestObject) (UnlinkPhoneResponseObject, error) {
	account, err := h.Accounts.UnlinkPhone(ctx, getSession(ctx), accounts.IdentityProof(request.Body.Proof))
	if err != nil {
		return nil, err
	}
	user, err := h.buildUser(ctx, account)
	return UnlinkPhone200JSONResponse(user), err
}

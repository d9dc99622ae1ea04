package api

import (
	"context"

	"katouri/server/internal/accounts"
	"katouri/server/internal/phonenumber"
)

func (h *Handlers) SignUp(ctx context.Context, request SignUpRequestObject) (SignUpResponseObject, error) {
	signed, err := h.Accounts.SignUp(ctx, accounts.SignUpInput{
		Email:            request.Body.Email,
		Password:         request.Body.Password,
		DisplayName:      request.Body.DisplayName,
		MunicipalityCode: request.Body.MunicipalityCode,
		Language:         string(getValueOrZero(request.Body.Language)),
	})
	if err != nil {
		return nil, err
	}
	session, err := h.buildSession(ctx, signed)
	return SignUp201JSONResponse(session), err
}

func (h *Handlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	signed, err := h.Accounts.SignIn(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	session, err := h.buildSession(ctx, signed)
	return SignIn200JSONResponse(session), err
}

func (h *Handlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Accounts.SignOut(ctx, getSession(ctx))
}

func (h *Handlers) GetCurrentUser(ctx context.Context, _ GetCurrentUserRequestObject) (GetCurrentUserResponseObject, error) {
	account, err := h.Accounts.GetUser(ctx, getSession(ctx).UserID)
	if err != nil {
		return nil, err
	}
	user, err := h.buildUser(ctx, account)
	return GetCurrentUser200JSONResponse(user), err
}

func (h *Handlers) UpdateCurrentUser(ctx context.Context, request UpdateCurrentUserRequestObject) (UpdateCurrentUserResponseObject, error) {
	account, err := h.Accounts.UpdateProfile(ctx, getSession(ctx).UserID, accounts.ProfileUpdate{
		DisplayName:      request.Body.DisplayName,
		MunicipalityCode: request.Body.MunicipalityCode,
		Language:         (*string)(request.Body.Language),
		LastArea:         (*string)(request.Body.LastArea),
	})
	if err != nil {
		return nil, err
	}
	user, err := h.buildUser(ctx, account)
	return UpdateCurrentUser200JSONResponse(user), err
}

func (h *Handlers) buildSession(ctx context.Context, signed accounts.SignedSession) (Session, error) {
	account, err := h.Accounts.GetUser(ctx, signed.UserID)
	if err != nil {
		return Session{}, err
	}
	user, err := h.buildUser(ctx, account)
	return Session{Token: signed.Token, User: user}, err
}

// buildUser adds the partner profile that the account owns.
func (h *Handlers) buildUser(ctx context.Context, account accounts.User) (User, error) {
	user := User{
		ID:               account.ID,
		Email:            account.Email,
		DisplayName:      account.DisplayName,
		MunicipalityCode: account.MunicipalityCode,
		Language:         Language(account.Language),
		LastArea:         Area(account.LastArea),
	}
	if account.PhoneNumber != nil {
		user.PhoneNumber = new(phonenumber.Format(*account.PhoneNumber))
	}
	partner, err := h.Partners.FindByUser(ctx, account.ID)
	if partner != nil {
		user.Partner = &OwnPartner{
			ID:               partner.ID,
			Type:             PartnerType(partner.Type),
			Name:             partner.Name,
			Status:           PartnerStatus(partner.Status),
			SuspensionReason: partner.SuspensionReason,
		}
	}
	return user, err
}

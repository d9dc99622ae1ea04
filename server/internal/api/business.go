package api

import (
	"context"

	"katouri/server/internal/accounts"
	"katouri/server/internal/municipalities"
	"katouri/server/internal/partners"
)

func (h *Handlers) GetOwnBusiness(ctx context.Context, _ GetOwnBusinessRequestObject) (GetOwnBusinessResponseObject, error) {
	business, err := h.Partners.GetOwnBusiness(ctx, getSession(ctx).UserID)
	return GetOwnBusiness200JSONResponse(toBusiness(business)), err
}

func (h *Handlers) SubmitApplication(ctx context.Context, request SubmitApplicationRequestObject) (SubmitApplicationResponseObject, error) {
	business, err := h.Partners.SubmitApplication(ctx, getSession(ctx).UserID, partners.ApplicationInput{
		ProfileInput: fromBusinessProfileInput(request.Body.BusinessProfileInput),
		BankAccount:  fromBankAccountInput(request.Body.BankAccountInput),
		Type:         partners.Type(request.Body.Type),
		LegalName:    request.Body.LegalName,
		SIRET:        request.Body.Siret,
	})
	return SubmitApplication201JSONResponse(toBusiness(business)), err
}

func (h *Handlers) UpdateBusinessProfile(ctx context.Context, request UpdateBusinessProfileRequestObject) (UpdateBusinessProfileResponseObject, error) {
	business, err := h.Catalog.UpdatePartnerProfile(ctx, getPartner(ctx), fromBusinessProfileInput(*request.Body))
	return UpdateBusinessProfile200JSONResponse(toBusiness(business)), err
}

// ChangeBankAccount checks the input first, so that a mistyped IBAN does not use up a phone code.
func (h *Handlers) ChangeBankAccount(ctx context.Context, request ChangeBankAccountRequestObject) (ChangeBankAccountResponseObject, error) {
	partner := getPartner(ctx)
	account, err := partners.ParseBankAccount(fromBankAccountInput(request.Body.BankAccountInput))
	if err != nil {
		return nil, err
	}
	if err := h.Accounts.ConfirmIdentity(ctx, partner.UserID, accounts.IdentityProof(request.Body.Proof)); err != nil {
		return nil, err
	}
	business, err := h.Partners.ChangeBankAccount(ctx, partner.ID, account)
	return ChangeBankAccount200JSONResponse(toBusiness(business)), err
}

func fromBankAccountInput(input BankAccountInput) partners.BankAccount {
	return partners.BankAccount{HolderName: input.HolderName, IBAN: input.Iban}
}

func fromBusinessProfileInput(input BusinessProfileInput) partners.ProfileInput {
	return partners.ProfileInput{
		Name:        input.Name,
		Description: input.Description,
		AlertEmail:  input.AlertEmail,
		PhotoID:     input.PhotoID,
		Location: municipalities.Location{
			Address: input.Address, MunicipalityCode: input.MunicipalityCode, Latitude: input.Latitude, Longitude: input.Longitude,
		},
	}
}

func toBusiness(business partners.Business) Business {
	return Business{
		ID:              business.ID,
		Type:            PartnerType(business.Type),
		Status:          PartnerStatus(business.Status),
		Name:            business.Name,
		Description:     business.Description,
		LegalName:       business.LegalName,
		Siret:           business.SIRET,
		AlertEmail:      business.AlertEmail,
		Photo:           toPhoto(business.PhotoID),
		Location:        toLocation(business.Location),
		HolderName:      business.HolderName,
		MaskedIban:      business.MaskedIBAN,
		RejectionReason: business.RejectionReason,
		SubmittedAt:     business.SubmittedAt,
	}
}

package testserver

import "katouri/server/internal/api"

// SubmitApplication sends a valid application of a shop in Cayenne, unless overridden.
func (c *Client) SubmitApplication(overrides ...func(*api.ApplicationInput)) *Response {
	c.PhotoID = c.CreatePhoto().ID
	return c.Post("/me/business", applyOverrides(api.ApplicationInput{
		BusinessProfileInput: c.newBusinessProfileInput(),
		BankAccountInput:     api.BankAccountInput{HolderName: "Awara SARL", Iban: "FR7630006000011234567890189"},
		Type:                 api.PartnerTypeShop,
		LegalName:            "Awara SARL",
		Siret:                "73282932000074",
	}, overrides))
}

// CreateApplicant signs up a user with a pending application.
func (s *Server) CreateApplicant(overrides ...func(*api.ApplicationInput)) *Client {
	s.t.Helper()
	applicant := s.CreateCustomer()
	applicant.SubmitApplication(overrides...).RequireSuccess()
	applicant.User = Decode[api.User](applicant.Get("/me"))
	return applicant
}

// UpdateBusinessProfile sends a valid profile in Cayenne, unless overridden.
func (c *Client) UpdateBusinessProfile(overrides ...func(*api.BusinessProfileInput)) *Response {
	return c.Put("/pro/profile", applyOverrides(c.newBusinessProfileInput(), overrides))
}

func (c *Client) newBusinessProfileInput() api.BusinessProfileInput {
	return api.BusinessProfileInput{
		Name: "Boulangerie Awara", AlertEmail: "alerts@example.test", PhotoID: c.PhotoID,
		Address: "8 rue Lallouette", MunicipalityCode: "97302", Latitude: 4.9381, Longitude: -52.3302,
	}
}

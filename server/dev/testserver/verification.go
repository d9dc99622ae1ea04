package testserver

import (
	"regexp"

	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/internal/api"
)

// PhoneNumber is a Guianese mobile number in E.164 format.
const PhoneNumber = "+594694201234"

// PasswordProof confirms the identity of any test account that has an email address.
var PasswordProof = api.IdentityProof{Password: new(devapp.Password)}

var codePattern = regexp.MustCompile(`\d{6}`)

// ReadSMSCode returns the code in the latest text message to an E.164 number.
func (s *Server) ReadSMSCode(phoneNumber string) string {
	s.t.Helper()
	texts := s.SMSGateway.ListMessages(phoneNumber)
	require.NotEmpty(s.t, texts)
	return codePattern.FindString(texts[len(texts)-1])
}

// RequestSignInCode asks for a sign-in code.
func (s *Server) RequestSignInCode(phoneNumber string) *Response {
	return s.NewAnonymousClient().Post("/auth/phone-codes", api.SignInCodeInput{PhoneNumber: phoneNumber})
}

// CreateSignInCode returns a usable sign-in code for an E.164 number.
func (s *Server) CreateSignInCode(phoneNumber string) string {
	s.t.Helper()
	s.RequestSignInCode(phoneNumber).RequireSuccess()
	return s.ReadSMSCode(phoneNumber)
}

// SignInByPhone submits a code, with the profile that a new number needs.
func (s *Server) SignInByPhone(phoneNumber, code string, overrides ...func(*api.PhoneSignInInput)) *Response {
	input := api.PhoneSignInInput{
		PhoneNumber: phoneNumber,
		Code:        code,
		Profile:     &api.NewProfile{DisplayName: "Maëlys", MunicipalityCode: "97302"},
	}
	return s.NewAnonymousClient().Post("/auth/phone-sign-in", applyOverrides(input, overrides))
}

// CreatePhoneClient signs in with an E.164 number. A new number gets an account without an email address.
func (s *Server) CreatePhoneClient(phoneNumber string) *Client {
	s.t.Helper()
	return s.NewSessionClient(s.SignInByPhone(phoneNumber, s.CreateSignInCode(phoneNumber)))
}

// NewSessionClient returns the client of the session that response opened.
func (s *Server) NewSessionClient(response *Response) *Client {
	s.t.Helper()
	session := Decode[api.Session](response)
	client := s.NewAnonymousClient()
	client.Token, client.User = session.Token, session.User
	return client
}

// RequestPasswordReset asks for a reset code, and waits for its mail.
func (s *Server) RequestPasswordReset(email string) *Response {
	defer s.Accounts.WaitForResetMail()
	return s.NewAnonymousClient().Post("/auth/password-reset-codes", api.PasswordResetCodeInput{Email: email})
}

// CreateResetCode returns a usable reset code for the account of email.
func (s *Server) CreateResetCode(email string) string {
	s.t.Helper()
	s.RequestPasswordReset(email).RequireSuccess()
	messages := s.MailSender.ListMessages(email)
	require.NotEmpty(s.t, messages)
	return codePattern.FindString(messages[len(messages)-1].Text)
}

// CreateCodeProof returns a proof of identity for a client whose account has this E.164 number.
func (c *Client) CreateCodeProof(phoneNumber string) api.IdentityProof {
	c.server.t.Helper()
	c.Post("/me/identity-codes", nil).RequireSuccess()
	return api.IdentityProof{Code: new(c.server.ReadSMSCode(phoneNumber))}
}

package testserver

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/internal/api"
)

// NewSignUpInput returns a valid sign-up in Cayenne with a unique email address.
func NewSignUpInput(overrides ...func(*api.SignUpInput)) api.SignUpInput {
	return applyOverrides(api.SignUpInput{
		Email:            uuid.NewString() + "@example.test",
		Password:         devapp.Password,
		DisplayName:      "Maëlys",
		MunicipalityCode: "97302",
	}, overrides)
}

// CreateCustomer signs up a new user.
func (s *Server) CreateCustomer(overrides ...func(*api.SignUpInput)) *Client {
	s.t.Helper()
	return s.NewSessionClient(s.NewAnonymousClient().Post("/auth/sign-up", NewSignUpInput(overrides...)))
}

// CreatePartner signs up the owner of an approved partner: a shop in Cayenne, unless overridden.
func (s *Server) CreatePartner(overrides ...func(*devapp.PartnerFixture)) *Client {
	s.t.Helper()
	owner := s.CreateCustomer()
	owner.PhotoID = owner.CreatePhoto().ID
	fixture := applyOverrides(devapp.NewPartnerFixture(), overrides)
	fixture.UserID, fixture.PhotoID = owner.User.ID, owner.PhotoID
	_, err := s.CreateApprovedPartner(s.t.Context(), fixture)
	require.NoError(s.t, err)
	owner.User = Decode[api.User](owner.Get("/me"))
	return owner
}

// CreatePhoto uploads a small image.
func (c *Client) CreatePhoto() api.Photo {
	c.server.t.Helper()
	var content bytes.Buffer
	require.NoError(c.server.t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 4, 4))))
	return Decode[api.Photo](c.UploadFile("/photos", content.Bytes()))
}

// UploadFile posts content as the multipart field "file", named photo.jpg.
func (c *Client) UploadFile(path string, content []byte) *Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(c.server.t, err)
	_, err = part.Write(content)
	require.NoError(c.server.t, err)
	require.NoError(c.server.t, form.Close())
	return c.SendRequest(http.MethodPost, path, form.FormDataContentType(), &body)
}

func applyOverrides[Value any](value Value, overrides []func(*Value)) Value {
	for _, override := range overrides {
		override(&value)
	}
	return value
}

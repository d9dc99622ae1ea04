package testserver

import (
	"bytes"
	"io"
	"net/http"
	"net/http/cookiejar"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/internal/accounts"
)

const browserOrigin = "https://katouri.test"

// Form holds the values of a form by field name.
type Form map[string]string

// Browser requests HTML pages through the real router. It keeps cookies and follows redirects.
type Browser struct {
	accounts.Administrator
	// Header is sent with every request.
	Header http.Header
	Client *http.Client
	t      testing.TB
}

// routerTransport answers requests in process.
type routerTransport struct{ router http.Handler }

func (t routerTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	serverRequest := httptest.NewRequestWithContext(request.Context(), request.Method, request.URL.String(), request.Body)
	serverRequest.Header = request.Header
	recorder := httptest.NewRecorder()
	t.router.ServeHTTP(recorder, serverRequest)
	response := recorder.Result()
	response.Request = request
	return response, nil
}

// NewBrowser returns a browser without a session.
func (s *Server) NewBrowser() *Browser {
	jar, err := cookiejar.New(nil)
	require.NoError(s.t, err)
	return &Browser{Header: http.Header{}, Client: &http.Client{Jar: jar, Transport: routerTransport{s.Router}}, t: s.t}
}

// CreateAdministrator returns the browser of a new administrator, who has signed in.
func (s *Server) CreateAdministrator() *Browser {
	s.t.Helper()
	administrator, err := s.Accounts.CreateAdministrator(s.t.Context(), uuid.NewString()+"@example.test", devapp.Password)
	require.NoError(s.t, err)
	browser := s.NewBrowser()
	browser.Administrator = administrator
	browser.SignIn()
	return browser
}

// WithTest returns a copy of the browser that reports its failures to the subtest t.
func (b *Browser) WithTest(t testing.TB) *Browser {
	browser := *b
	browser.t = t
	return &browser
}

// SignIn opens a session, which lasts 12 hours on the server's clock.
func (b *Browser) SignIn() {
	b.t.Helper()
	b.SubmitForm("/admin/sign-in", Form{"email": b.Email, "password": devapp.Password}).RequireSuccess()
}

// OpenPage requests path.
func (b *Browser) OpenPage(path string) *Page {
	return b.SendRequest(http.MethodGet, path, nil)
}

// SubmitForm posts form to path.
func (b *Browser) SubmitForm(path string, form Form) *Page {
	return b.SendRequest(http.MethodPost, path, form)
}

// SendRequest sends form, which may be nil, as the body.
func (b *Browser) SendRequest(method, path string, form Form) *Page {
	values := url.Values{}
	for name, value := range form {
		values.Set(name, value)
	}
	request, err := http.NewRequestWithContext(b.t.Context(), method, browserOrigin+path, strings.NewReader(values.Encode()))
	require.NoError(b.t, err)
	request.Header = b.Header.Clone()
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := b.Client.Do(request)
	require.NoError(b.t, err)
	defer response.Body.Close()
	page := &Page{Status: response.StatusCode, URL: response.Request.URL.RequestURI(), Header: response.Header, t: b.t}
	page.Body, err = io.ReadAll(response.Body)
	require.NoError(b.t, err)
	page.Document, err = goquery.NewDocumentFromReader(bytes.NewReader(page.Body))
	require.NoError(b.t, err)
	return page
}

// Page is the last response of a browser's request. URL is its path and query.
type Page struct {
	Status   int
	URL      string
	Header   http.Header
	Body     []byte
	Document *goquery.Document
	t        testing.TB
}

// RequireSuccess requires the status 200.
func (p *Page) RequireSuccess() *Page {
	p.t.Helper()
	require.Equal(p.t, http.StatusOK, p.Status, "%s: %s", p.URL, p.GetText("main"))
	return p
}

// ListTexts returns the text of each element that matches a CSS selector, with single plain spaces.
func (p *Page) ListTexts(selector string) []string {
	return p.Document.Find(selector).Map(func(_ int, element *goquery.Selection) string {
		return strings.Join(strings.Fields(element.Text()), " ")
	})
}

// GetText joins the results of ListTexts.
func (p *Page) GetText(selector string) string {
	return strings.Join(p.ListTexts(selector), " ")
}

package backoffice

import "net/http"

const (
	sessionCookieName = "katouri_admin_session"
	flashCookieName   = "katouri_admin_flash"
)

func (r *request) getCookie(name string) string {
	value, _ := r.Gin.Cookie(name) // A missing cookie has no value.
	return value
}

// setCookie stores value until the browser closes. An empty value deletes the cookie.
func (r *request) setCookie(name, value string) {
	maxAge := 0
	if value == "" {
		maxAge = -1
	}
	r.Gin.SetSameSite(http.SameSiteLaxMode)
	r.Gin.SetCookie(name, value, maxAge, BasePath, "", !r.IsPlainHTTP, true)
}

// redirectWithFlash opens path, whose page shows message once.
func (r *request) redirectWithFlash(path, message string) error {
	r.setCookie(flashCookieName, message)
	return r.redirectTo(path)
}

func (r *request) redirectTo(path string) error {
	r.Gin.Redirect(http.StatusSeeOther, path)
	return nil
}

func (r *request) consumeFlash() string {
	message := r.getCookie(flashCookieName)
	if message != "" {
		r.setCookie(flashCookieName, "")
	}
	return message
}

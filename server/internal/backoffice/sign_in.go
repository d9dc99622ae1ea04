package backoffice

import (
	"net/http"
	"net/url"
	"regexp"

	"katouri/server/internal/apperror"
)

const (
	signInPath    = BasePath + "/sign-in"
	signOutPath   = BasePath + "/sign-out"
	maxEmailBytes = 254
)

// returnURLPattern keeps the parameter next from leading outside the back office.
var returnURLPattern = regexp.MustCompile(`^` + BasePath + `(/[\w-]+)*(\?\S*)?$`)

func requireAdministrator(handle handler) handler {
	return func(r *request) (err error) {
		r.Administrator, err = r.Accounts.AuthenticateAdministrator(r.Context, r.getCookie(sessionCookieName))
		if apperror.HasCode(err, apperror.Unauthorized) {
			return r.redirectTo(signInPath + "?next=" + url.QueryEscape(r.Gin.Request.URL.RequestURI()))
		}
		if err != nil {
			return err
		}
		if err := r.parseCommonParameters(); err != nil {
			return err
		}
		if err := r.requestSemaphore.Acquire(r.Context, 1); err != nil {
			return err
		}
		defer r.requestSemaphore.Release(1)
		return handle(r)
	}
}

func showSignIn(r *request) error {
	return renderSignIn(r, http.StatusOK, "")
}

func renderSignIn(r *request, status int, errorMessage string) error {
	return r.renderPageWithStatus(status, "sign-in", pageData{
		"Email": r.getValue("email"), "Next": r.getValue("next"), "Error": errorMessage,
	})
}

func submitSignIn(r *request) error {
	token, err := openSession(r)
	if refusal := findRefusal(err); refusal != nil {
		return renderSignIn(r, refusal.Code.HTTPStatus, describeErrorCode(refusal.Code))
	}
	if err != nil {
		return err
	}
	r.setCookie(sessionCookieName, token)
	if next := r.getValue("next"); returnURLPattern.MatchString(next) {
		return r.redirectTo(next)
	}
	return r.redirectTo(BasePath)
}

func openSession(r *request) (token string, err error) {
	if err := r.signInLimiter.Consume(r.Gin.ClientIP(), r.Clock.Now()); err != nil {
		return "", err
	}
	email := r.getValue("email")
	if len(email) > maxEmailBytes {
		return "", apperror.NewSizeError("email", maxEmailBytes)
	}
	return r.Accounts.SignInAdministrator(r.Context, email, r.getValue("password"))
}

func submitSignOut(r *request) error {
	if err := r.Accounts.SignOutAdministrator(r.Context, r.getCookie(sessionCookieName)); err != nil {
		return err
	}
	r.setCookie(sessionCookieName, "")
	return r.redirectWithFlash(signInPath, "Votre session est fermée.")
}

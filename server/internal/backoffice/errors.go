package backoffice

import (
	"cmp"
	"errors"
	"net/http"

	"katouri/server/internal/apperror"
)

const internalErrorMessage = "Le serveur a rencontré une erreur. Réessayez dans un instant."

// errorMessages describes the error codes that all sections share. A form adds its own.
var errorMessages = map[string]string{
	"account_suspended":   "Le compte du responsable est suspendu. Rétablissez-le d’abord.",
	"body_too_large":      "Le texte envoyé est trop long.",
	"forbidden":           "Cette demande ne vient pas du back-office. Rien n’a été modifié.",
	"invalid_credentials": "Adresse e-mail ou mot de passe incorrect.",
	"invalid_input":       "Une valeur est incorrecte. Rien n’a été modifié.",
	"invalid_transition":  "Cette action n’est plus possible\u00a0: le statut a changé entre-temps.",
	"not_found":           "Cet élément n’existe pas, ou plus.",
	"rate_limited":        "Trop de tentatives. Réessayez dans 15\u00a0minutes.",
}

// findRefusal returns the expected failure that err wraps, or nil.
func findRefusal(err error) *apperror.Error {
	refusal, _ := errors.AsType[*apperror.Error](err)
	return refusal
}

func describeErrorCode(code apperror.Code) string {
	return cmp.Or(errorMessages[code.Name], "Cette action a été refusée ("+code.Name+").")
}

// renderError attaches an unexpected error to the request's log line, and shows nothing of it.
func (r *request) renderError(err error) {
	status, message := http.StatusInternalServerError, internalErrorMessage
	if refusal := findRefusal(err); refusal != nil {
		status, message = refusal.Code.HTTPStatus, describeErrorCode(refusal.Code)
	} else {
		_ = r.Gin.Error(err)
	}
	_ = r.renderPageWithStatus(status, "error", pageData{"Message": message})
}

package accounts

import (
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"katouri/server/internal/apperror"
)

// maxPasswordBytes is all that bcrypt reads of a password.
const maxPasswordBytes = 72

func validatePassword(field, password string, violations apperror.Violations) {
	if len(password) > maxPasswordBytes {
		violations.AddLimit(field, apperror.TooLong, maxPasswordBytes)
	}
}

func (s *Service) hashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.PasswordHashCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// isPasswordCorrect takes as long for a nil hash as for a real one, so that the response time
// does not reveal whether an account exists.
func (s *Service) isPasswordCorrect(hash *string, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if hash == nil {
		_, _ = s.hashPassword(password)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(*hash), []byte(password)) == nil
}

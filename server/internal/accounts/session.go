package accounts

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
)

const (
	sessionLifetime = 30 * clock.Day
	// sessionRenewalInterval keeps the renewal to one write per session and day.
	sessionRenewalInterval = clock.Day
)

// Session is a stored sign-in. Its row, not its token, decides whether it is still valid.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// SignedSession is a new session with the token that names it.
type SignedSession struct {
	Session
	Token string
}

func (s *Service) openSession(ctx context.Context, userID uuid.UUID) (SignedSession, error) {
	now := s.Clock.Now()
	session := Session{ID: database.NewID(), UserID: userID, ExpiresAt: now.Add(sessionLifetime)}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Subject: userID.String(), IssuedAt: jwt.NewNumericDate(now)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.TokenSecret)
	if err != nil {
		return SignedSession{}, fmt.Errorf("sign token of user %s: %w", userID, err)
	}
	// The lock keeps a concurrent suspension or deletion from missing the new session.
	result, err := s.Pool.Exec(ctx, `
		INSERT INTO sessions (id, user_id, expires_at)
		SELECT $1, id, $3 FROM users WHERE id = $2 AND suspension_reason IS NULL AND deleted_at IS NULL FOR SHARE`,
		session.ID, userID, session.ExpiresAt)
	if err != nil {
		return SignedSession{}, fmt.Errorf("open session of user %s: %w", userID, err)
	}
	if result.RowsAffected() == 0 {
		return SignedSession{}, apperror.New(codeAccountSuspended, "user %s is suspended or deleted", userID)
	}
	return SignedSession{Session: session, Token: token}, nil
}

// Authenticate returns the session that token names, and renews it.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return Session{}, apperror.New(apperror.Unauthorized, "bearer token is missing or invalid")
	}
	now := s.Clock.Now()
	session, err := database.QueryOne[Session](ctx, s.Pool,
		`SELECT id, user_id, expires_at FROM sessions WHERE id = $1 AND expires_at > $2`, sessionID, now)
	if apperror.HasCode(err, apperror.NotFound) {
		return Session{}, apperror.New(apperror.Unauthorized, "session is expired or revoked")
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session %s: %w", sessionID, err)
	}
	if renewedExpiry := now.Add(sessionLifetime); renewedExpiry.Sub(session.ExpiresAt) >= sessionRenewalInterval {
		session.ExpiresAt = renewedExpiry
		if _, err := s.Pool.Exec(ctx, `UPDATE sessions SET expires_at = $2 WHERE id = $1`, sessionID, renewedExpiry); err != nil {
			return Session{}, fmt.Errorf("renew session %s: %w", sessionID, err)
		}
	}
	return session, nil
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.TokenSecret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

// SignOut revokes a session and closes its sockets.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, session.ID); err != nil {
		return fmt.Errorf("revoke session %s: %w", session.ID, err)
	}
	s.Publisher.DisconnectSession(session.UserID, session.ID)
	return nil
}

// DeleteExpiredSessions removes the sessions that can no longer authenticate.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE expires_at <= $1`, s.Clock.Now()); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}

package privacy

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/mail"
)

// DeleteAccount applies every erasure of TableRules, or returns a BlockedError. The caller confirms
// the user's identity first.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		subject, err := lockSubject(ctx, tx, userID)
		if err != nil {
			return err
		}
		blockers, err := s.listBlockers(ctx, tx, subject)
		if err != nil {
			return err
		}
		if len(blockers) > 0 {
			return BlockedError{blockers}
		}
		if err := s.eraseTables(ctx, tx, subject); err != nil {
			return fmt.Errorf("erase tables: %w", err)
		}
		tx.AfterCommit(func() { s.Publisher.DisconnectUser(userID) })
		return s.Mail.Enqueue(ctx, tx, buildConfirmation(subject))
	})
	if err != nil {
		return fmt.Errorf("delete account of user %s: %w", userID, err)
	}
	return nil
}

// lockSubject also locks the baskets on sale, so that a concurrent reservation either counts as a
// blocker or finds its basket withdrawn.
func lockSubject(ctx context.Context, tx *database.Tx, userID uuid.UUID) (subject, error) {
	for _, rows := range []string{
		`users WHERE id = $1`,
		`partners WHERE user_id = $1`,
		`baskets WHERE partner_id = (SELECT id FROM partners WHERE user_id = $1) AND status IN ('draft', 'published', 'soldOut')`,
	} {
		tx.QueueStatement(`SELECT FROM `+rows+` ORDER BY id FOR NO KEY UPDATE`, userID)
	}
	return readSubject(ctx, tx, userID)
}

func (s *Service) eraseTables(ctx context.Context, tx *database.Tx, subject subject) error {
	arguments := subject.buildArguments(s.Clock.Now())
	for _, rule := range subject.listRules() {
		for _, statement := range rule.Erasures {
			tx.QueueStatement(statement, arguments)
		}
	}
	return tx.SendQueuedStatements(ctx)
}

func buildConfirmation(subject subject) mail.Message {
	localizer := localization.New(subject.Language)
	return mail.Message{
		To:         subject.Email,
		Language:   subject.Language,
		Subject:    localizer.Translate("privacy.deleted.title", nil),
		Paragraphs: []string{localizer.Translate("privacy.deleted.message", nil)},
		Footnotes:  []string{localizer.Translate("privacy.kept", nil)},
	}
}

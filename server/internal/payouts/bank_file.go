package payouts

import (
	"context"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/audit"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
)

// The audit actions on a bank file as a whole.
const (
	AuditActionCreateBankFile   audit.Action = "bankFile.create"
	AuditActionDownloadBankFile audit.Action = "bankFile.download"
)

// BankFile describes a stored SEPA file. PayoutCount and TotalCents are those of its content.
type BankFile struct {
	ID           uuid.UUID
	PayoutCount  int
	TotalCents   int
	PendingCount int
	FailedCount  int
	CreatedAt    time.Time
}

const selectBankFiles = `
	SELECT id, payout_count, total_cents, created_at, counts.*
	FROM bank_files, LATERAL (
		SELECT count(*) FILTER (WHERE status = 'pending') AS pending_count,
			count(*) FILTER (WHERE status = 'failed') AS failed_count
		FROM payouts WHERE bank_file_id = bank_files.id AND status <> 'sent') AS counts `

// FormatName returns the file's name, such as "katouri-2027-01-20-9f3a.xml".
func (f BankFile) FormatName() string {
	return fmt.Sprintf("katouri-%s-%x.xml", f.CreatedAt.In(clock.Cayenne).Format(time.DateOnly), f.ID[len(f.ID)-2:])
}

// FormatMessageID omits the hyphens, because a SEPA identifier has at most 35 characters.
func (f BankFile) FormatMessageID() string {
	return hex.EncodeToString(f.ID[:])
}

// CountRetriedPayouts counts the payouts that left the file to enter a later one.
func CountRetriedPayouts(ctx context.Context, db database.Querier, file BankFile) (int, error) {
	var remainingCount int
	if err := db.QueryRow(ctx, `SELECT count(*) FROM payouts WHERE bank_file_id = $1`, file.ID).Scan(&remainingCount); err != nil {
		return 0, fmt.Errorf("count payouts of bank file %s: %w", file.ID, err)
	}
	return file.PayoutCount - remainingCount, nil
}

// GetBankFile returns a bank file without its content.
func GetBankFile(ctx context.Context, db database.Querier, bankFileID uuid.UUID) (BankFile, error) {
	file, err := database.QueryOne[BankFile](ctx, db, selectBankFiles+`WHERE id = $1`, bankFileID)
	if err != nil {
		return BankFile{}, fmt.Errorf("get bank file %s: %w", bankFileID, err)
	}
	return file, nil
}

// ListBankFiles returns the bank files, newest first.
func (s *Service) ListBankFiles(ctx context.Context, page database.PageRequest) (database.Page[BankFile], error) {
	files, err := database.QueryAll[BankFile](ctx, s.Pool,
		selectBankFiles+`WHERE (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`,
		page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[BankFile]{}, fmt.Errorf("list bank files: %w", err)
	}
	return database.NewPage(files, page, func(file BankFile) database.Cursor {
		return database.Cursor{Time: file.CreatedAt, ID: file.ID}
	}), nil
}

// DownloadBankFile returns the content as it was created. It refuses a file of which a payout was
// retried, because that payout could then be paid through two files.
func (s *Service) DownloadBankFile(ctx context.Context, administratorID, bankFileID uuid.UUID) (file BankFile, content []byte, err error) {
	err = database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		if file, err = GetBankFile(ctx, tx, bankFileID); err != nil {
			return err
		}
		retriedCount, err := CountRetriedPayouts(ctx, tx, file)
		if err != nil {
			return err
		}
		if retriedCount > 0 {
			return apperror.New(apperror.InvalidTransition, "%d of its payouts were retried", retriedCount)
		}
		if content, err = s.decryptContent(ctx, tx, bankFileID); err != nil {
			return err
		}
		return audit.Record(ctx, tx, s.buildBankFileAuditEntry(administratorID, AuditActionDownloadBankFile, file))
	})
	if err != nil {
		return BankFile{}, nil, fmt.Errorf("download bank file %s: %w", bankFileID, err)
	}
	return file, content, nil
}

func (s *Service) decryptContent(ctx context.Context, db database.Querier, bankFileID uuid.UUID) ([]byte, error) {
	var encryptedContent []byte
	if err := db.QueryRow(ctx, `SELECT encrypted_content FROM bank_files WHERE id = $1`, bankFileID).Scan(&encryptedContent); err != nil {
		return nil, err
	}
	return s.BankFileCipher.Open(nil, nil, encryptedContent, bankFileID[:])
}

func (s *Service) buildBankFileAuditEntry(administratorID uuid.UUID, action audit.Action, file BankFile) audit.Entry {
	return audit.Entry{
		AdministratorID: administratorID, Action: action, SubjectID: file.ID, SubjectName: file.FormatName(), CreatedAt: s.Clock.Now(),
	}
}

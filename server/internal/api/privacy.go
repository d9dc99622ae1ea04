package api

import (
	"context"

	"katouri/server/internal/accounts"
	"katouri/server/internal/privacy"
)

func (h *Handlers) ExportData(ctx context.Context, _ ExportDataRequestObject) (ExportDataResponseObject, error) {
	export, err := h.Privacy.ExportData(ctx, getSession(ctx).UserID)
	return ExportData200JSONResponse{ExportedAt: export.ExportedAt, PhotoUrls: export.PhotoURLs, Tables: export.Tables}, err
}

func (h *Handlers) ListDeletionBlockers(ctx context.Context, _ ListDeletionBlockersRequestObject) (ListDeletionBlockersResponseObject, error) {
	blockers, err := h.Privacy.ListDeletionBlockers(ctx, getSession(ctx).UserID)
	return ListDeletionBlockers200JSONResponse{Items: mapSlice(blockers, toDeletionBlocker)}, err
}

func (h *Handlers) DeleteAccount(ctx context.Context, request DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	userID := getSession(ctx).UserID
	if err := h.Accounts.ConfirmIdentity(ctx, userID, accounts.IdentityProof(request.Body.Proof)); err != nil {
		return nil, err
	}
	return DeleteAccount204Response{}, h.Privacy.DeleteAccount(ctx, userID)
}

func toDeletionBlocker(blocker privacy.Blocker) DeletionBlocker {
	return DeletionBlocker{Kind: DeletionBlockerKind(blocker.Kind), Count: blocker.Count}
}

package api

import (
	"context"
	"io"
	"mime/multipart"

	"katouri/server/internal/apperror"
)

func (h *Handlers) UploadPhoto(ctx context.Context, request UploadPhotoRequestObject) (UploadPhotoResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	photoID, err := h.Photos.StorePhoto(ctx, getSession(ctx).UserID, file)
	if err != nil {
		return nil, err
	}
	return UploadPhoto201JSONResponse(toPhoto(photoID)), nil
}

func findFilePart(body *multipart.Reader) (io.Reader, error) {
	for {
		part, err := body.NextPart()
		if err != nil {
			return nil, apperror.NewFieldError("file", apperror.Required)
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

package api

import (
	"context"

	"katouri/server/internal/legal"
)

func (h *Handlers) GetLegalDocument(_ context.Context, request GetLegalDocumentRequestObject) (GetLegalDocumentResponseObject, error) {
	document, err := legal.GetDocument(string(request.DocumentName), string(getValueOrZero(request.Params.Language)), h.Operator)
	return GetLegalDocument200JSONResponse{
		Title:    document.Title,
		Version:  document.Version,
		Sections: mapSlice(document.Sections, func(section legal.Section) LegalSection { return LegalSection(section) }),
	}, err
}

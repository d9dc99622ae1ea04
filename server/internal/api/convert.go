package api

import (
	"cmp"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/money"
	"katouri/server/internal/municipalities"
	"katouri/server/internal/photos"
)

const defaultPageSize = 20

// mapSlice never returns nil, so an empty list is encoded as [].
func mapSlice[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	targets := make([]Target, len(sources))
	for index, source := range sources {
		targets[index] = convert(source)
	}
	return targets
}

func convertStrings[Target, Source ~string](sources []Source) []Target {
	return mapSlice(sources, func(source Source) Target { return Target(source) })
}

func getValueOrZero[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}

func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

func parsePageRequest(limit *Limit, cursor *Cursor) (database.PageRequest, error) {
	return database.NewPageRequest(cmp.Or(getValueOrZero(limit), defaultPageSize), getValueOrZero(cursor))
}

func toPhoto(photoID uuid.UUID) Photo {
	return Photo{
		ID:      photoID,
		URL:     photos.BuildURL(photoID, photos.SizeFull),
		CardURL: photos.BuildURL(photoID, photos.SizeCard),
	}
}

func toLocation(location municipalities.Location) Location {
	return Location{
		Address:          location.Address,
		MunicipalityCode: location.MunicipalityCode,
		Latitude:         location.Latitude,
		Longitude:        location.Longitude,
	}
}

func toQuote(quote money.Quote) Quote {
	return Quote{
		SubtotalCents:    quote.SubtotalCents,
		HandoverFeeCents: quote.HandoverFeeCents,
		ServiceFeeCents:  quote.ServiceFeeCents,
		TotalCents:       quote.TotalCents,
	}
}

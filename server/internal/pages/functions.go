package pages

import (
	"fmt"
	"html/template"
	"slices"
	"strings"

	"github.com/google/uuid"

	"katouri/server/internal/localization"
	"katouri/server/internal/municipalities"
	"katouri/server/internal/photos"
)

// createFunctions returns the functions that every template can call.
func createFunctions(localizer localization.Localizer, fragments *fragmentCache) template.FuncMap {
	return template.FuncMap{
		"getLanguage": func() string { return localizer.Language },
		// {{translate "website.remaining" "Count" 2}}
		"translate": func(messageID string, namesAndValues ...any) string {
			data := localization.Data{}
			for pair := range slices.Chunk(namesAndValues, 2) {
				data[fmt.Sprint(pair[0])] = pair[1]
			}
			return localizer.Translate(messageID, data)
		},
		"renderCached":      fragments.renderCached,
		"formatPrice":       localizer.FormatPrice,
		"formatQuantity":    localizer.FormatQuantity,
		"formatDate":        localizer.FormatDate,
		"formatDateTime":    localizer.FormatDateTime,
		"formatWindow":      localizer.FormatWindow,
		"buildAssetURL":     buildAssetURL,
		"buildPhotoURL":     func(photoID uuid.UUID) string { return photos.BuildURL(photoID, photos.SizeFull) },
		"buildCardPhotoURL": func(photoID uuid.UUID) string { return photos.BuildURL(photoID, photos.SizeCard) },
		// A line can break between a dash and a no-break space, so a word joiner goes between them.
		"preventWrapAtDash": strings.NewReplacer(" – ", "\u00a0–\u2060\u00a0").Replace,
		"getMunicipalityName": func(code string) string {
			municipality, _ := municipalities.Find(code)
			return municipality.Name
		},
	}
}

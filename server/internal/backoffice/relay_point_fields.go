package backoffice

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/catalog"
	"katouri/server/internal/municipalities"
)

// coordinatesPattern matches a pair as a map copies it, "4.9362, -52.3339", or with decimal commas.
var coordinatesPattern = regexp.MustCompile(`^(-?\d{1,3}[.,]\d+)[\s,;]+(-?\d{1,3}[.,]\d+)$`)

func listRelayPointFields(relayPoint *catalog.RelayPoint) []*field {
	hours := newTextField("hours", "Horaires d’ouverture", &relayPoint.Hours, 200)
	hours.Hint = "Par exemple\u00a0: Du mardi au samedi, de 6\u00a0h à 14\u00a0h."
	fee := newAmountField("feeCents", "Frais par commande", &relayPoint.FeeCents)
	fee.Hint = "En euros, payés par le client. Saisissez 0 si c’est gratuit."
	coordinates := newCoordinatesField(&relayPoint.Location)
	if relayPoint.ID != uuid.Nil {
		fee.Value = french.FormatPrice(relayPoint.FeeCents)
		coordinates.Value = fmt.Sprintf("%.6f, %.6f", relayPoint.Latitude, relayPoint.Longitude)
	}
	return []*field{
		newTextField("name", "Nom", &relayPoint.Name, 80),
		newTextField("address", "Adresse", &relayPoint.Address, 200),
		newSelectField("municipalityCode", "Commune", &relayPoint.MunicipalityCode, listMunicipalityOptions()),
		coordinates,
		hours,
		fee,
	}
}

func listMunicipalityOptions() (options []option) {
	for _, municipality := range municipalities.All {
		options = append(options, option{municipality.Code, municipality.Name})
	}
	return options
}

func newCoordinatesField(target *municipalities.Location) *field {
	const name = "coordinates"
	return &field{Name: name, Label: "Coordonnées GPS", Control: "text",
		Hint:           "Latitude puis longitude, copiées depuis une carte\u00a0: 4.9362, -52.3339",
		invalidMessage: "Saisissez les coordonnées d’un lieu en Guyane.",
		storeValue: func(text string, violations apperror.Violations) {
			match := coordinatesPattern.FindStringSubmatch(text)
			if match == nil {
				violations.Add(name, apperror.Invalid)
				return
			}
			target.Latitude, target.Longitude = parseDegrees(match[1]), parseDegrees(match[2])
		}}
}

func parseDegrees(text string) float64 {
	degrees, _ := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64) // coordinatesPattern has checked the syntax.
	return degrees
}

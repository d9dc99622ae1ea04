// Package municipalities lists the 22 municipalities of French Guiana. The app bundles the same
// JSON file. Codes and names are INSEE's, published by Etalab under the Licence Ouverte.
package municipalities

import (
	_ "embed"
	"encoding/json"
	"slices"
)

// Municipality is identified by its INSEE code. The coordinates are the town hall's.
type Municipality struct {
	Code      string
	Name      string
	Latitude  float64
	Longitude float64
}

// Location is a street address with its coordinates.
type Location struct {
	Address          string
	MunicipalityCode string
	Latitude         float64
	Longitude        float64
}

//go:embed municipalities.json
var encodedList []byte

// All holds every municipality.
var All = mustDecodeList()

// Find returns the municipality with this INSEE code.
func Find(code string) (Municipality, bool) {
	index := slices.IndexFunc(All, func(municipality Municipality) bool { return municipality.Code == code })
	if index < 0 {
		return Municipality{}, false
	}
	return All[index], true
}

func mustDecodeList() []Municipality {
	var list []Municipality
	if err := json.Unmarshal(encodedList, &list); err != nil {
		panic("decode municipalities.json: " + err.Error())
	}
	return list
}

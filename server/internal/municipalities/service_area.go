package municipalities

// IsInServiceArea reports whether the coordinates lie in the bounding box of French Guiana.
func (l Location) IsInServiceArea() bool {
	return l.Latitude >= 2 && l.Latitude <= 6 && l.Longitude >= -54.7 && l.Longitude <= -51.5
}

// Package artwork embeds the drawings that stand in for partners' photos.
package artwork

import "embed"

// Files holds the drawings.
//
//go:embed *.jpg
var Files embed.FS

// Package digitcode creates and reads the six-digit codes that people type.
package digitcode

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
)

// Generate returns a uniformly random code, leading zeros included.
func Generate() string {
	number, _ := rand.Int(rand.Reader, big.NewInt(1_000_000)) // rand.Reader never fails.
	return fmt.Sprintf("%06d", number)
}

// Normalize removes the spaces with which a code is displayed and pasted.
func Normalize(text string) string {
	return strings.Join(strings.Fields(text), "")
}

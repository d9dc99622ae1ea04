package pages

import (
	"crypto/sha256"
	"embed"
	"fmt"
	"io/fs"
	"net/http"
	"path"

	"github.com/gin-gonic/gin"
)

//go:embed assets
var assetFiles embed.FS

var (
	assetPaths, _ = fs.Glob(assetFiles, "assets/*") // Fails only for a malformed pattern.
	// The prefix changes with any asset, so browsers may cache each URL for good.
	assetURLPrefix = fmt.Sprintf("/assets/%.6x/", hashAssets())
)

func hashAssets() []byte {
	hash := sha256.New()
	for _, assetPath := range assetPaths {
		content, _ := assetFiles.ReadFile(assetPath) // An embedded file is always readable.
		hash.Write(content)
	}
	return hash.Sum(nil)
}

func buildAssetURL(fileName string) string {
	return assetURLPrefix + fileName
}

// RegisterAssetRoutes serves the stylesheets, fonts and images of assets/.
func RegisterAssetRoutes(router gin.IRouter) {
	group := router.Group(assetURLPrefix, func(c *gin.Context) {
		c.Header("Cache-Control", "public, max-age=31536000, immutable")
	})
	for _, assetPath := range assetPaths {
		group.StaticFileFS(path.Base(assetPath), assetPath, http.FS(assetFiles))
	}
}

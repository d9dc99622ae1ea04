package website

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
)

// serveAppleAssociation lists the same paths as the Android intent filter in app.config.ts.
func (h *Handlers) serveAppleAssociation(c *gin.Context) {
	app := h.Config.MobileApp
	if app.AppleTeamID == "" {
		h.ShowNotFound(c)
		return
	}
	c.JSON(http.StatusOK, gin.H{"applinks": gin.H{"details": []gin.H{{
		"appIDs":     []string{app.AppleTeamID + "." + app.BundleID},
		"components": []gin.H{{"/": "/baskets/*"}, {"/": "/partners/*"}},
	}}}})
}

func (h *Handlers) serveAndroidAssociation(c *gin.Context) {
	app := h.Config.MobileApp
	if len(app.AndroidFingerprints) == 0 {
		h.ShowNotFound(c)
		return
	}
	var fingerprints []string
	for _, fingerprint := range app.AndroidFingerprints {
		// Android accepts upper case only.
		fingerprints = append(fingerprints, strings.ToUpper(strings.TrimSpace(fingerprint)))
	}
	c.JSON(http.StatusOK, []gin.H{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target":   gin.H{"namespace": "android_app", "package_name": app.BundleID, "sha256_cert_fingerprints": fingerprints},
	}})
}

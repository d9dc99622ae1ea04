package website

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"katouri/server/internal/catalog"
	"katouri/server/internal/partners"
)

type partnerPage struct {
	partners.Profile
	catalog.FarmCatalog
	Baskets           []catalog.Basket
	Closure           *catalog.TimeWindow
	IsFromEndedBasket bool
}

// parsePathID returns the nil UUID, which no row has, for a malformed ID.
func parsePathID(c *gin.Context) uuid.UUID {
	id, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return uuid.Nil
	}
	return id
}

func (h *Handlers) showBasket(c *gin.Context) {
	basket, err := h.Catalog.GetBasket(c.Request.Context(), parsePathID(c))
	if err != nil {
		h.renderError(c, err)
		return
	}
	if status := basket.GetStatusAt(h.Clock.Now()); status == catalog.BasketExpired || status == catalog.BasketWithdrawn {
		c.Redirect(http.StatusFound, "/partners/"+basket.PartnerID.String()+"?basket=ended")
		return
	}
	h.renderPage(c, http.StatusOK, "basket", basket)
}

func (h *Handlers) showPartner(c *gin.Context) {
	page, err := h.loadPartnerPage(c.Request.Context(), parsePathID(c))
	if err != nil {
		h.renderError(c, err)
		return
	}
	page.IsFromEndedBasket = c.Query("basket") == "ended"
	h.renderPage(c, http.StatusOK, "partner", page)
}

func (h *Handlers) loadPartnerPage(ctx context.Context, partnerID uuid.UUID) (partnerPage, error) {
	profile, err := partners.GetProfile(ctx, h.Pool, partnerID)
	if err != nil {
		return partnerPage{}, err
	}
	closure, err := h.Catalog.FindAnnouncedClosure(ctx, partnerID)
	if err != nil {
		return partnerPage{}, err
	}
	if profile.Type == partners.TypeFarm {
		farmCatalog, err := h.Catalog.GetFarmCatalog(ctx, partnerID)
		return partnerPage{Profile: profile, Closure: closure, FarmCatalog: farmCatalog}, err
	}
	offers, err := h.Catalog.ListPartnerOffers(ctx, partnerID)
	return partnerPage{Profile: profile, Closure: closure, Baskets: offers[partnerID].Baskets}, err
}

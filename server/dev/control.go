package main

import (
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"katouri/server/dev/devapp"
	"katouri/server/internal/partners"
)

var partnerArtwork = map[partners.Type]string{partners.TypeShop: "shop-bakery", partners.TypeFarm: "farm-vegetables"}

// registerControlRoutes adds the endpoints through which end-to-end tests drive the server.
func registerControlRoutes(app *devapp.App) {
	routes := app.Router.Group("/dev", requireLoopback)
	addRoute := func(method, path string, handle func(*gin.Context, *devapp.App) (any, error)) {
		routes.Handle(method, path, func(c *gin.Context) {
			response, err := handle(c, app)
			if err != nil {
				_ = c.Error(err) // Puts it in the log, which the fault test reads.
				c.String(http.StatusBadRequest, err.Error())
				return
			}
			c.JSON(http.StatusOK, response)
		})
	}
	addRoute(http.MethodPut, "/clock", setClock)
	addRoute(http.MethodDelete, "/clock", resetClock)
	addRoute(http.MethodPost, "/jobs/:name", runJob)
	addRoute(http.MethodGet, "/mail/:recipient", listMail)
	addRoute(http.MethodGet, "/push/:recipient", listPushes)
	addRoute(http.MethodGet, "/sms/:recipient", listSMS)
	addRoute(http.MethodPost, "/administrators", createAdministrator)
	addRoute(http.MethodPost, "/partners", createPartner)
	addRoute(http.MethodPost, "/relay-points", createRelayPoint)
}

// requireLoopback keeps the control endpoints from the local network, where phones reach the API.
func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatus(http.StatusForbidden)
	}
}

func setClock(c *gin.Context, app *devapp.App) (any, error) {
	var body struct {
		Now time.Time `binding:"required"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		return nil, err
	}
	app.Clock.Set(body.Now)
	return gin.H{"now": app.Clock.Now()}, nil
}

func resetClock(_ *gin.Context, app *devapp.App) (any, error) {
	app.Clock.Reset()
	return gin.H{"now": app.Clock.Now()}, nil
}

func runJob(c *gin.Context, app *devapp.App) (any, error) {
	return gin.H{}, app.RunJob(c.Request.Context(), c.Param("name"))
}

// createPartner reads a devapp.PartnerFixture, of which only userId is required.
func createPartner(c *gin.Context, app *devapp.App) (_ any, err error) {
	ctx := c.Request.Context()
	fixture := devapp.NewPartnerFixture()
	if err := c.ShouldBindJSON(&fixture); err != nil {
		return nil, err
	}
	if fixture.PhotoID, err = app.StoreArtwork(ctx, fixture.UserID, partnerArtwork[fixture.Type]); err != nil {
		return nil, err
	}
	partner, err := app.CreateApprovedPartner(ctx, fixture)
	return gin.H{"id": partner.ID, "photoId": fixture.PhotoID}, err
}

// createRelayPoint reads a devapp.RelayPointFixture, of which no field is required.
func createRelayPoint(c *gin.Context, app *devapp.App) (any, error) {
	fixture := devapp.NewRelayPointFixture()
	if err := c.ShouldBindJSON(&fixture); err != nil {
		return nil, err
	}
	relayPointID, err := app.InsertRelayPoint(c.Request.Context(), fixture)
	return gin.H{"id": relayPointID}, err
}

func createAdministrator(c *gin.Context, app *devapp.App) (any, error) {
	var body struct{ Email, Password string }
	if err := c.ShouldBindJSON(&body); err != nil {
		return nil, err
	}
	return app.Accounts.CreateAdministrator(c.Request.Context(), body.Email, body.Password)
}

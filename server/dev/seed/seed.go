// Package seed fills the dev database with a fictional marketplace. It calls the application's own
// operations, so the sample data obeys every rule.
package seed

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/dev/devapp"
	"katouri/server/internal/accounts"
	"katouri/server/internal/clock"
)

// historyDayCount is how long ago the fictional marketplace opened.
const historyDayCount = 28

type step func(ctx context.Context, app *devapp.App) error

// initialSteps run once, on an empty database. They may move the clock.
var initialSteps = []step{
	createAdministrator,
	createCustomers,
	createShops,
	createFarms,
	createApplications,
	createSurplusHistory,
	createFarmOrders,
	createDisputes,
	createReviews,
	createNoShows,
	createOverdueFarmOrder,
	createPayouts,
	createDeactivatedRelayPoint,
	createReports,
	createShopConversation,
	createRepublishableBasket,
	createFavourites,
	createRecurringBasket,
	createClosure,
}

// startupSteps run on every start, at the current time, so that the app has content at any hour.
var startupSteps = []step{
	seedLiveBaskets,
	skipPastNotifications,
}

// PopulateDatabase adds the sample data that the database lacks.
func PopulateDatabase(ctx context.Context, app *devapp.App) error {
	// The marker is the administrator, because a developer can delete any sample user.
	var isSeeded bool
	if err := app.Pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM administrators WHERE email = $1)`, administratorEmail).Scan(&isSeeded); err != nil {
		return err
	}
	if !isSeeded {
		for _, step := range initialSteps {
			app.Clock.Advance(-(historyDayCount + 1) * clock.Day)
			if err := step(ctx, app); err != nil {
				return err
			}
			app.Clock.Reset()
		}
	}
	for _, step := range startupSteps {
		if err := step(ctx, app); err != nil {
			return err
		}
	}
	return nil
}

type account struct {
	email            string
	displayName      string
	municipalityCode string
}

var customers = []account{
	{"customer@example.test", "Maëlys", cayenne},
	{"jean-marc@example.test", "Jean-Marc", cayenne},
	{"aline@example.test", "Aline", remireMontjoly},
	{"thiago@example.test", "Thiago", matoury},
	{"noemie@example.test", "Noémie", kourou},
	{"wesley@example.test", "Wesley", saintLaurent},
}

const (
	cayenne        = "97302"
	kourou         = "97304"
	matoury        = "97307"
	remireMontjoly = "97309"
	saintLaurent   = "97311"
)

func createCustomers(ctx context.Context, app *devapp.App) error {
	for _, customer := range customers {
		if _, err := createAccount(ctx, app, customer); err != nil {
			return err
		}
	}
	return nil
}

func createAccount(ctx context.Context, app *devapp.App, account account) (userID uuid.UUID, err error) {
	session, err := app.Accounts.SignUp(ctx, accounts.SignUpInput{
		Email:            account.email,
		Password:         devapp.Password,
		DisplayName:      account.displayName,
		MunicipalityCode: account.municipalityCode,
	})
	return session.UserID, err
}

func findUserID(ctx context.Context, app *devapp.App, email string) (userID uuid.UUID, err error) {
	err = app.Pool.QueryRow(ctx, `SELECT id FROM users WHERE email = $1`, email).Scan(&userID)
	return userID, err
}

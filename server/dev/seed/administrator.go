package seed

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/dev/devapp"
)

const administratorEmail = "admin@example.test"

func createAdministrator(ctx context.Context, app *devapp.App) error {
	_, err := app.Accounts.CreateAdministrator(ctx, administratorEmail, devapp.Password)
	return err
}

func findAdministratorID(ctx context.Context, app *devapp.App) (administratorID uuid.UUID, err error) {
	err = app.Pool.QueryRow(ctx, `SELECT id FROM administrators WHERE email = $1`, administratorEmail).Scan(&administratorID)
	return administratorID, err
}

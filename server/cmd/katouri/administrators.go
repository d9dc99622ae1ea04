package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"katouri/server/internal/application"
)

func createAdministrator(ctx context.Context, app *application.Application) error {
	email, err := getEmailArgument()
	if err != nil {
		return err
	}
	password, err := readPassword()
	if err != nil {
		return fmt.Errorf("read password: %w", err)
	}
	if err := migrateDatabase(ctx, app); err != nil {
		return err
	}
	administrator, err := app.Accounts.CreateAdministrator(ctx, email, password)
	if err != nil {
		return err
	}
	fmt.Printf("Created administrator %s\n", administrator.Email)
	return nil
}

func removeAdministrator(ctx context.Context, app *application.Application) error {
	email, err := getEmailArgument()
	if err != nil {
		return err
	}
	return app.Accounts.RemoveAdministrator(ctx, email)
}

func getEmailArgument() (string, error) {
	if arguments := os.Args[2:]; len(arguments) != 1 {
		return "", fmt.Errorf("%s takes one argument, the email address; got %d", os.Args[1], len(arguments))
	}
	return os.Args[2], nil
}

func readPassword() (string, error) {
	password, err := readSecret("Password: ")
	if err != nil || !isInteractive() {
		return password, err
	}
	repetition, err := readSecret("Repeat the password: ")
	if err == nil && repetition != password {
		return "", errors.New("the two passwords differ")
	}
	return password, err
}

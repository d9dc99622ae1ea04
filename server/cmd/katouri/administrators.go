package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"golang.org/x/term"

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

// readPassword uses standard input, because arguments show in the process list and the shell's history.
func readPassword() (string, error) {
	if !term.IsTerminal(int(os.Stdin.Fd())) {
		input, err := io.ReadAll(os.Stdin)
		return strings.TrimRight(string(input), "\r\n"), err
	}
	password, err := promptForSecret("Password: ")
	if err != nil {
		return "", err
	}
	repetition, err := promptForSecret("Repeat the password: ")
	if err == nil && repetition != password {
		return "", errors.New("the two passwords differ")
	}
	return password, err
}

func promptForSecret(prompt string) (string, error) {
	fmt.Fprint(os.Stderr, prompt)
	secret, err := term.ReadPassword(int(os.Stdin.Fd()))
	fmt.Fprintln(os.Stderr)
	return string(secret), err
}

package main

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	"os"
	"regexp"

	"github.com/goccy/go-yaml"
	"github.com/jackc/pgx/v5"
)

//go:embed invariants.yaml
var invariantsDocument []byte

// defectPattern matches the log lines that no injected fault explains: a panic, a data exception, a
// violated constraint or a deadlock.
var defectPattern = regexp.MustCompile(`.*(panic|SQLSTATE (22|23|40)).*`)

type check struct {
	Name  string
	Query string
}

func checkOutcome(ctx context.Context, connection *pgx.Conn, entries []entry) error {
	var checks struct{ Coverage, Invariants []check }
	if err := yaml.Unmarshal(invariantsDocument, &checks); err != nil {
		return err
	}
	if err := storeJournal(ctx, connection, entries); err != nil {
		return fmt.Errorf("store the journal: %w", err)
	}
	var failures error
	for _, check := range checks.Coverage {
		failures = errors.Join(failures, requireRows(ctx, connection, check))
	}
	for _, check := range checks.Invariants {
		failures = errors.Join(failures, requireNoRows(ctx, connection, check))
	}
	return errors.Join(failures, checkLog())
}

func storeJournal(ctx context.Context, connection *pgx.Conn, entries []entry) error {
	_, err := connection.Exec(ctx, `
		CREATE TABLE journal AS
		SELECT * FROM ROWS FROM (jsonb_to_recordset($1) AS (kind text, id uuid, sequence integer)) WITH ORDINALITY`, entries)
	return err
}

func (c check) queryRows(ctx context.Context, connection *pgx.Conn) (rowCount int, sampleRow string, err error) {
	query := `SELECT count(*), coalesce(min(to_jsonb(result)::text), '') FROM (` + c.Query + `) AS result`
	if err := connection.QueryRow(ctx, query).Scan(&rowCount, &sampleRow); err != nil {
		return 0, "", fmt.Errorf("query %q: %w", c.Name, err)
	}
	return rowCount, sampleRow, nil
}

func requireRows(ctx context.Context, connection *pgx.Conn, check check) error {
	rowCount, _, err := check.queryRows(ctx, connection)
	if err != nil {
		return err
	}
	if rowCount == 0 {
		return fmt.Errorf("the run produced no %s", check.Name)
	}
	fmt.Printf("%6d %s\n", rowCount, check.Name)
	return nil
}

func requireNoRows(ctx context.Context, connection *pgx.Conn, check check) error {
	rowCount, sampleRow, err := check.queryRows(ctx, connection)
	if err != nil {
		return err
	}
	if rowCount > 0 {
		return fmt.Errorf("%d rows violate %q, such as %s", rowCount, check.Name, sampleRow)
	}
	fmt.Printf("%6s %s\n", "ok", check.Name)
	return nil
}

func checkLog() error {
	content, err := os.ReadFile(logPath)
	if line := defectPattern.Find(content); line != nil {
		return fmt.Errorf("%s shows a defect: %s", logPath, line)
	}
	return err
}

// Package devdb creates and drops the databases of the dev server and the tests.
package devdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

// GetDatabaseURL returns DATABASE_URL, or its default for development.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://postgres:postgres@localhost:5432/katouri_dev")
}

// Cluster is a maintenance connection to the PostgreSQL server of DATABASE_URL.
type Cluster struct {
	*pgx.Conn
	databaseURL url.URL
}

// ConnectCluster opens the maintenance connection.
func ConnectCluster(ctx context.Context) (*Cluster, error) {
	databaseURL, err := url.Parse(GetDatabaseURL())
	if err != nil {
		return nil, errors.New("DATABASE_URL does not have the form postgres://user:password@host:port/database")
	}
	cluster := &Cluster{databaseURL: *databaseURL}
	if cluster.Conn, err = pgx.Connect(ctx, cluster.BuildURL("postgres")); err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return nil, fmt.Errorf("cannot reach PostgreSQL at DATABASE_URL %s: %s", databaseURL.Redacted(), cause)
	}
	return cluster, nil
}

// GetDatabaseName returns the name of the database in DATABASE_URL.
func (c *Cluster) GetDatabaseName() string {
	return strings.TrimPrefix(c.databaseURL.Path, "/")
}

// BuildURL returns the URL of another database on the same server, with more "name=value" options.
func (c *Cluster) BuildURL(databaseName string, options ...string) string {
	databaseURL := c.databaseURL
	databaseURL.Path = "/" + databaseName
	databaseURL.RawQuery = strings.Trim(strings.Join(options, "&")+"&"+databaseURL.RawQuery, "&")
	return databaseURL.String()
}

// HasDatabase reports whether a database exists.
func (c *Cluster) HasDatabase(ctx context.Context, name string) (exists bool, err error) {
	err = c.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name).Scan(&exists)
	return exists, err
}

// EnsureDatabase creates a database as a copy of templateName, unless it exists.
func (c *Cluster) EnsureDatabase(ctx context.Context, name, templateName string) error {
	if exists, err := c.HasDatabase(ctx, name); err != nil || exists {
		return err
	}
	_, err := c.Exec(ctx, `CREATE DATABASE `+quoteName(name)+` ENCODING 'UTF8' TEMPLATE `+quoteName(templateName))
	if err != nil {
		return fmt.Errorf("create database %s, for which the role in DATABASE_URL needs CREATEDB: %w", name, err)
	}
	return nil
}

// DropDatabase removes a database, if it exists, and closes its connections.
func (c *Cluster) DropDatabase(ctx context.Context, name string) error {
	if _, err := c.Exec(ctx, `DROP DATABASE IF EXISTS `+quoteName(name)+` WITH (FORCE)`); err != nil {
		return fmt.Errorf("drop database %s: %w", name, err)
	}
	return nil
}

func quoteName(name string) string {
	return pgx.Identifier{name}.Sanitize()
}

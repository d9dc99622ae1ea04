package devdb

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"

	"katouri/server/internal/database"
	"katouri/server/migrations"
)

// EnsureTemplate returns the name of a migrated database to copy. There is one per version of the
// migrations, and a lock lets only one of several test processes build it.
func EnsureTemplate(ctx context.Context) (string, error) {
	name, err := buildTemplateName()
	if err != nil {
		return "", err
	}
	cluster, err := ConnectCluster(ctx)
	if err != nil {
		return "", err
	}
	defer cluster.Close(ctx)
	if _, err := cluster.Exec(ctx, `SELECT pg_advisory_lock(hashtext($1))`, name); err != nil {
		return "", err
	}
	if exists, err := cluster.HasDatabase(ctx, name); err != nil || exists {
		return name, err
	}

	// The final name appears last, so that an interrupted run leaves no half-migrated template.
	partialName := name + "_partial"
	if err := cluster.EnsureDatabase(ctx, partialName, "template0"); err != nil {
		return "", err
	}
	if err := database.Migrate(ctx, cluster.BuildURL(partialName)); err != nil {
		return "", err
	}
	_, err = cluster.Exec(ctx, `ALTER DATABASE `+quoteName(partialName)+` RENAME TO `+quoteName(name))
	return name, err
}

func buildTemplateName() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("katouri_template_%x", hash.Sum(nil)[:8]), nil
}

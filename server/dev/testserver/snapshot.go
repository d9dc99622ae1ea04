package testserver

import (
	"encoding/json"

	"github.com/stretchr/testify/require"
)

// Tables holds the rows of every table that has any, by table name and in a stable order.
type Tables map[string][]json.RawMessage

// Snapshot is the content of a server's database at one time.
type Snapshot struct {
	Tables Tables

	server      *Server
	fingerprint string
	// Each statement covers all tables, so that the foreign keys impose no order.
	fingerprintStatement, selectStatement, deleteStatement, insertStatement string
}

// TakeSnapshot reads all rows.
func (s *Server) TakeSnapshot() *Snapshot {
	snapshot := &Snapshot{server: s}
	// Every write changes the row count or a row's xmin, and these are far cheaper to read than the rows.
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), `
		SELECT
			'SELECT (count(*), sum(xmin::text::bigint))::text FROM (' ||
				string_agg(format('SELECT xmin FROM %I', name), ' UNION ALL ') || ') AS versions',
			'SELECT jsonb_object_agg(name, rows) FROM (' || string_agg(format(
				'SELECT %1$L AS name, jsonb_agg(content ORDER BY content) AS rows FROM %1$I AS source, to_jsonb(source) AS content',
				name), ' UNION ALL ') || ') AS tables WHERE rows IS NOT NULL',
			'WITH ' || string_agg(format('%1$I AS (DELETE FROM %1$I)', name), ', ') || ' SELECT',
			'WITH ' || string_agg(format(
				'%1$I AS (INSERT INTO %1$I (%2$s) OVERRIDING SYSTEM VALUE
					SELECT %2$s FROM jsonb_populate_recordset(NULL::%1$I, $1::jsonb -> %1$L))', name, columns), ', ') || ' SELECT'
		FROM (
			SELECT tablename AS name, string_agg(quote_ident(attname), ', ') AS columns
			FROM pg_tables JOIN pg_attribute ON attrelid = to_regclass(tablename)
			WHERE schemaname = 'public' AND tablename <> 'goose_db_version'
				AND attnum > 0 AND attgenerated = '' AND NOT attisdropped
			GROUP BY tablename) AS tables`).
		Scan(&snapshot.fingerprintStatement, &snapshot.selectStatement, &snapshot.deleteStatement, &snapshot.insertStatement))
	snapshot.queryValue(snapshot.selectStatement, &snapshot.Tables)
	snapshot.queryValue(snapshot.fingerprintStatement, &snapshot.fingerprint)
	return snapshot
}

// RestoreDatabase undoes every change since the snapshot, and returns the content that it replaced.
func (s *Snapshot) RestoreDatabase() (replaced Tables) {
	var fingerprint string
	if s.queryValue(s.fingerprintStatement, &fingerprint); fingerprint == s.fingerprint {
		return s.Tables
	}
	s.queryValue(s.selectStatement, &replaced)
	s.runStatement(s.deleteStatement)
	s.runStatement(s.insertStatement, s.Tables)
	s.queryValue(s.fingerprintStatement, &s.fingerprint)
	return replaced
}

func (s *Snapshot) queryValue(statement string, target any) {
	require.NoError(s.server.t, s.server.Pool.QueryRow(s.server.t.Context(), statement).Scan(target))
}

func (s *Snapshot) runStatement(statement string, arguments ...any) {
	_, err := s.server.Pool.Exec(s.server.t.Context(), statement, arguments...)
	require.NoError(s.server.t, err)
}

package database

import "github.com/jackc/pgx/v5"

// targetRecorder is a row that keeps the pointers that it is scanned into.
type targetRecorder struct {
	pgx.CollectableRow
	targets []any
}

func (r *targetRecorder) Scan(targets ...any) error {
	r.targets = targets
	return r.CollectableRow.Scan(targets...)
}

// newStructScanner returns a pgx.RowToStructByName for one result. It matches the columns to the
// fields for the first row only, and scans the following rows through the same pointers.
func newStructScanner[Row any]() pgx.RowToFunc[Row] {
	var recorder targetRecorder
	var buffer *Row
	return func(row pgx.CollectableRow) (zero Row, err error) {
		if buffer == nil {
			recorder.CollectableRow = row
			buffer, err = pgx.RowToAddrOfStructByName[Row](&recorder)
		} else {
			*buffer = zero // A row must share no slice or map with the one before.
			err = row.Scan(recorder.targets...)
		}
		if err != nil {
			return zero, err
		}
		return *buffer, nil
	}
}

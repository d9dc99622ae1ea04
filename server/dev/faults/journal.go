package main

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"slices"
	"sync"

	"katouri/server/dev/serverprocess"
)

const maxPickupsPerStep = 8

type entryKind string

const (
	kindPayment             entryKind = "payment"
	kindTimeoutBeforeCharge entryKind = "timeoutBeforeCharge"
	kindTimeoutAfterCharge  entryKind = "timeoutAfterCharge"
	kindPickup              entryKind = "pickup"
	kindFarmHandover        entryKind = "farmHandover"
	kindMessage             entryKind = "message"
)

// entry is one answer of a server. ID is an order's ID, or a message's client ID.
type entry struct {
	Kind     entryKind `json:"kind"`
	ID       string    `json:"id"`
	Sequence int64     `json:"sequence"`
}

// journal records what the clients were told, to compare it with the database afterwards.
type journal struct {
	mutex   sync.Mutex
	entries []entry
	// lastErr explains a load that makes no progress. Failed requests are otherwise expected.
	lastErr error
}

func (j *journal) addEntry(added entry) {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	j.entries = append(j.entries, added)
}

func (j *journal) recordError(err error) {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	if err != nil {
		j.lastErr = err
	}
}

func (j *journal) listEntries() []entry {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	return slices.Clone(j.entries)
}

// waitForPickups waits for a random number of new pickups, so that faults hit varying states.
func (j *journal) waitForPickups(ctx context.Context) error {
	return j.waitForEntries(ctx, kindPickup, len(j.listEntries()), 1+rand.N(maxPickupsPerStep))
}

func (j *journal) waitForKinds(ctx context.Context, kinds ...entryKind) error {
	for _, kind := range kinds {
		if err := j.waitForEntries(ctx, kind, 0, 1); err != nil {
			return err
		}
	}
	return nil
}

func (j *journal) waitForEntries(ctx context.Context, kind entryKind, firstIndex, expectedCount int) error {
	return serverprocess.WaitUntil(ctx, func() error {
		j.mutex.Lock()
		defer j.mutex.Unlock()
		count := 0
		for _, entry := range j.entries[firstIndex:] {
			if entry.Kind == kind {
				count++
			}
		}
		if count < expectedCount {
			return errors.Join(fmt.Errorf("load produced %d %s entries, expected %d", count, kind, expectedCount), j.lastErr)
		}
		return nil
	})
}

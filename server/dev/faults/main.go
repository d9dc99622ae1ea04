// Command faults runs two server processes on one database under mixed load. It kills one of them,
// cuts the database connections and makes the payment gateway time out, then checks invariants.yaml.
package main

import (
	"context"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"

	"katouri/server/dev/serverprocess"
	"katouri/server/internal/clock"
)

const (
	// simulatedDuration spans several payout weeks, and stays below the lifetime of a session.
	simulatedDuration = 4 * clock.Week
	minKillCount      = 3
	runTimeout        = 20 * time.Minute
)

var (
	killCount = flag.Int("kills", 50, "how many times a server is killed and the database connections are cut")
	firstPort = flag.Int("port", 8110, "the first of the two servers' ports")
)

func main() {
	flag.Parse()
	if err := runTest(); err != nil {
		fmt.Fprintln(os.Stderr, "faults:", err)
		os.Exit(1)
	}
}

func runTest() error {
	if *killCount < minKillCount {
		return fmt.Errorf("-kills is %d, the minimum is %d", *killCount, minKillCount)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()

	deployment, err := startDeployment(ctx, *firstPort)
	if err != nil {
		return err
	}
	defer deployment.stopServers()
	load, err := createLoad(ctx, deployment)
	if err != nil {
		return fmt.Errorf("create the accounts: %w", err)
	}
	if err := injectFaults(ctx, deployment, load); err != nil {
		return err
	}
	if err := finishQueuedWork(ctx, deployment); err != nil {
		return err
	}
	deployment.stopServers()
	return checkOutcome(ctx, deployment.connection, load.journal.listEntries())
}

// injectFaults lets the load progress between any two steps, so a slow machine tests no less.
func injectFaults(ctx context.Context, deployment *deployment, load *load) error {
	stopLoad := load.startWorkers(ctx)
	defer stopLoad()
	steps := []func() error{
		func() error { return deployment.killAndRestartServer(ctx) },
		// The interrupted payments become stale while their orders can still be fulfilled.
		func() error { return deployment.advanceClock(ctx, time.Minute) },
		func() error { return deployment.cutDatabaseConnections(ctx) },
		// Holds, slots and payout weeks end.
		func() error { return deployment.advanceClock(ctx, simulatedDuration/time.Duration(*killCount)) },
	}
	for round := 1; round <= *killCount; round++ {
		for _, runStep := range steps {
			if err := load.journal.waitForPickups(ctx); err != nil {
				return fmt.Errorf("round %d: %w", round, err)
			}
			if err := runStep(); err != nil {
				return fmt.Errorf("round %d: %w", round, err)
			}
		}
	}
	fmt.Printf("Killed a server and cut the database connections %d times.\n", *killCount)
	return load.journal.waitForKinds(ctx, kindTimeoutBeforeCharge, kindTimeoutAfterCharge, kindFarmHandover, kindMessage)
}

// finishQueuedWork passes the longest retry delay, then runs each job until it succeeds.
func finishQueuedWork(ctx context.Context, deployment *deployment) error {
	if err := deployment.advanceClock(ctx, 2*time.Hour); err != nil {
		return err
	}
	for _, name := range jobNames {
		if err := serverprocess.WaitUntil(ctx, func() error { return deployment.runJob(ctx, name) }); err != nil {
			return err
		}
	}
	return nil
}

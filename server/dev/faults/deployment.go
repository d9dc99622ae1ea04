package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"os"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"katouri/server/dev/devdb"
	"katouri/server/dev/fakes"
	"katouri/server/dev/serverprocess"
)

const (
	outputDirectory = "data/faults/"
	logPath         = outputDirectory + "servers.log"
	serverCount     = 2
)

// jobNames lists the jobs that the load gives work to. No job creates work for an earlier one.
var jobNames = []string{
	"reconcile-payments", "expire-unpaid-orders", "mark-no-shows", "expire-baskets",
	"send-refunds", "create-payouts", "send-notifications", "send-mail",
}

// deployment is two dev servers on one database, whose clocks follow this one.
type deployment struct {
	connection *pgx.Conn
	clock      *fakes.FakeClock
	options    [serverCount]serverprocess.Options
	processes  [serverCount]*serverprocess.Process
}

func startDeployment(ctx context.Context, firstPort int) (*deployment, error) {
	if err := serverprocess.BuildBinaries(ctx, outputDirectory, "./dev"); err != nil {
		return nil, err
	}
	logFile, err := os.OpenFile(logPath, os.O_WRONLY|os.O_CREATE|os.O_TRUNC|os.O_APPEND, 0o644)
	if err != nil {
		return nil, err
	}
	d := &deployment{clock: fakes.NewRunningClock(0)}
	if d.connection, err = recreateDatabase(ctx, fmt.Sprintf("katouri_faults_%d", firstPort)); err != nil {
		return nil, err
	}
	environment := []string{"DATABASE_URL=" + d.connection.Config().ConnString(), "PHOTO_DIRECTORY=" + outputDirectory + "photos"}
	for index := range serverCount {
		d.options[index] = serverprocess.Options{
			BinaryPath: outputDirectory + "dev", Environment: environment, Port: firstPort + index, LogFile: logFile,
		}
		if err := d.startServer(ctx, index); err != nil {
			return nil, err
		}
	}
	return d, nil
}

// recreateDatabase replaces the database of the previous run, which stays until then for inspection.
func recreateDatabase(ctx context.Context, name string) (*pgx.Conn, error) {
	templateName, err := devdb.EnsureTemplate(ctx)
	if err != nil {
		return nil, err
	}
	cluster, err := devdb.ConnectCluster(ctx)
	if err != nil {
		return nil, err
	}
	defer cluster.Close(ctx)
	if err := cluster.DropDatabase(ctx, name); err != nil {
		return nil, err
	}
	if err := cluster.EnsureDatabase(ctx, name, templateName); err != nil {
		return nil, err
	}
	return pgx.Connect(ctx, cluster.BuildURL(name))
}

func (d *deployment) startServer(ctx context.Context, index int) error {
	options := d.options[index]
	options.Arguments = []string{"-seed=false", "-clock-offset=" + time.Until(d.clock.Now()).String()}
	process, err := serverprocess.Start(ctx, options)
	if err == nil {
		d.processes[index] = process
	}
	return err
}

func (d *deployment) stopServers() {
	for _, process := range d.processes {
		process.Kill()
	}
}

// killAndRestartServer spares the second server, which thus lives to see gateway calls time out.
func (d *deployment) killAndRestartServer(ctx context.Context) error {
	d.processes[0].Kill()
	return d.startServer(ctx, 0)
}

func (d *deployment) cutDatabaseConnections(ctx context.Context) error {
	_, err := d.connection.Exec(ctx, `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`)
	return err
}

func (d *deployment) advanceClock(ctx context.Context, duration time.Duration) error {
	d.clock.Advance(duration)
	return serverprocess.WaitUntil(ctx, func() error {
		return d.broadcastRequest(ctx, "PUT /dev/clock", object{"now": d.clock.Now()})
	})
}

// runJob runs a job on both servers at once, so that they compete for its rows.
func (d *deployment) runJob(ctx context.Context, name string) error {
	return d.broadcastRequest(ctx, "POST /dev/jobs/"+name, nil)
}

func (d *deployment) broadcastRequest(ctx context.Context, route string, body object) error {
	var group errgroup.Group
	for _, options := range d.options {
		group.Go(func() error {
			_, err := sendRequest(ctx, options.GetHost(), "", route, body)
			return err
		})
	}
	return group.Wait()
}

// selectHost acts as a load balancer without health checks or session affinity.
func (d *deployment) selectHost() string {
	return d.options[rand.N(serverCount)].GetHost()
}

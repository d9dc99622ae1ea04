package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"sync"
	"time"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
	"golang.org/x/sync/errgroup"
)

// shutdownTimeout exceeds the payment gateway's timeout, so a running payment records its result.
const shutdownTimeout = 15 * time.Second

// minCompressedBytes spares responses that fit in one packet anyway.
const minCompressedBytes = 1400

// Serve answers requests and runs the jobs until ctx ends, then lets running requests finish.
func (a *Application) Serve(ctx context.Context) error {
	compressResponses, err := gzhttp.NewWrapper(
		gzhttp.MinSize(minCompressedBytes), gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return fmt.Errorf("configure compression: %w", err)
	}
	stopRealtime := a.StartRealtime()
	defer stopRealtime()
	defer a.Accounts.WaitForResetMail()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.runScheduler(ctx) })
	listenAddress := net.JoinHostPort(a.Config.ListenHost, strconv.Itoa(a.Config.Port))
	group.Go(func() error { return serveHTTP(ctx, listenAddress, compressResponses(a.Router)) })
	if address := a.Config.MetricsAddress; address != "" {
		group.Go(func() error { return serveHTTP(ctx, address, a.Metrics.NewHandler()) })
	}
	return group.Wait()
}

// StartRealtime publishes and delivers events until stop is called. stop sends the queued events
// and closes the sockets.
func (a *Application) StartRealtime() (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	var group sync.WaitGroup
	group.Go(func() { a.Publisher.Run(ctx) })
	group.Go(func() { a.Hub.Run(ctx) })
	return func() {
		cancel()
		group.Wait()
	}
}

func serveHTTP(ctx context.Context, address string, handler http.Handler) error {
	server := &http.Server{
		Addr:              address,
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       2 * time.Minute,
		WriteTimeout:      3 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    32 << 10,
	}
	shutdownResult := make(chan error, 1)
	context.AfterFunc(ctx, func() {
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		shutdownResult <- server.Shutdown(shutdownCtx)
	})
	slog.InfoContext(ctx, "listening", "address", address)
	if err := server.ListenAndServe(); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("serve HTTP on %s: %w", address, err)
	}
	return <-shutdownResult
}

// The development server: the product's server with fake gateways, an inbox that shows what they
// received, test logins and a fictional city.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"golang.org/x/sync/errgroup"

	"saaf.app/server/dev/fake"
	"saaf.app/server/dev/inbox"
	"saaf.app/server/internal/app"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/notification"
	"saaf.app/server/internal/telemetry"
)

func main() {
	slog.SetDefault(telemetry.NewLogger(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runDevServer(ctx)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, app.FormatFatalError(err))
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context) error {
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	mediaStore, err := media.NewDiskStore(settings.MediaDirectory)
	if err != nil {
		return err
	}
	clock := fake.NewClock(settings.Location)
	messages := &fake.MessageLog{Clock: clock, Output: os.Stdout}
	fakes := inbox.Fakes{Clock: clock, Messages: messages, SMS: &fake.SMSGateway{Log: messages}, Push: &fake.PushGateway{}}
	dependencies := app.Dependencies{
		Clock: clock, Queue: fake.NewQueue(settings.Location), MediaStore: mediaStore,
		SMS: fakes.SMS, Mail: &fake.MailGateway{Log: messages},
		PushGateways:          []notification.PushGateway{fakes.Push},
		UnlimitedDestinations: inbox.ListTestDestinations(),
	}
	if settings.RedisURL != "" {
		queue, err := jobs.OpenRedisQueue(settings.RedisURL, settings.RedisNamespace, settings.Location)
		if err != nil {
			return err
		}
		defer queue.Close()
		dependencies.Queue = queue
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		return app.ServeHTTP(ctx, "INBOX_ADDRESS", settings.InboxAddress, inbox.NewHandler(fakes))
	})
	group.Go(func() error {
		if err := prepareDatabase(ctx, settings, dependencies); err != nil {
			return err
		}
		return app.RunServer(ctx, settings.Config, dependencies)
	})
	return group.Wait()
}

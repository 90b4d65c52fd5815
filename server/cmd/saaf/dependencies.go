package main

import (
	"errors"
	"log/slog"

	"saaf.app/server/internal/app"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/config"
	"saaf.app/server/internal/dashboard"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/mail"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/s3store"
	"saaf.app/server/internal/sms"
)

// buildDependencies returns the production adapters, except the queue.
func buildDependencies(settings config.Config) (dependencies app.Dependencies, err error) {
	dependencies.Clock = clock.System{Location: settings.Location}
	dependencies.Dashboard = dashboard.GetEmbeddedFiles()
	if settings.SMS.URL == "" && settings.SMTP.Host == "" {
		return dependencies, errors.New("there is no way to send a sign-in code: set SMS_URL or SMTP_HOST")
	}
	if settings.SMS.URL == "" {
		slog.Warn("SMS_URL is not set: emergency alerts fall back to the phone's SMS composer")
	} else if dependencies.SMS, err = sms.NewHTTPGateway(settings.SMS); err != nil {
		return dependencies, err
	}
	if settings.SMTP.Host != "" {
		if dependencies.Mail, err = mail.NewSMTPGateway(settings.SMTP); err != nil {
			return dependencies, err
		}
	}
	dependencies.MediaStore, err = openMediaStore(settings)
	return dependencies, err
}

func openMediaStore(settings config.Config) (media.Store, error) {
	if (settings.S3.Bucket == "") == (settings.MediaDirectory == "") {
		return nil, errors.New("set exactly one of MEDIA_DIRECTORY and S3_BUCKET")
	}
	if settings.S3.Bucket != "" {
		return s3store.New(settings.S3)
	}
	return media.NewDiskStore(settings.MediaDirectory)
}

func openQueue(settings config.Config) (*jobs.RedisQueue, error) {
	if settings.RedisURL == "" {
		return nil, errors.New("REDIS_URL is not set")
	}
	return jobs.OpenRedisQueue(settings.RedisURL, settings.RedisNamespace, settings.Location)
}

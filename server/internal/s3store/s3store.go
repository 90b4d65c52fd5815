// Package s3store keeps media in an S3-compatible bucket.
package s3store

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"saaf.app/server/internal/config"
)

const (
	attemptTimeout  = 10 * time.Second
	maxAttemptCount = 2
)

// Store implements media.Store.
type Store struct {
	client *s3.Client
	bucket string
}

// New returns a store that uses only the configured credentials, and contacts no metadata service.
func New(settings config.S3) (*Store, error) {
	if settings.AccessKeyID == "" || settings.SecretAccessKey == "" {
		return nil, errors.New("S3_BUCKET needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
	}
	options := s3.Options{
		Region: settings.Region,
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) {
			return aws.Credentials{AccessKeyID: settings.AccessKeyID, SecretAccessKey: settings.SecretAccessKey}, nil
		}),
		HTTPClient:       awshttp.NewBuildableClient().WithTimeout(attemptTimeout),
		RetryMaxAttempts: maxAttemptCount,
		// Many S3-compatible servers refuse the SDK's optional trailing checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if settings.Endpoint != "" {
		options.BaseEndpoint, options.UsePathStyle = &settings.Endpoint, true
	}
	return &Store{client: s3.New(options), bucket: settings.Bucket}, nil
}

// Put stores all of content or nothing.
func (s *Store) Put(ctx context.Context, key string, content []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, Body: bytes.NewReader(content)})
	return err
}

// Get returns an error that wraps fs.ErrNotExist for an unknown key.
func (s *Store) Get(ctx context.Context, key string) ([]byte, error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, fmt.Errorf("object %s: %w", key, fs.ErrNotExist)
	}
	if err != nil {
		return nil, err
	}
	defer object.Body.Close()
	return io.ReadAll(object.Body)
}

// Delete succeeds for an unknown key.
func (s *Store) Delete(ctx context.Context, key string) error {
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key})
	return err
}

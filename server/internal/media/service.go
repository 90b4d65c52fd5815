// Package media validates, stores and serves photos and voice notes.
package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/jobs"
)

const expiryBatchSize = 500

// Service keeps the media table and the Store in agreement.
type Service struct {
	DB     *database.DB
	Store  Store
	Signer *Signer
	Clock  clock.Clock
}

// ListJobs returns the job that deletes expired files.
func (s *Service) ListJobs() []jobs.Definition {
	return []jobs.Definition{jobs.DefineRecurring("media:delete_expired", "@every 10m", s.DeleteExpired)}
}

// File is a stored file that is ready to be served.
type File struct {
	Content     []byte
	ContentType string
	// CacheLifetime is the time until the URL of the file expires.
	CacheLifetime time.Duration
}

// Download returns the file of a signed URL.
func (s *Service) Download(ctx context.Context, id uuid.UUID, params api.DownloadMediaParams) (File, error) {
	if !s.Signer.isValid(id, params.Expires, params.Signature) {
		return File{}, apperror.Forbidden("the signature of media %s is invalid or has expired", id)
	}
	now := s.Clock.Now()
	var kind api.MediaKind
	err := s.DB.QueryRow(ctx,
		`SELECT kind FROM media WHERE id = $1 AND (expires_at IS NULL OR expires_at > $2)`, id, now).Scan(&kind)
	if errors.Is(err, pgx.ErrNoRows) {
		return File{}, apperror.NotFound("media", id)
	}
	if err != nil {
		return File{}, fmt.Errorf("select media %s: %w", id, err)
	}

	size := api.MediaSizeFull
	if params.Size != nil {
		size = *params.Size
	}
	file := File{ContentType: "image/jpeg", CacheLifetime: time.Unix(params.Expires, 0).Sub(now)}
	if kind == api.MediaKindVoice {
		file.ContentType = "audio/mp4"
	}
	file.Content, err = s.Read(ctx, id, size)
	if errors.Is(err, fs.ErrNotExist) {
		return File{}, apperror.NotFound("media", id)
	}
	return file, err
}

// Read returns the content of a file, or an error that wraps fs.ErrNotExist. It checks no access.
func (s *Service) Read(ctx context.Context, id uuid.UUID, size api.MediaSize) ([]byte, error) {
	content, err := s.Store.Get(ctx, buildKey(id, size))
	if err != nil {
		return nil, fmt.Errorf("read media %s: %w", id, err)
	}
	return content, nil
}

// DeleteExpired deletes every file whose expires_at has passed. A row outlives its content, so a
// store failure is retried by the next run.
func (s *Service) DeleteExpired(ctx context.Context) error {
	for {
		ids, err := database.CollectRows(ctx, s.DB, pgx.RowTo[uuid.UUID],
			`SELECT id FROM media WHERE expires_at <= $1 LIMIT $2`, s.Clock.Now(), expiryBatchSize)
		if err != nil {
			return fmt.Errorf("select expired media: %w", err)
		}
		if len(ids) == 0 {
			return nil
		}
		for _, id := range ids {
			if err := s.deleteContent(ctx, id); err != nil {
				return fmt.Errorf("delete content of media %s: %w", id, err)
			}
		}
		if _, err := s.DB.Exec(ctx, `DELETE FROM media WHERE id = ANY($1)`, ids); err != nil {
			return fmt.Errorf("delete expired media: %w", err)
		}
	}
}

func (s *Service) deleteContent(ctx context.Context, id uuid.UUID) error {
	return errors.Join(
		s.Store.Delete(ctx, buildKey(id, api.MediaSizeFull)),
		s.Store.Delete(ctx, buildKey(id, api.MediaSizeThumbnail)))
}

// buildKey spreads files over 256 directories by the last byte of the id, which is random.
func buildKey(id uuid.UUID, size api.MediaSize) string {
	return fmt.Sprintf("%02x/%s.%s", id[len(id)-1], id, size)
}

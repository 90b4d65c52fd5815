package media

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
)

// MaxFileBytes is the size limit of an upload.
const MaxFileBytes = 2 << 20

const (
	// maxUploadsPerHour leaves room for a worker who sends a whole offline day at once.
	maxUploadsPerHour  = 400
	unattachedLifetime = 7 * 24 * time.Hour
)

// normalizedFile is an upload after validation and the removal of its metadata.
type normalizedFile struct {
	kind            api.MediaKind
	content         []byte
	thumbnail       []byte
	durationSeconds *int
}

// Upload saves the part named "file" of a form, within the uploader's hourly limit.
func (s *Service) Upload(ctx context.Context, uploaderID uuid.UUID, form *multipart.Reader) (api.Media, error) {
	content, err := readFilePart(form)
	if err != nil {
		return api.Media{}, err
	}
	now := s.Clock.Now()
	var uploadCount int
	var oldestUploadTime *time.Time
	// The count stays outside the transaction of a keyed request, which would otherwise hold a
	// connection while the file is decoded and stored.
	err = s.DB.Pool().QueryRow(ctx, `SELECT count(*), min(created_at) FROM media WHERE uploader_id = $1 AND created_at > $2`,
		uploaderID, now.Add(-time.Hour)).Scan(&uploadCount, &oldestUploadTime)
	if err != nil {
		return api.Media{}, fmt.Errorf("count recent uploads: %w", err)
	}
	if uploadCount >= maxUploadsPerHour {
		return api.Media{}, apperror.RateLimited(oldestUploadTime.Add(time.Hour).Sub(now),
			"the limit is %d uploads an hour", maxUploadsPerHour)
	}
	return s.Save(ctx, uploaderID, content)
}

func readFilePart(form *multipart.Reader) ([]byte, error) {
	part, err := form.NextPart()
	for err == nil && part.FormName() != fileField {
		part, err = form.NextPart()
	}
	var content []byte
	if err == nil {
		content, err = io.ReadAll(io.LimitReader(part, MaxFileBytes+1))
	}
	if transportError, isTransportError := errors.AsType[*apperror.Error](err); isTransportError {
		return nil, transportError
	}
	if _, isBodyTooLarge := errors.AsType[*http.MaxBytesError](err); isBodyTooLarge || len(content) > MaxFileBytes {
		return nil, newTooLargeError()
	}
	if err != nil {
		return nil, apperror.InvalidField(fileField, api.FieldErrorCodeRequired,
			"the body has no complete part named %q: %v", fileField, err)
	}
	return content, nil
}

// Save validates and stores a file, which expires unless it is attached. The content is stored
// before the row, so that a failure leaves no record of a missing file.
func (s *Service) Save(ctx context.Context, uploaderID uuid.UUID, content []byte) (api.Media, error) {
	file, err := normalizeFile(ctx, content)
	if err != nil {
		return api.Media{}, err
	}
	id := database.NewID()
	if err = s.putContent(ctx, id, file); err == nil {
		err = s.insertRow(ctx, id, uploaderID, file)
	}
	if err != nil {
		if cleanupErr := s.deleteContent(context.WithoutCancel(ctx), id); cleanupErr != nil {
			slog.WarnContext(ctx, "delete content of a failed upload", "mediaId", id, "error", cleanupErr)
		}
		return api.Media{}, err
	}
	return api.Media{ID: id, Kind: file.kind, URL: s.Signer.SignURL(id)}, nil
}

func normalizeFile(ctx context.Context, content []byte) (normalizedFile, error) {
	if isMP4(content) {
		return normalizeVoiceNote(content)
	}
	if contentType := http.DetectContentType(content); contentType == "image/jpeg" || contentType == "image/png" {
		return normalizePhoto(ctx, content)
	}
	return normalizedFile{}, newUnsupportedTypeError()
}

func (s *Service) putContent(ctx context.Context, id uuid.UUID, file normalizedFile) error {
	err := s.Store.Put(ctx, buildKey(id, api.MediaSizeFull), file.content)
	if err == nil && file.thumbnail != nil {
		err = s.Store.Put(ctx, buildKey(id, api.MediaSizeThumbnail), file.thumbnail)
	}
	if err != nil {
		slog.ErrorContext(ctx, "store media", "mediaId", id, "error", err)
		return apperror.New(apperror.KindUnavailable, api.ErrorCodeUnavailable, "the media store refused the file")
	}
	return nil
}

func (s *Service) insertRow(ctx context.Context, id, uploaderID uuid.UUID, file normalizedFile) error {
	now := s.Clock.Now()
	digest := sha256.Sum256(file.content)
	_, err := s.DB.Exec(ctx, `
		INSERT INTO media (id, uploader_id, kind, byte_size, sha256, duration_seconds, created_at, expires_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		id, uploaderID, file.kind, len(file.content), digest[:], file.durationSeconds, now, now.Add(unattachedLifetime))
	if err != nil {
		return fmt.Errorf("insert media %s: %w", id, err)
	}
	return nil
}

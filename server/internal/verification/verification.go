// Package verification flags an after-photo that is a resized or recompressed copy of earlier evidence.
package verification

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/lifecycle"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/task"
)

const (
	maxSimilarPhotoCount = 10
	pendingBatchSize     = 500
)

// Service compares the after-photo of each completed task with earlier evidence.
type Service struct {
	DB        *database.DB
	Media     *media.Service
	Lifecycle *lifecycle.Service
}

// ListJobs returns the job that a completion enqueues, and the recurring job that recovers lost ones.
func (s *Service) ListJobs() []jobs.Definition {
	return []jobs.Definition{
		{Type: lifecycle.JobTypeVerifyTask, Handle: s.VerifyTask},
		jobs.DefineRecurring("verification:pending_tasks", "@every 1m", s.VerifyPendingTasks),
	}
}

// VerifyPendingTasks verifies the oldest tasks that are still pending.
func (s *Service) VerifyPendingTasks(ctx context.Context) error {
	ids, err := database.CollectRows(ctx, s.DB, pgx.RowTo[uuid.UUID],
		`SELECT id FROM tasks WHERE is_verification_pending ORDER BY ended_at LIMIT $1`, pendingBatchSize)
	if err != nil {
		return fmt.Errorf("select pending tasks: %w", err)
	}
	for _, id := range ids {
		err = errors.Join(err, s.VerifyTask(ctx, id))
	}
	return err
}

// VerifyTask indexes the task's photos, and puts its report in the Review queue if the after-photo
// is a copy.
func (s *Service) VerifyTask(ctx context.Context, id uuid.UUID) error {
	done, err := task.Find(ctx, s.DB, id)
	if err != nil || !done.IsVerificationPending {
		return err
	}
	isCopy, err := s.isAfterPhotoCopied(ctx, done)
	// Data deletion can remove the photos first.
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("verify task %s: %w", id, err)
	}
	return s.Lifecycle.FinishVerification(ctx, id, isCopy)
}

func (s *Service) isAfterPhotoCopied(ctx context.Context, done *task.Record) (bool, error) {
	if done.BeforePhotoID == nil || done.AfterPhotoID == nil {
		return false, nil
	}
	if _, err := s.indexPhoto(ctx, *done.BeforePhotoID); err != nil {
		return false, err
	}
	after, err := s.indexPhoto(ctx, *done.AfterPhotoID)
	if err != nil {
		return false, err
	}
	candidateIDs, err := s.listCandidates(ctx, done, after)
	if err != nil {
		return false, err
	}
	for _, candidateID := range candidateIDs {
		candidate, err := s.readFingerprint(ctx, candidateID)
		if errors.Is(err, fs.ErrNotExist) {
			continue
		}
		if err != nil {
			return false, err
		}
		if after.isCopyOf(candidate) {
			return true, nil
		}
	}
	return false, nil
}

// listCandidates returns the photos of the report, of its duplicates and of its tasks, and then the
// most similar photos that other tasks uploaded earlier.
func (s *Service) listCandidates(ctx context.Context, done *task.Record, after fingerprint) ([]uuid.UUID, error) {
	ids, err := database.CollectRows(ctx, s.DB, pgx.RowTo[uuid.UUID], `
		SELECT id FROM (
			SELECT unnest(photo_ids) FROM reports WHERE id = $1 OR merged_into_id = $1
			UNION
			SELECT unnest(late_photo_ids || before_photo_id || after_photo_id) FROM tasks
			WHERE report_id = $1 AND created_at <= $2
			UNION (
				SELECT media_id FROM photo_hashes
				WHERE band = ANY($4) AND media_id < $3 AND bit_count(hash # $5) <= $6
				GROUP BY media_id, hash
				ORDER BY bit_count(hash # $5)
				LIMIT $7)
		) candidates (id)
		WHERE id <> $3`,
		done.ReportID, done.CreatedAt, done.AfterPhotoID, after.listNeighborBands(), after.encodeHash(),
		maxHashDistance, maxSimilarPhotoCount)
	if err != nil {
		return nil, fmt.Errorf("select earlier evidence: %w", err)
	}
	return ids, nil
}

func (s *Service) indexPhoto(ctx context.Context, id uuid.UUID) (fingerprint, error) {
	photo, err := s.readFingerprint(ctx, id)
	if err != nil {
		return fingerprint{}, err
	}
	_, err = s.DB.Exec(ctx, `
		INSERT INTO photo_hashes (media_id, hash, band) SELECT id, $2, unnest($3::integer[]) FROM media WHERE id = $1
		ON CONFLICT DO NOTHING`, id, photo.encodeHash(), photo.listBands())
	if err != nil {
		return fingerprint{}, fmt.Errorf("insert hash of media %s: %w", id, err)
	}
	return photo, nil
}

// readFingerprint uses the thumbnail, which has all the detail that a fingerprint keeps.
func (s *Service) readFingerprint(ctx context.Context, id uuid.UUID) (fingerprint, error) {
	content, err := s.Media.Read(ctx, id, api.MediaSizeThumbnail)
	if err != nil {
		return fingerprint{}, err
	}
	return computeFingerprint(content)
}

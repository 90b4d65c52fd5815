package seed

import (
	"context"
	"fmt"
	"runtime"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"saaf.app/server/dev/illustration"
	"saaf.app/server/internal/media"
)

// Reports share a few photos per category, because drawing one takes about 0.1 s.
const photoPairsPerCategory = 5

type photoPair struct{ beforeID, afterID uuid.UUID }

// createPhotos saves in parallel, so ctx must carry no transaction.
func (g *generator) createPhotos(ctx context.Context, service *media.Service) error {
	var uploaderID uuid.UUID
	if err := service.DB.QueryRow(ctx, `SELECT id FROM users LIMIT 1`).Scan(&uploaderID); err != nil {
		return fmt.Errorf("select an uploader: %w", err)
	}
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	savePhoto := func(scene illustration.Scene, id *uuid.UUID) {
		group.Go(func() error {
			content, err := illustration.EncodeJPEG(scene)
			if err != nil {
				return err
			}
			saved, err := service.Save(ctx, uploaderID, content)
			if err != nil {
				return fmt.Errorf("save scene %+v: %w", scene, err)
			}
			*id = saved.ID
			_, err = service.DB.Exec(ctx, `UPDATE media SET uploader_id = NULL, expires_at = NULL WHERE id = $1`, saved.ID)
			return err
		})
	}
	g.photos = map[string][]photoPair{}
	for category := range textsByCategory {
		pairs := make([]photoPair, photoPairsPerCategory)
		for index := range pairs {
			savePhoto(illustration.Scene{Category: category, Seed: uint64(index)}, &pairs[index].beforeID)
			savePhoto(illustration.Scene{Category: category, Seed: uint64(index), IsClean: true}, &pairs[index].afterID)
		}
		g.photos[category] = pairs
	}
	return group.Wait()
}

package media_test

import (
	"context"
	"errors"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/app"
	"saaf.app/server/internal/config"
	"saaf.app/server/internal/media"
)

// fullStore accepts a photo and then has no space for its thumbnail.
type fullStore struct {
	media.Store
	storedKeys []string
}

func (s *fullStore) Put(ctx context.Context, key string, content []byte) error {
	if strings.HasSuffix(key, "thumbnail") {
		return errors.New("no space left on device")
	}
	s.storedKeys = append(s.storedKeys, key)
	return s.Store.Put(ctx, key, content)
}

func TestStoreFailureLeavesNoRowAndNoFile(t *testing.T) {
	t.Parallel()
	store := &fullStore{}
	server, user := newUploader(t, func(_ *config.Config, dependencies *app.Dependencies) {
		store.Store, dependencies.MediaStore = dependencies.MediaStore, store
	})

	user.Upload(buildJPEG(t, 1)).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	assert.Zero(t, apitest.QueryValue[int](server, `SELECT count(*) FROM media`))
	_, err := store.Get(t.Context(), store.storedKeys[0])
	assert.Error(t, err)
}

// observedStore calls onPut before it stores a file.
type observedStore struct {
	media.Store
	onPut func()
}

func (s *observedStore) Put(ctx context.Context, key string, content []byte) error {
	s.onPut()
	return s.Store.Put(ctx, key, content)
}

func TestUploadHoldsNoDatabaseConnectionWhileItStoresTheFile(t *testing.T) {
	t.Parallel()
	store := &observedStore{}
	server, user := newUploader(t, func(_ *config.Config, dependencies *app.Dependencies) {
		store.Store, dependencies.MediaStore = dependencies.MediaStore, store
	})
	store.onPut = func() { assert.Zero(t, server.DB.Pool().Stat().AcquiredConns()) }

	user.Upload(buildJPEG(t, 1)).RequireSuccess()
}

func TestFailedDiskWriteLeavesNoTemporaryFile(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	store, err := media.NewDiskStore(directory)
	require.NoError(t, err)
	// A file cannot replace a directory, so the write fails at its last step.
	require.NoError(t, os.Mkdir(filepath.Join(directory, "key"), 0o750))

	require.Error(t, store.Put(t.Context(), "key", []byte("content")))

	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Len(t, entries, 1)
}

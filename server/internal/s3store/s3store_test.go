package s3store_test

import (
	"bytes"
	"io/fs"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/app"
	"saaf.app/server/internal/config"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/s3store"
)

const key = "ab/photo.full"

func startBucket(t *testing.T) (*s3store.Store, *httptest.Server) {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	store, err := s3store.New(config.S3{
		Bucket: "media", Region: "ap-south-1", Endpoint: server.URL, AccessKeyID: "id", SecretAccessKey: "secret",
	})
	require.NoError(t, err)
	return store, server
}

func withStore(store media.Store) apitest.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) { dependencies.MediaStore = store }
}

func TestGetReturnsWhatPutStored(t *testing.T) {
	t.Parallel()
	store, _ := startBucket(t)
	expected := bytes.Repeat([]byte{0, 255, '\r', '\n'}, 100_000)
	require.NoError(t, store.Put(t.Context(), key, expected))

	actual, err := store.Get(t.Context(), key)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestDeletedKeyDoesNotExist(t *testing.T) {
	t.Parallel()
	store, _ := startBucket(t)
	require.NoError(t, store.Put(t.Context(), key, []byte("content")))

	require.NoError(t, store.Delete(t.Context(), key))

	_, err := store.Get(t.Context(), key)
	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestDeletingAnUnknownKeySucceeds(t *testing.T) {
	t.Parallel()
	store, _ := startBucket(t)

	assert.NoError(t, store.Delete(t.Context(), key))
}

func TestUploadedPhotoIsServedFromTheBucket(t *testing.T) {
	t.Parallel()
	store, _ := startBucket(t)
	citizen := apitest.NewServer(t, withStore(store)).CreateUser(api.RoleCitizen)

	actual := citizen.Get(citizen.UploadPhoto())

	assert.Equal(t, "image/jpeg", http.DetectContentType(actual.Body))
}

func TestUnreachableBucketLeavesNoRecord(t *testing.T) {
	t.Parallel()
	store, bucket := startBucket(t)
	server := apitest.NewServer(t, withStore(store))
	citizen := server.CreateUser(api.RoleCitizen)
	photo := citizen.Get(citizen.UploadPhoto()).Body
	bucket.Close()

	citizen.Upload(photo).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	assert.Equal(t, 1, apitest.QueryValue[int](server, `SELECT count(*) FROM media`))
}

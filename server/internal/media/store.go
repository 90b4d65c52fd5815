package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

// Store holds file contents by key. A key is a relative, slash-separated path.
type Store interface {
	// Put stores all of content or nothing.
	Put(ctx context.Context, key string, content []byte) error
	// Get returns an error that wraps fs.ErrNotExist for an unknown key.
	Get(ctx context.Context, key string) ([]byte, error)
	// Delete succeeds for an unknown key.
	Delete(ctx context.Context, key string) error
}

// DiskStore is a Store in a local directory.
type DiskStore struct {
	directory string
}

// NewDiskStore creates directory if it does not exist.
func NewDiskStore(directory string) (*DiskStore, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create media directory: %w", err)
	}
	return &DiskStore{directory: directory}, nil
}

// Put writes a temporary file and renames it, so that a full disk leaves no partial file.
func (s *DiskStore) Put(_ context.Context, key string, content []byte) error {
	path := filepath.Join(s.directory, key)
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return err
	}
	file, err := os.CreateTemp(filepath.Dir(path), "upload-*")
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	if err = errors.Join(err, file.Sync(), file.Close()); err == nil {
		err = os.Rename(file.Name(), path)
	}
	if err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	return nil
}

// Get reads the file of key.
func (s *DiskStore) Get(_ context.Context, key string) ([]byte, error) {
	return fs.ReadFile(os.DirFS(s.directory), key)
}

// Delete removes the file of key.
func (s *DiskStore) Delete(_ context.Context, key string) error {
	if err := os.Remove(filepath.Join(s.directory, key)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

package media

import (
	"bytes"
	"image"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/require"
)

// FuzzStripJPEGMetadata checks that stripping never panics, and that its output has nothing left to strip.
func FuzzStripJPEGMetadata(f *testing.F) {
	var photo bytes.Buffer
	require.NoError(f, jpeg.Encode(&photo, image.NewRGBA(image.Rect(0, 0, 16, 16)), nil))
	f.Add(photo.Bytes())
	f.Add([]byte("\xFF\xD8\xFF\xE1\x00\x04ab\xFF\xDA\x00\x02\xFF\x00\xFF\xD0\xFF\xD9"))
	f.Fuzz(func(t *testing.T, content []byte) {
		if expected, ok := stripJPEGMetadata(content); ok {
			actual, _ := stripJPEGMetadata(expected)
			require.Equal(t, expected, actual)
		}
	})
}

package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder.

	"github.com/disintegration/imaging"
	"golang.org/x/image/draw"
	"golang.org/x/sync/semaphore"

	"saaf.app/server/api"
)

const (
	// maxPixelCount limits one photo, and also all the photos that are decoded at the same time.
	maxPixelCount       = 4096 * 3072
	maxEdgePixels       = 1600
	thumbnailEdgePixels = 320
	jpegQuality         = 80
)

// pixelBudget bounds the memory of the process however many uploads arrive at once.
var pixelBudget = semaphore.NewWeighted(maxPixelCount)

// normalizePhoto converts a JPEG or PNG file to an upright JPEG without metadata, and a thumbnail.
func normalizePhoto(ctx context.Context, content []byte) (normalizedFile, error) {
	header, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return normalizedFile{}, newInvalidFileError("file has an invalid image header: %v", err)
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount == 0 || pixelCount > maxPixelCount {
		return normalizedFile{}, newInvalidFileError(
			"file declares %d x %d pixels; the range is 1 to %d pixels", header.Width, header.Height, maxPixelCount)
	}
	if err := pixelBudget.Acquire(ctx, pixelCount); err != nil {
		return normalizedFile{}, err
	}
	defer pixelBudget.Release(pixelCount)

	photo, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return normalizedFile{}, newInvalidFileError("file is not a complete image: %v", err)
	}
	file := normalizedFile{kind: api.MediaKindPhoto}
	if file.content, err = buildFullSize(photo, content); err != nil {
		return normalizedFile{}, err
	}
	file.thumbnail = file.content
	if max(header.Width, header.Height) > thumbnailEdgePixels {
		file.thumbnail, err = buildThumbnail(photo)
	}
	return file, err
}

// buildFullSize keeps the compressed data of an upright JPEG of the right size, which is what the
// app sends. Encoding it again would double the CPU time of an upload and lose quality.
func buildFullSize(photo image.Image, content []byte) ([]byte, error) {
	size := photo.Bounds().Size()
	// A rotated photo or a PNG file decodes to another type.
	if _, isUprightJPEG := photo.(*image.YCbCr); isUprightJPEG && max(size.X, size.Y) <= maxEdgePixels {
		if stripped, ok := stripJPEGMetadata(content); ok {
			return stripped, nil
		}
	}
	return encodeJPEG(imaging.Fit(photo, maxEdgePixels, maxEdgePixels, imaging.Linear))
}

// buildThumbnail averages 2 x 2 samples per pixel, which reads far fewer pixels than a full filter.
func buildThumbnail(photo image.Image) ([]byte, error) {
	size := photo.Bounds().Size()
	if longEdge := max(size.X, size.Y); longEdge > 2*thumbnailEdgePixels {
		size = size.Mul(2 * thumbnailEdgePixels).Div(longEdge)
		samples := image.NewRGBA(image.Rect(0, 0, max(size.X, 1), max(size.Y, 1)))
		draw.NearestNeighbor.Scale(samples, samples.Bounds(), photo, photo.Bounds(), draw.Src, nil)
		photo = samples
	}
	return encodeJPEG(imaging.Fit(photo, thumbnailEdgePixels, thumbnailEdgePixels, imaging.Box))
}

// encodeJPEG draws photo over white, because JPEG has no transparency.
func encodeJPEG(photo image.Image) ([]byte, error) {
	canvas := image.NewRGBA(photo.Bounds())
	draw.Draw(canvas, canvas.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Bounds(), photo, photo.Bounds().Min, draw.Over)
	var output bytes.Buffer
	if err := jpeg.Encode(&output, canvas, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return output.Bytes(), nil
}

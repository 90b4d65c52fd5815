package apitest

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"math/rand/v2"
	"sync/atomic"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"
	"golang.org/x/image/draw"

	"saaf.app/server/api"
)

var lastPhotoSeed atomic.Uint64

// DrawScene returns a 4:3 picture of random rectangles. Equal seeds give equal pictures.
func DrawScene(seed uint64, width int) *image.NRGBA {
	random := rand.New(rand.NewPCG(seed, seed))
	height := width * 3 / 4
	scene := imaging.New(width, height, color.Gray{Y: 128})
	for range 60 {
		corner := image.Pt(random.IntN(width), random.IntN(height))
		rectangle := image.Rectangle{Min: corner, Max: corner.Add(image.Pt(random.IntN(width/3), random.IntN(height/3)))}
		fill := color.NRGBA{R: uint8(random.UintN(256)), G: uint8(random.UintN(256)), B: uint8(random.UintN(256)), A: 255}
		draw.Draw(scene, rectangle.Sub(image.Pt(width/6, height/6)), image.NewUniform(fill), image.Point{}, draw.Src)
	}
	return scene
}

// EncodeJPEG returns the picture as a JPEG file.
func EncodeJPEG(t testing.TB, picture image.Image, quality int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, picture, &jpeg.Options{Quality: quality}))
	return content.Bytes()
}

// UploadPicture uploads the picture as a JPEG file and returns its URL.
func (c *Client) UploadPicture(picture image.Image) string {
	c.server.t.Helper()
	return Decode[api.Media](c.Upload(EncodeJPEG(c.server.t, picture, jpeg.DefaultQuality))).URL
}

// UploadPhoto uploads a small photo that resembles no other, and returns its URL.
func (c *Client) UploadPhoto() string {
	c.server.t.Helper()
	const firstSeed = 1 << 32
	return c.UploadPicture(DrawScene(firstSeed+lastPhotoSeed.Add(1), 160))
}

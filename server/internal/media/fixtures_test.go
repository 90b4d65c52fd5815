package media_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

// secret stands for a position or a device name in a file's metadata.
const secret = "GPS 12.9716 77.5946"

func newUploader(t testing.TB, options ...apitest.Option) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server := apitest.NewServer(t, options...)
	return server, server.CreateUser(api.RoleCitizen)
}

// uploadAndDownload returns the bytes that the server stores for content.
func uploadAndDownload(t *testing.T, content []byte, urlSuffix string) []byte {
	t.Helper()
	_, user := newUploader(t)
	response := user.Get(apitest.Decode[api.Media](user.Upload(content)).URL + urlSuffix)
	response.RequireSuccess()
	return response.Body
}

func decodeJPEG(t *testing.T, content []byte) image.Image {
	t.Helper()
	picture, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return picture
}

// buildJPEG returns a photo of 80 x 40 stored pixels, white on the left and black on the right,
// with secret in its EXIF segment, in a comment and after its end.
func buildJPEG(t *testing.T, orientation byte) []byte {
	t.Helper()
	picture := imaging.Paste(imaging.New(80, 40, color.Black), imaging.New(40, 40, color.White), image.Point{})
	content := apitest.EncodeJPEG(t, picture, jpeg.DefaultQuality)
	exif := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08\x00\x01"), // The TIFF header, and a directory of one entry.
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0},
		[]byte(secret))
	return slices.Concat(content[:2], buildSegment(0xE1, exif), buildSegment(0xFE, []byte(secret)), content[2:], []byte(secret))
}

func buildSegment(marker byte, payload []byte) []byte {
	return append(binary.BigEndian.AppendUint16([]byte{0xFF, marker}, uint16(len(payload)+2)), payload...)
}

func buildBox(boxType string, payloads ...[]byte) []byte {
	payload := slices.Concat(payloads...)
	return slices.Concat(encodeWords(uint32(len(payload)+8)), []byte(boxType), payload)
}

func encodeWords(words ...uint32) []byte {
	var content []byte
	for _, word := range words {
		content = binary.BigEndian.AppendUint32(content, word)
	}
	return content
}

const (
	aacObjectType = 0x40
	mp3ObjectType = 0x6B
)

// buildAudio returns the boxes of an MP4 audio file with one sample a second, and secret in its metadata.
func buildAudio(objectType byte, durationSeconds uint32) []byte {
	descriptors := slices.Concat([]byte{0x03, 18, 0, 0, 0, 0x04, 13, objectType, 0x15}, make([]byte, 11))
	sampleEntry := buildBox("mp4a", make([]byte, 28), buildBox("esds", encodeWords(0), descriptors))
	sampleTable := buildBox("stbl",
		buildBox("stsd", encodeWords(0, 1), sampleEntry),
		buildBox("stts", encodeWords(0, 1, durationSeconds, 1000)))
	track := buildBox("trak", buildBox("mdia", buildBox("mdhd", encodeWords(0, 0, 0, 1000, 0, 0)), buildBox("minf", sampleTable)))
	return slices.Concat(
		buildBox("ftyp", []byte("M4A "), encodeWords(0)),
		buildBox("moov", track, buildBox("udta", buildBox("loci", []byte(secret)))),
		buildBox("mdat", make([]byte, 100)))
}

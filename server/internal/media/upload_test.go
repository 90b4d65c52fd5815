package media_test

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/media"
)

func TestPhotoIsStoredUpright(t *testing.T) {
	t.Parallel()
	const rotateClockwise = 6

	photo := decodeJPEG(t, uploadAndDownload(t, buildJPEG(t, rotateClockwise), ""))

	require.Equal(t, image.Pt(40, 80), photo.Bounds().Size())
	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(photo.At(20, 10)), "the stored left edge becomes the top")
}

func TestMetadataIsRemoved(t *testing.T) {
	t.Parallel()
	for name, content := range map[string][]byte{
		"upright photo": buildJPEG(t, 1),
		"rotated photo": buildJPEG(t, 6),
		"voice note":    buildAudio(aacObjectType, 10),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.NotContains(t, string(uploadAndDownload(t, content, "")), secret)
		})
	}
}

func TestUprightPhotoIsNotRecompressed(t *testing.T) {
	t.Parallel()
	expected := apitest.EncodeJPEG(t, apitest.DrawScene(1, 400), 60)

	assert.Equal(t, expected, uploadAndDownload(t, expected, ""))
}

func TestLargePhotoIsReducedTo1600Pixels(t *testing.T) {
	t.Parallel()
	content := apitest.EncodeJPEG(t, apitest.DrawScene(1, 2000), 60)

	assert.Equal(t, image.Pt(1600, 1200), decodeJPEG(t, uploadAndDownload(t, content, "")).Bounds().Size())
}

func TestThumbnailHas320Pixels(t *testing.T) {
	t.Parallel()
	content := apitest.EncodeJPEG(t, apitest.DrawScene(1, 800), 60)

	assert.Equal(t, image.Pt(320, 240), decodeJPEG(t, uploadAndDownload(t, content, "&size=thumbnail")).Bounds().Size())
}

func TestTransparentPNGBecomesAWhiteJPEG(t *testing.T) {
	t.Parallel()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	photo := decodeJPEG(t, uploadAndDownload(t, content.Bytes(), ""))

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(photo.At(0, 0)))
}

func TestVoiceNoteOf120SecondsIsAccepted(t *testing.T) {
	t.Parallel()
	_, user := newUploader(t)

	file := apitest.Decode[api.Media](user.Upload(buildAudio(aacObjectType, 120)))

	assert.Equal(t, api.MediaKindVoice, file.Kind)
}

func TestBadFileIsRefused(t *testing.T) {
	t.Parallel()
	_, user := newUploader(t)
	photo := apitest.EncodeJPEG(t, apitest.DrawScene(1, 400), 60)
	hugePhoto := bytes.Replace(photo, []byte{0xFF, 0xC0, 0, 17, 8, 1, 44, 1, 144}, []byte{0xFF, 0xC0, 0, 17, 8, 0xFF, 0, 0xFF, 0}, 1)
	audio := buildAudio(aacObjectType, 10)
	overflowingBox := slices.Concat(encodeWords(1), []byte("free"), encodeWords(1<<32-1, uint32(-len(audio))))
	undersizedMetadata := buildBox("moov", encodeWords(4), []byte("udta"))
	const unsupported, invalid = api.ErrorCodeUnsupportedMediaType, api.ErrorCodeMediaInvalid
	for name, test := range map[string]struct {
		content        []byte
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"HEIC named a.jpg":         {buildBox("ftyp", []byte("heic\x00\x00\x00\x00mif1heic")), http.StatusUnsupportedMediaType, unsupported},
		"HTML":                     {[]byte("<html></html>"), http.StatusUnsupportedMediaType, unsupported},
		"empty":                    {nil, http.StatusUnsupportedMediaType, unsupported},
		"MP3 in MP4":               {buildAudio(mp3ObjectType, 10), http.StatusUnsupportedMediaType, unsupported},
		"one byte over the limit":  {make([]byte, media.MaxFileBytes+1), http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge},
		"truncated photo":          {photo[:len(photo)/2], http.StatusUnprocessableEntity, invalid},
		"huge declared dimensions": {hugePhoto, http.StatusUnprocessableEntity, invalid},
		"truncated audio":          {audio[:len(audio)-1], http.StatusUnprocessableEntity, invalid},
		"overflowing box size":     {slices.Concat(audio, overflowingBox), http.StatusUnprocessableEntity, invalid},
		"undersized box":           {slices.Concat(audio, undersizedMetadata), http.StatusUnprocessableEntity, invalid},
		"121 s of audio":           {buildAudio(aacObjectType, 121), http.StatusUnprocessableEntity, api.ErrorCodeVoiceNoteTooLong},
		"4 billion audio samples":  {buildAudio(aacObjectType, 1<<32-1), http.StatusUnprocessableEntity, api.ErrorCodeVoiceNoteTooLong},
	} {
		response := user.Upload(test.content)

		assert.Equal(t, test.expectedStatus, response.Status, name)
		assert.Contains(t, string(response.Body), test.expectedCode, name)
	}
}

func TestFormWithoutAFilePartNamesTheField(t *testing.T) {
	t.Parallel()
	_, user := newUploader(t)
	form := "--b\r\nContent-Disposition: form-data; name=\"photo\"\r\n\r\nx\r\n--b--\r\n"

	response := user.Post("/media", apitest.RawBody{ContentType: "multipart/form-data; boundary=b", Content: []byte(form)})

	response.RequireFieldError("file", api.FieldErrorCodeRequired)
}

func TestFormThatEndsInsideTheFileIsRefused(t *testing.T) {
	t.Parallel()
	_, user := newUploader(t)
	form := "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n" + string(buildJPEG(t, 1))

	response := user.Post("/media", apitest.RawBody{ContentType: "multipart/form-data; boundary=b", Content: []byte(form)})

	response.RequireFieldError("file", api.FieldErrorCodeRequired)
}

func TestUploadsAreLimitedPerAccount(t *testing.T) {
	t.Parallel()
	server, user := newUploader(t)
	server.Exec(`
		INSERT INTO media (id, uploader_id, kind, byte_size, sha256, created_at)
		SELECT gen_random_uuid(), $1, 'photo', 1, '', $2 FROM generate_series(1, 400)`, user.ID, server.Clock.Now())

	user.Upload(buildJPEG(t, 1)).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

// FuzzSave checks that any file is either stored or refused with a coded error.
func FuzzSave(f *testing.F) {
	server, user := newUploader(f)
	f.Add(buildAudio(aacObjectType, 10))
	f.Add(apitest.EncodeJPEG(f, apitest.DrawScene(1, 16), 60))
	f.Fuzz(func(t *testing.T, content []byte) {
		if _, err := server.Media.Save(t.Context(), user.ID, bytes.Clone(content)); err != nil {
			var refusal *apperror.Error
			require.ErrorAs(t, err, &refusal)
		}
	})
}

func BenchmarkSavePhoto(b *testing.B) {
	server, user := newUploader(b)
	content := apitest.EncodeJPEG(b, apitest.DrawScene(1, 1600), 90)
	for b.Loop() {
		_, err := server.Media.Save(b.Context(), user.ID, content)
		require.NoError(b, err)
	}
}

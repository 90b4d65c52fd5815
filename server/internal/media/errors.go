package media

import (
	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
)

// fileField is the name of the multipart part that carries an upload.
const fileField = "file"

func newInvalidFileError(format string, arguments ...any) error {
	return apperror.New(apperror.KindInvalid, api.ErrorCodeMediaInvalid, format, arguments...).
		WithField(fileField, api.FieldErrorCodeInvalid, nil)
}

func newUnsupportedTypeError() error {
	return apperror.New(apperror.KindUnsupportedMedia, api.ErrorCodeUnsupportedMediaType,
		"file is not a JPEG or PNG photo, or AAC audio in an MP4 container").
		WithField(fileField, api.FieldErrorCodeInvalid, nil)
}

func newTooLargeError() error {
	return apperror.New(apperror.KindTooLarge, api.ErrorCodePayloadTooLarge, "file exceeds %d bytes", MaxFileBytes).
		WithParam("maxBytes", MaxFileBytes).WithField(fileField, api.FieldErrorCodeTooLong, nil)
}

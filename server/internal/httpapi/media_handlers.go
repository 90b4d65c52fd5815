package httpapi

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"time"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/media"
)

// UploadMedia implements POST /media.
func (h *Handler) UploadMedia(
	ctx context.Context, request api.UploadMediaRequestObject,
) (api.UploadMediaResponseObject, error) {
	file, err := h.Media.Upload(ctx, auth.GetCaller(ctx).ID, request.Body)
	return api.UploadMedia201JSONResponse(file), err
}

// DownloadMedia implements GET /media/{id}.
func (h *Handler) DownloadMedia(
	ctx context.Context, request api.DownloadMediaRequestObject,
) (api.DownloadMediaResponseObject, error) {
	file, err := h.Media.Download(ctx, request.ID, request.Params)
	return mediaResponse{file: file, byteRange: request.Params.Range}, err
}

// mediaResponse serves byte ranges, without which iOS does not play audio.
type mediaResponse struct {
	file      media.File
	byteRange *string
}

func (r mediaResponse) VisitDownloadMediaResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", r.file.ContentType)
	writer.Header().Set("Cache-Control", fmt.Sprintf("private, max-age=%d, immutable", r.file.CacheLifetime/time.Second))
	request := &http.Request{Method: http.MethodGet, Header: http.Header{}}
	if r.byteRange != nil {
		request.Header.Set("Range", *r.byteRange)
	}
	http.ServeContent(writer, request, "", time.Time{}, bytes.NewReader(r.file.Content))
	return nil
}

package media

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/clock"
)

const (
	// urlRotationPeriod is how long the URL of a file stays constant, and therefore cacheable.
	urlRotationPeriod = 24 * time.Hour
	// minURLLifetime covers a worker who loads the task list and then stays offline.
	minURLLifetime  = 48 * time.Hour
	signatureLength = 16
)

// Signer issues the URLs that grant access to files. Whoever may see a record gets its URLs.
type Signer struct {
	PublicURL string
	Key       []byte
	Clock     clock.Clock
}

// SignURL returns the URL of a file.
func (s *Signer) SignURL(id uuid.UUID) string {
	expires := s.Clock.Now().Truncate(urlRotationPeriod).Add(urlRotationPeriod + minURLLifetime).Unix()
	return fmt.Sprintf("%s/media/%s?expires=%d&signature=%s",
		strings.TrimSuffix(s.PublicURL, "/"), id, expires, s.computeSignature(id, expires))
}

// SignURLs returns the URL of each file. The result is never nil.
func (s *Signer) SignURLs(ids []uuid.UUID) []string {
	urls := make([]string, len(ids))
	for index, id := range ids {
		urls[index] = s.SignURL(id)
	}
	return urls
}

// SignOptionalURL returns nil if id is nil.
func (s *Signer) SignOptionalURL(id *uuid.UUID) *string {
	if id == nil {
		return nil
	}
	return new(s.SignURL(*id))
}

// SignThumbnailURL returns the thumbnail URL of the first photo, or nil if there is none.
func (s *Signer) SignThumbnailURL(photoIDs []uuid.UUID) *string {
	if len(photoIDs) == 0 {
		return nil
	}
	return new(s.SignURL(photoIDs[0]) + "&size=" + string(api.MediaSizeThumbnail))
}

func (s *Signer) isValid(id uuid.UUID, expires int64, signature string) bool {
	return s.Clock.Now().Unix() < expires && hmac.Equal([]byte(signature), []byte(s.computeSignature(id, expires)))
}

func (s *Signer) computeSignature(id uuid.UUID, expires int64) string {
	mac := hmac.New(sha256.New, s.Key)
	mac.Write(fmt.Appendf(nil, "media:%s:%d", id, expires))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil)[:signatureLength])
}

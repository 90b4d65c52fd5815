package facility_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func (c city) getPublicURL() string {
	return apitest.Decode[api.FacilityTable](c.admin.Get("/facilities/table")).Items[0].PublicURL
}

func TestQRCodeURLOpensPublicPageWithStatusAndAppLink(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.submitRatings(3)

	response := city.NewAnonymousClient().Get(city.getPublicURL())

	response.RequireSuccess()
	assert.Contains(t, string(response.Body), "<h1>Market Toilet</h1>")
	assert.Contains(t, string(response.Body), "Needs attention")
	assert.Contains(t, string(response.Body), `href="saaf://facilities/`+city.facility.ID.String()+`"`)
}

func TestPublicPageUsesLanguageOfThePhone(t *testing.T) {
	t.Parallel()
	city := newCity(t)

	response := city.NewAnonymousClient().WithHeader("Accept-Language", "hi-IN").Get(city.getPublicURL())

	assert.Contains(t, string(response.Body), "सार्वजनिक शौचालय")
}

func TestPublicPageEscapesFacilityName(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	facility := city.CreateFacility("<b>Gate</b>", apitest.CityCenter)

	response := city.NewAnonymousClient().Get("/f/" + facility.ID.String())

	assert.Contains(t, string(response.Body), "<h1>&lt;b&gt;Gate&lt;/b&gt;</h1>")
}

func TestPublicPageOfUnknownFacilitySaysSo(t *testing.T) {
	t.Parallel()
	client := newCity(t).NewAnonymousClient()
	for _, id := range []string{uuid.NewString(), "not-an-id"} {
		response := client.Get("/f/" + id)

		assert.Equal(t, http.StatusNotFound, response.Status)
		assert.Contains(t, string(response.Body), "no longer listed")
	}
}

package facility_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

// addComment returns the path of a new user's comment.
func (c city) addComment(text string) string {
	c.Clock.Advance(time.Second)
	response := c.CreateUser(api.RoleCitizen).Post(c.path+"/ratings", api.RatingInput{Stars: 3, Comment: &text})
	return "/comments/" + apitest.Decode[api.Rating](response).ID.String()
}

func (c city) listComments(filter api.CommentFilter) []api.CommentRecord {
	return apitest.ListAllItems[api.CommentRecord](c.admin, "/comments?limit=1&filter="+string(filter))
}

func (c city) setHidden(commentPath string, isHidden bool) {
	c.admin.Put(commentPath+"/visibility", api.CommentVisibilityInput{IsHidden: isHidden}).RequireSuccess()
}

func TestDetailHasLatestTenComments(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	for index := range 11 {
		city.addComment(fmt.Sprint("Comment ", index))
	}
	city.addComment("  ")

	actual := city.getDetail().Comments

	require.Len(t, actual, 10)
	assert.Equal(t, "Comment 10", actual[0].Comment)
	assert.Equal(t, "Comment 1", actual[9].Comment)
}

func TestDetailDoesNotIdentifyRaters(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.citizen.Post(city.path+"/ratings", api.RatingInput{Stars: 3, Comment: new("No soap")}).RequireSuccess()

	actual := string(city.CreateUser(api.RoleWorker).Get(city.path).Body)

	assert.Contains(t, actual, "No soap")
	assert.NotContains(t, actual, city.citizen.ID.String())
	assert.NotContains(t, actual, city.citizen.Email[:6])
}

func TestCommentShowsItsPhoto(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	expected := []string{city.citizen.UploadPhoto()}

	city.citizen.Post(city.path+"/ratings", api.RatingInput{Stars: 3, Comment: new("No soap"), PhotoUrls: &expected}).RequireSuccess()

	assert.Equal(t, expected, city.getDetail().Comments[0].PhotoUrls)
}

func TestPhotoWithoutACommentIsShown(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	expected := []string{city.citizen.UploadPhoto()}

	city.citizen.Post(city.path+"/ratings", api.RatingInput{Stars: 3, PhotoUrls: &expected}).RequireSuccess()

	comments := city.getDetail().Comments
	require.Len(t, comments, 1)
	assert.Equal(t, expected, comments[0].PhotoUrls)
}

func TestFlagCountsOncePerUser(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.addComment("Fine")
	commentPath := city.addComment("Spam")

	for _, client := range []*apitest.Client{city.citizen, city.citizen, city.admin} {
		client.Post(commentPath+"/flag", nil).RequireSuccess()
	}

	actual := city.listComments(api.CommentFilterFlagged)
	require.Len(t, actual, 1)
	assert.Equal(t, 2, actual[0].FlagCount)
}

func TestDetailMarksCommentThatCallerFlagged(t *testing.T) {
	t.Parallel()
	city := newCity(t)

	city.citizen.Post(city.addComment("Spam")+"/flag", nil).RequireSuccess()

	assert.True(t, city.getDetail().Comments[0].IsFlagged)
}

func TestHiddenCommentLeavesDetailButKeepsItsStars(t *testing.T) {
	t.Parallel()
	city := newCity(t)

	city.setHidden(city.addComment("Spam"), true)

	actual := city.getDetail()
	assert.Empty(t, actual.Comments)
	assert.Equal(t, 1, actual.RatingCount)
}

func TestHiddenCommentCanBeRestored(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	commentPath := city.addComment("No soap")
	city.setHidden(commentPath, true)
	require.Len(t, city.listComments(api.CommentFilterHidden), 1)

	city.setHidden(commentPath, false)

	assert.Len(t, city.getDetail().Comments, 1)
}

func TestKeepingCommentClearsItsFlags(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	commentPath := city.addComment("No soap")
	city.citizen.Post(commentPath+"/flag", nil).RequireSuccess()

	city.setHidden(commentPath, false)

	assert.Empty(t, city.listComments(api.CommentFilterFlagged))
}

package file_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func (f *fixture) sendPhoto(client *apptest.Client, content string) apptest.Response {
	return client.SendRequest(f.newUploadRequest(http.MethodPut, "/me/photo", "photo.png", strings.NewReader(content)))
}

func (f *fixture) uploadPhoto(client *apptest.Client) string {
	return apptest.Decode[api.ProfilePhoto](f.sendPhoto(client, pngContent), http.StatusOK).PhotoURL
}

func TestUploadedPhotoSyncsWithTheMember(t *testing.T) {
	f := newFixture(t)
	member := f.AddMember("B")
	before := f.PullChanges(f.Admin, "")

	photoURL := f.uploadPhoto(member)

	members := f.PullChanges(f.Admin, before.Cursor).Resources.Members
	require.Len(t, members, 1)
	assert.Equal(t, &photoURL, members[0].PhotoURL)
	assert.Greater(t, members[0].Version, before.Version)
}

func TestPhotoIsVisibleOnlyToUsersWhoShareABand(t *testing.T) {
	f := newFixture(t)
	member, removedMember := f.AddMember("Member"), f.AddMember("Removed")
	photoURL, removedPhotoURL := f.uploadPhoto(f.Admin), f.uploadPhoto(removedMember)
	f.RemoveMember(removedMember)

	assert.Equal(t, pngContent, string(member.Get(photoURL).Body))
	removedMember.Get(photoURL).RequireStatus(http.StatusNotFound)
	member.Get(removedPhotoURL).RequireStatus(http.StatusNotFound)
	f.server.CreateBand().Admin.Get(photoURL).RequireStatus(http.StatusNotFound)
}

func TestUserWithoutABandSeesTheirOwnPhoto(t *testing.T) {
	f := newFixture(t)
	user := f.server.SignUp("Solo")

	user.Get(f.uploadPhoto(user)).RequireStatus(http.StatusOK)
}

func TestNewPhotoDeletesThePreviousObject(t *testing.T) {
	f := newFixture(t)
	previousURL := f.uploadPhoto(f.Admin)

	f.uploadPhoto(f.Admin)
	f.server.StartJobs()

	f.Admin.Get(previousURL).RequireStatus(http.StatusNotFound)
	f.waitForObjectCount(1)
}

func TestDeletePhotoClearsTheProfile(t *testing.T) {
	f := newFixture(t)
	f.uploadPhoto(f.Admin)

	f.Admin.Delete("/me/photo").RequireStatus(http.StatusNoContent)

	assert.Nil(t, apptest.Decode[api.User](f.Admin.Get("/me"), http.StatusOK).PhotoURL)
}

func TestDeletePhotoDeletesTheObject(t *testing.T) {
	f := newFixture(t)
	f.uploadPhoto(f.Admin)

	f.Admin.Delete("/me/photo").RequireStatus(http.StatusNoContent)
	f.server.StartJobs()

	f.waitForObjectCount(0)
}

func TestPhotoMustBeARasterImage(t *testing.T) {
	f := newFixture(t)

	f.sendPhoto(f.Admin, `<svg xmlns="http://www.w3.org/2000/svg"/>`).RequireError(http.StatusUnsupportedMediaType, "unsupported_photo_type")
}

func TestPhotoOver5MBIsRefused(t *testing.T) {
	f := newFixture(t)

	f.sendPhoto(f.Admin, pngContent+strings.Repeat("a", 5<<20)).RequireError(http.StatusRequestEntityTooLarge, "file_too_large")
}

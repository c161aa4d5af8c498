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

func TestMemberDownloadsTheUploadedContent(t *testing.T) {
	f := newFixture(t)
	file := f.uploadFile(f.Admin, "content")

	assert.Equal(t, "content", string(f.AddMember("B").Get(getFilePath(file)).Body))
}

func TestDownloadHonoursRange(t *testing.T) {
	f := newFixture(t)
	file := f.uploadFile(f.Admin, "0123456789")
	cases := []struct {
		byteRange      string
		expectedStatus int
		expectedBody   string
	}{
		{"bytes=2-4", http.StatusPartialContent, "234"},
		{"bytes=-3", http.StatusPartialContent, "789"},
		{"bytes=0-1,4-5", http.StatusOK, "0123456789"},
	}
	for _, testCase := range cases {
		request, err := http.NewRequest(http.MethodGet, f.server.URL+getFilePath(file), nil)
		require.NoError(t, err)
		request.Header.Set("Range", testCase.byteRange)

		response := f.Admin.SendRequest(request)

		assert.Equal(t, testCase.expectedStatus, response.Status, testCase.byteRange)
		assert.Equal(t, testCase.expectedBody, string(response.Body), testCase.byteRange)
	}
}

func TestHTMLAndSVGAreServedAsDownloads(t *testing.T) {
	f := newFixture(t)
	for _, content := range []string{"<!DOCTYPE html><html></html>", `<svg xmlns="http://www.w3.org/2000/svg"/>`} {
		header := f.Admin.Get(getFilePath(f.uploadFile(f.Admin, content))).Header

		assert.True(t, strings.HasPrefix(header.Get("Content-Disposition"), "attachment;"), content)
		assert.Contains(t, header.Get("Content-Security-Policy"), "sandbox")
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	}
}

func TestFileRoutesRefuseNonMembersAndRemovedMembers(t *testing.T) {
	f := newFixture(t)
	removedMember := f.AddMember("Removed")
	file := f.uploadFile(removedMember, "content")
	f.RemoveMember(removedMember)

	for _, client := range []*apptest.Client{removedMember, f.server.SignUp("Non-member")} {
		client.Get(getFilePath(file)).RequireError(http.StatusForbidden, "membership_required")
		client.Delete(getFilePath(file)).RequireError(http.StatusForbidden, "membership_required")
	}
}

func TestListFilesReturnsNewestFirst(t *testing.T) {
	f := newFixture(t)
	older, newer := f.uploadFile(f.Admin, "older"), f.uploadFile(f.Admin, "newer")

	assert.Equal(t, []api.FileItem{newer, older}, f.listFiles(f.Admin))
}

func TestDeleteFileTakesTheUploaderOrAnAdmin(t *testing.T) {
	f := newFixture(t)
	uploader := f.AddMember("Uploader")
	cases := []struct {
		client         *apptest.Client
		expectedStatus int
	}{{uploader, http.StatusOK}, {f.Admin, http.StatusOK}, {f.AddMember("Other"), http.StatusForbidden}}

	for _, testCase := range cases {
		file := f.uploadFile(uploader, "content")
		assert.Equal(t, testCase.expectedStatus, testCase.client.Delete(getFilePath(file)).Status, testCase.client.User.DisplayName)
	}
}

func TestDeleteFileIsRepeatable(t *testing.T) {
	f := newFixture(t)
	file := f.uploadFile(f.Admin, "content")
	f.Admin.Delete(getFilePath(file)).RequireStatus(http.StatusOK)

	f.Admin.Delete(getFilePath(file)).RequireStatus(http.StatusOK)
}

func TestDeletedFileSyncsAsADeletion(t *testing.T) {
	f := newFixture(t)
	file := f.uploadFile(f.Admin, "content")
	cursor := f.PullChanges(f.Admin, "").Cursor

	deletion := apptest.Decode[api.Deletion](f.Admin.Delete(getFilePath(file)), http.StatusOK)

	assert.Equal(t, []api.Deletion{deletion}, f.PullChanges(f.Admin, cursor).Deletions)
}

func TestDeletedFileLeavesNoObject(t *testing.T) {
	f := newFixture(t)
	file := f.uploadFile(f.Admin, "content")

	f.Admin.Delete(getFilePath(file)).RequireStatus(http.StatusOK)
	f.server.StartJobs()

	f.Admin.Get(getFilePath(file)).RequireStatus(http.StatusNotFound)
	f.waitForObjectCount(0)
}

func TestDeletedBandLeavesNoObject(t *testing.T) {
	f := newFixture(t)
	f.uploadFile(f.Admin, "first")
	f.uploadFile(f.Admin, "second")

	f.Admin.Delete(f.Path).RequireStatus(http.StatusNoContent)
	f.server.StartJobs()

	f.waitForObjectCount(0)
}

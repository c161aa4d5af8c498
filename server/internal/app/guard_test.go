package app_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
	"gigbag/server/internal/contract"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func listOperations(t *testing.T) []contract.Operation {
	apiContract, err := contract.Load()
	require.NoError(t, err)
	return apiContract.Operations
}

func buildPath(operation contract.Operation, bandID uuid.UUID) string {
	path := strings.ReplaceAll(operation.Path, "{bandId}", bandID.String())
	return pathParameterPattern.ReplaceAllString(path, uuid.NewString())
}

func TestEveryOperationRefusesCallersWithoutAccess(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	removedMember := band.AddMember("Removed")
	band.RemoveMember(removedMember)
	nonMember := server.SignUp("Non-member")

	for _, operation := range listOperations(t) {
		if operation.IsPublic() {
			continue
		}
		t.Run(operation.OperationID, func(t *testing.T) {
			path := buildPath(operation, band.ID)
			assert.Equal(t, http.StatusUnauthorized, server.NewClient("").Send(operation.Method, path, nil).Status)
			if !operation.IsBandScoped() {
				return
			}
			for _, client := range []*apptest.Client{nonMember, removedMember} {
				response := client.Send(operation.Method, path, nil)
				assert.Equal(t, http.StatusForbidden, response.Status, client.User.DisplayName)
				assert.Contains(t, string(response.Body), "membership_required")
			}
		})
	}
}

func TestNoOperationUnderBandsIsPublic(t *testing.T) {
	for _, operation := range listOperations(t) {
		assert.False(t, operation.IsPublic() && strings.HasPrefix(operation.Path, "/bands"), operation.OperationID)
	}
}

func TestInvalidBodyGets400ThatNamesTheField(t *testing.T) {
	client := apptest.NewServer(t).SignUp("A")
	cases := []struct{ name, body, expectedField string }{
		{"malformed JSON", `{"name": `, "body"},
		{"empty body", ``, "body"},
		{"invalid UTF-8", "{\"name\": \"\xff\"}", "body"},
		{"array instead of object", `[]`, "body"},
		{"missing field", `{}`, "name"},
		{"NUL character", `{"name": "a\u0000b"}`, "name"},
		{"blank text", `{"name": "  "}`, "name"},
		{"wrong type", `{"name": 5}`, "name"},
		{"bad UUID", `{"name": "a", "id": "nope"}`, "id"},
		{"too long", `{"name": "` + strings.Repeat("a", 61) + `"}`, "name"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			body := apptest.Decode[api.ErrorBody](client.Post("/bands", []byte(testCase.body)), http.StatusBadRequest)
			assert.Contains(t, body.FieldErrors, testCase.expectedField)
		})
	}
}

func TestBadUUIDInPathGets400ThatNamesTheParameter(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	band.Admin.Get("/bands/nope/members").RequireFieldError("bandId")
	band.Admin.Delete(band.Path + "/members/nope").RequireFieldError("userId")
}

func TestLengthLimitsCountCodePoints(t *testing.T) {
	client := apptest.NewServer(t).SignUp("A")

	client.Post("/bands", apptest.JSON{"name": strings.Repeat("🎸", 60)}).RequireStatus(http.StatusCreated)
}

func TestPropertyInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	client := apptest.NewServer(t).SignUp("A")

	response := client.Post("/bands", apptest.JSON{"name": "a", "GENRE": strings.Repeat("a", 100)})

	assert.Nil(t, apptest.Decode[api.Band](response, http.StatusCreated).Genre)
}

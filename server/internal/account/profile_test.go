package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func updateMe(user *apptest.Client, fields apptest.JSON) api.User {
	return apptest.Decode[api.User](user.Patch("/me", fields), http.StatusOK)
}

func TestUpdateMeKeepsAbsentFields(t *testing.T) {
	user := apptest.NewServer(t).SignUp("Nia")
	expected := updateMe(user, apptest.JSON{"instruments": []string{"Bass"}, "bio": "Owns the van."})
	expected.ThemeID, expected.DarkMode = "vinyl", api.DarkModeDark

	assert.Equal(t, expected, updateMe(user, apptest.JSON{"themeId": "vinyl", "darkMode": "dark"}))
}

func TestUpdateMeClearsEmptyFields(t *testing.T) {
	user := apptest.NewServer(t).SignUp("Nia")
	updateMe(user, apptest.JSON{"instruments": []string{"Bass"}, "bio": "Owns the van."})

	updated := updateMe(user, apptest.JSON{"instruments": []string{}, "bio": ""})

	assert.Empty(t, updated.Instruments)
	assert.Empty(t, updated.Bio)
}

func TestUpdateMeDropsBlankAndRepeatedInstruments(t *testing.T) {
	user := apptest.NewServer(t).SignUp("Nia")

	updated := updateMe(user, apptest.JSON{"instruments": []string{" Double  bass ", "", "double bass", "Keys"}})

	assert.Equal(t, []string{"Double bass", "Keys"}, updated.Instruments)
}

func TestUpdateMeNamesInvalidField(t *testing.T) {
	user := apptest.NewServer(t).SignUp("Nia")

	for field, value := range map[string]string{"displayName": " ", "bio": strings.Repeat("b", 301), "darkMode": "dim", "themeId": ""} {
		user.Patch("/me", apptest.JSON{field: value}).RequireFieldError(field)
	}
}

func TestProfileEditReachesEveryBandOfUser(t *testing.T) {
	server := apptest.NewServer(t)
	firstBand, secondBand := server.CreateBand(), server.CreateBand()
	user := firstBand.AddMember("Nia")
	user.Post("/bands/join", apptest.JSON{"inviteCode": secondBand.GetInviteCode()}).RequireStatus(http.StatusOK)
	cursors := map[*apptest.Band]string{
		firstBand:  firstBand.PullChanges(firstBand.Admin, "").Cursor,
		secondBand: secondBand.PullChanges(secondBand.Admin, "").Cursor,
	}

	updateMe(user, apptest.JSON{"displayName": "Nia Farrow"})

	for band, cursor := range cursors {
		assert.Equal(t, "Nia Farrow", findMember(t, band.PullChanges(band.Admin, cursor).Resources.Members, user).DisplayName)
	}
}

func TestThemeChangeLeavesBandsUnchanged(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	expectedVersion := band.PullChanges(band.Admin, "").Version

	updateMe(band.Admin, apptest.JSON{"themeId": "vinyl"})

	assert.Equal(t, expectedVersion, band.PullChanges(band.Admin, "").Version)
}

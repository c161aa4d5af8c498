package app_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"gigbag/server/internal/apptest"
)

func TestRequiredTextOfUnicodeSpacesIsRefused(t *testing.T) {
	const blankText = "\u00a0\u3000"
	band := apptest.NewServer(t).CreateBand()
	start := time.Now().Add(time.Hour)
	body := apptest.JSON{
		"id": uuid.New(), "type": "gig", "start": start, "end": start.Add(time.Hour),
		"name": blankText, "title": blankText, "text": blankText,
	}

	for path, expectedField := range map[string]string{
		"/bands":                     "name",
		band.Path + "/announcements": "text",
		band.Path + "/events":        "title",
		band.Path + "/setlists":      "name",
		band.Path + "/songs":         "title",
	} {
		band.Admin.Post(path, body).RequireFieldError(expectedField)
	}
}

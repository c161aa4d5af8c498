package calendar

import (
	"context"
	"fmt"
	"strings"
	"unicode"

	ics "github.com/arran4/golang-ical"

	"gigbag/server/internal/db"
)

const refreshInterval = "PT1H"

func (s *service) renderFeed(ctx context.Context, token string) (string, error) {
	band, err := s.feed.Queries.GetBandOfCalendarSubscription(ctx, token)
	if err != nil {
		return "", fmt.Errorf("load band of calendar subscription: %w", err)
	}
	events, err := s.feed.Queries.ListEvents(ctx, band.ID)
	if err != nil {
		return "", fmt.Errorf("list events of band %s: %w", band.ID, err)
	}
	document := ics.NewCalendar()
	document.SetProductId("-//Gigbag//Band calendar//EN")
	document.SetName(toFeedText(band.Name))
	document.SetRefreshInterval(refreshInterval)
	document.SetXPublishedTTL(refreshInterval)
	for _, event := range events {
		addFeedEvent(document, event)
	}
	return document.Serialize(ics.WithNewLineWindows), nil
}

// addFeedEvent leaves out the fee and the contact, because subscribers pass the feed to calendar providers.
func addFeedEvent(document *ics.Calendar, event db.Event) {
	component := document.AddEvent(event.ID.String())
	component.SetDtStampTime(event.UpdatedAt)
	component.SetModifiedAt(event.UpdatedAt)
	component.SetSequence(int(event.Version))
	component.SetStartAt(event.StartsAt)
	component.SetEndAt(event.EndsAt)
	component.SetSummary(toFeedText(event.Title))
	component.SetStatus(ics.ObjectStatus(strings.ToUpper(event.Status)))
	component.AddCategory(strings.ToUpper(event.Type))
	if event.Venue != nil {
		component.SetLocation(toFeedText(*event.Venue))
	}
	if description := formatDescription(event); description != "" {
		component.SetDescription(toFeedText(description))
	}
}

func formatDescription(event db.Event) string {
	var description strings.Builder
	for _, item := range event.Schedule {
		fmt.Fprintf(&description, "%s %s\n", item.Time, item.Label)
	}
	return strings.TrimSpace(description.String() + "\n" + event.Notes)
}

var lineBreakNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// toFeedText drops the control characters that RFC 5545 forbids in TEXT and the library does not escape.
func toFeedText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, lineBreakNormalizer.Replace(text))
}

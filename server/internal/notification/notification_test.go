package notification_test

import (
	"context"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
	"gigbag/server/internal/convert"
)

type push struct {
	token        string
	notification api.Notification
}

type pushRecorder chan push

func (r pushRecorder) SendPush(_ context.Context, token string, notification api.Notification) error {
	r <- push{token, notification}
	return nil
}

type fixture struct {
	*apptest.Band
	t           *testing.T
	server      *apptest.Server
	member      *apptest.Client
	channelPath string
	pushes      pushRecorder
}

func newFixture(t *testing.T) fixture {
	pushes := make(pushRecorder, 10)
	server := apptest.NewServer(t, func(setup *apptest.Setup) { setup.Options.PushSender = pushes })
	band := server.CreateBand()
	channelPath := band.Path + "/channels/" + band.PullChanges(band.Admin, "").Channels[0].ID.String()
	return fixture{Band: band, t: t, server: server, member: band.AddMember("Member"), channelPath: channelPath, pushes: pushes}
}

func (f fixture) listKinds(client *apptest.Client) []api.NotificationKind {
	items := apptest.Decode[api.NotificationList](client.Get(f.Path+"/notifications?afterVersion=0"), http.StatusOK).Items
	return convert.MapSlice(items, func(item api.Notification) api.NotificationKind { return item.Kind })
}

func (f fixture) sendMessage(author *apptest.Client, text string, parentID *uuid.UUID) uuid.UUID {
	id := uuid.New()
	author.Post(f.channelPath+"/messages", apptest.JSON{"id": id, "text": text, "parentId": parentID}).RequireStatus(http.StatusCreated)
	return id
}

func (f fixture) mentionMember(parentID *uuid.UUID) uuid.UUID {
	return f.sendMessage(f.Admin, "<@"+f.member.User.ID.String()+"> hi", parentID)
}

func (f fixture) postAnnouncement() {
	f.Admin.Post(f.Path+"/announcements", apptest.JSON{"id": uuid.New(), "text": "Load-in at six"}).RequireStatus(http.StatusCreated)
}

func (f fixture) turnOffSetting(name string) {
	settings := apptest.Decode[apptest.JSON](f.member.Get("/me/notification-settings"), http.StatusOK)
	settings[name] = false
	f.member.Put("/me/notification-settings", settings).RequireStatus(http.StatusOK)
}

func (f fixture) setPushToken(client *apptest.Client) {
	client.Put("/me/push-token", apptest.JSON{"pushToken": "token"}).RequireStatus(http.StatusNoContent)
}

func (f fixture) verifyEmails() {
	_, err := f.server.DB.Exec(f.t.Context(), "UPDATE users SET email_verified_at = now()")
	require.NoError(f.t, err)
}

// runJobs starts the queue and waits until every delivery has completed.
func (f fixture) runJobs() {
	f.server.StartJobs()
	require.Eventually(f.t, func() bool {
		var isBusy bool
		err := f.server.DB.QueryRow(f.t.Context(),
			"SELECT EXISTS (SELECT FROM river_job WHERE kind IN ('send_push', 'mail_announcement') AND state <> 'completed')").Scan(&isBusy)
		return err == nil && !isBusy
	}, time.Minute, 50*time.Millisecond)
}

func (f fixture) createEvent(start time.Time) (path string, fields apptest.JSON) {
	fields = apptest.JSON{"id": uuid.New(), "type": "gig", "title": "Fair", "start": start, "end": start.Add(time.Hour), "timeZone": "UTC"}
	event := apptest.Decode[api.Event](f.Admin.Post(f.Path+"/events", fields), http.StatusCreated)
	fields["version"] = event.Version
	return f.Path + "/events/" + event.ID.String(), fields
}

const announcementSubject = "Test Band: announcement from Admin"

func TestAnnouncementNotifiesEveryoneButItsAuthor(t *testing.T) {
	f := newFixture(t)

	f.postAnnouncement()

	assert.Equal(t, []api.NotificationKind{api.NotificationKindAnnouncement}, f.listKinds(f.member))
	assert.Empty(t, f.listKinds(f.Admin))
}

func TestPlainChannelMessageNotifiesNobody(t *testing.T) {
	f := newFixture(t)

	f.sendMessage(f.Admin, "hi", nil)

	assert.Empty(t, f.listKinds(f.member))
}

func TestReplyNotifiesTheParentsAuthor(t *testing.T) {
	f := newFixture(t)

	f.sendMessage(f.Admin, "reply", new(f.sendMessage(f.member, "parent", nil)))

	assert.Equal(t, []api.NotificationKind{api.NotificationKindReply}, f.listKinds(f.member))
}

func TestReplyThatMentionsTheParentsAuthorNotifiesOnce(t *testing.T) {
	f := newFixture(t)

	f.mentionMember(new(f.sendMessage(f.member, "parent", nil)))

	assert.Equal(t, []api.NotificationKind{api.NotificationKindMention}, f.listKinds(f.member))
}

func TestDirectMessageNotifiesOnlyItsParticipants(t *testing.T) {
	f := newFixture(t)
	participant := f.AddMember("Participant")
	request := apptest.JSON{"id": uuid.New(), "kind": "dm", "memberIds": []uuid.UUID{participant.User.ID}}
	f.channelPath = f.Path + "/channels/" + apptest.Decode[api.Channel](f.Admin.Post(f.Path+"/channels", request), http.StatusCreated).ID.String()

	f.mentionMember(nil)

	assert.Equal(t, []api.NotificationKind{api.NotificationKindDirectMessage}, f.listKinds(participant))
	assert.Empty(t, f.listKinds(f.member))
}

func TestMentionIsNotListed(t *testing.T) {
	cases := map[string]func(f fixture){
		"in a muted channel": func(f fixture) {
			f.member.Put(f.channelPath+"/mute", apptest.JSON{"muted": true})
			f.mentionMember(nil)
		},
		"with its setting off": func(f fixture) {
			f.turnOffSetting("mentions")
			f.mentionMember(nil)
		},
		"once it is read": func(f fixture) {
			f.member.Put(f.channelPath+"/read-mark", apptest.JSON{"messageId": f.mentionMember(nil)})
		},
		"once it is deleted": func(f fixture) {
			f.Admin.Delete(f.channelPath + "/messages/" + f.mentionMember(nil).String())
		},
	}
	for name, act := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)

			act(f)

			assert.Empty(t, f.listKinds(f.member))
		})
	}
}

func TestEventEditNotifiesByWhatChanged(t *testing.T) {
	cases := map[string]struct {
		edit     apptest.JSON
		expected []api.NotificationKind
	}{
		"notes":        {apptest.JSON{"notes": "Bring leads"}, []api.NotificationKind{}},
		"venue":        {apptest.JSON{"venue": "The Green"}, []api.NotificationKind{api.NotificationKindEventChanged}},
		"cancellation": {apptest.JSON{"status": "cancelled"}, []api.NotificationKind{api.NotificationKindEventCancelled}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			path, fields := f.createEvent(time.Now().Add(48 * time.Hour))
			maps.Copy(fields, testCase.edit)

			f.Admin.Put(path, fields).RequireStatus(http.StatusOK)

			assert.Equal(t, testCase.expected, f.listKinds(f.member)[1:])
		})
	}
}

func TestDeletedEventNotifiesAsCancelled(t *testing.T) {
	f := newFixture(t)
	path, _ := f.createEvent(time.Now().Add(48 * time.Hour))

	f.Admin.Delete(path).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.NotificationKind{api.NotificationKindEventAdded, api.NotificationKindEventCancelled}, f.listKinds(f.member))
}

func TestPastEventNotifiesNobody(t *testing.T) {
	f := newFixture(t)

	f.createEvent(time.Now().Add(-48 * time.Hour))

	assert.Empty(t, f.listKinds(f.member))
}

func TestSeriesWriteFromAPastEventNotifiesOfTheNextEvent(t *testing.T) {
	f := newFixture(t)
	start := time.Now().UTC().AddDate(0, 0, -3)
	fields := apptest.JSON{
		"id": uuid.New(), "type": "rehearsal", "title": "Weekly", "start": start, "end": start.Add(time.Hour),
		"repeat": apptest.JSON{"intervalWeeks": 1, "until": start.AddDate(0, 0, 14).Format(time.DateOnly)},
	}

	event := apptest.Decode[api.Event](f.Admin.Post(f.Path+"/events", fields), http.StatusCreated)
	path := f.Path + "/events/" + event.ID.String() + "?scope=following"
	fields["version"], fields["venue"] = event.Version, "Garage"
	f.Admin.Put(path, fields).RequireStatus(http.StatusOK)
	f.Admin.Delete(path).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.NotificationKind{
		api.NotificationKindEventAdded, api.NotificationKindEventChanged, api.NotificationKindEventCancelled,
	}, f.listKinds(f.member))
}

func TestChangesCarryTheVersionOfTheLastNotification(t *testing.T) {
	f := newFixture(t)

	f.postAnnouncement()

	changes := f.PullChanges(f.member, "")
	assert.Equal(t, changes.Version, changes.LastNotificationVersion)
}

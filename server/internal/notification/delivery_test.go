package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPushReachesTheRegisteredToken(t *testing.T) {
	f := newFixture(t)
	f.setPushToken(f.member)
	f.postAnnouncement()

	f.runJobs()

	require.Len(t, f.pushes, 1)
	sent := <-f.pushes
	assert.Equal(t, []string{"token", "Load-in at six"}, []string{sent.token, sent.notification.Text})
}

func TestPushIsNotSent(t *testing.T) {
	cases := map[string]func(f fixture){
		"after sign-out":                       func(f fixture) { f.member.Post("/auth/logout", nil) },
		"after removal from the band":          func(f fixture) { f.RemoveMember(f.member) },
		"after another session took the token": func(f fixture) { f.setPushToken(f.server.SignUp("Other")) },
	}
	for name, act := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.setPushToken(f.member)
			f.postAnnouncement()
			act(f)

			f.runJobs()

			assert.Empty(t, f.pushes)
		})
	}
}

func TestAnnouncementIsMailedToVerifiedMemberWithoutPushToken(t *testing.T) {
	f := newFixture(t)
	f.verifyEmails()
	f.postAnnouncement()

	f.runJobs()

	assert.Contains(t, f.server.Inbox.ReadMail(f.member.User.Email, announcementSubject).Text, "Load-in at six")
}

func TestAnnouncementIsNotMailed(t *testing.T) {
	cases := map[string]func(f fixture){
		"to an unverified address": func(fixture) {},
		"with a push token":        func(f fixture) { f.verifyEmails(); f.setPushToken(f.member) },
		"with its setting off":     func(f fixture) { f.verifyEmails(); f.turnOffSetting("announcementEmails") },
	}
	for name, arrange := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			arrange(f)
			f.postAnnouncement()

			f.runJobs()

			assert.NotContains(t, f.server.Inbox.ListUnreadSubjects(), announcementSubject)
		})
	}
}

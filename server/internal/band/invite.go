package band

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/http"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
)

const (
	inviteCodeLength = 8
	// inviteCodeAlphabet omits the look-alike characters 0, O, 1, I and L.
	inviteCodeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
)

var errInvalidInviteCode = apierror.New(http.StatusNotFound, "invalid_invite_code", "inviteCode matches no band")

func generateInviteCode() string {
	code := make([]byte, inviteCodeLength)
	for index := range code {
		letterIndex, _ := rand.Int(rand.Reader, big.NewInt(int64(len(inviteCodeAlphabet)))) // rand.Reader never fails.
		code[index] = inviteCodeAlphabet[letterIndex.Int64()]
	}
	return string(code)
}

// normalizeInviteCode keeps the letters and digits of text, in upper case.
func normalizeInviteCode(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, text)
}

func (s *service) getInviteCode(ctx context.Context, member changefeed.Member) (string, error) {
	if err := member.RequireAdmin(); err != nil {
		return "", err
	}
	row, err := s.feed.Queries.GetBand(ctx, member.BandID)
	if err != nil {
		return "", fmt.Errorf("load invite code of band %s: %w", member.BandID, err)
	}
	return row.InviteCode, nil
}

func (s *service) replaceInviteCode(ctx context.Context, member changefeed.Member) (string, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (string, error) {
		if err := tx.Member.RequireAdmin(); err != nil {
			return "", err
		}
		return storeNewInviteCode(ctx, tx)
	})
}

// storeNewInviteCode marks the band changed, so that other admins' apps fetch the code again.
func storeNewInviteCode(ctx context.Context, tx *changefeed.Transaction) (string, error) {
	inviteCode := generateInviteCode()
	if err := tx.Queries.SetInviteCode(ctx, db.SetInviteCodeParams{ID: tx.Member.BandID, InviteCode: inviteCode}); err != nil {
		return "", fmt.Errorf("replace invite code of band %s: %w", tx.Member.BandID, err)
	}
	tx.MarkChanged(changefeed.Bands, tx.Member.BandID)
	return inviteCode, nil
}

// joinBand adds userID as a plain member. It changes nothing when userID is already an active member.
func (s *service) joinBand(ctx context.Context, userID uuid.UUID, typedCode string) (band api.Band, err error) {
	inviteCode := normalizeInviteCode(typedCode)
	err = s.feed.RunTransaction(ctx, func(outer *changefeed.OuterTransaction) error {
		if err := outer.LockUser(ctx, userID); err != nil {
			return err
		}
		bandID, err := outer.Queries.LockBandByInviteCode(ctx, inviteCode)
		if errors.Is(err, pgx.ErrNoRows) {
			return errInvalidInviteCode
		}
		if err != nil {
			return fmt.Errorf("look up invite code: %w", err)
		}
		tx, err := outer.LockBand(ctx, bandID, userID)
		if err != nil {
			return err
		}
		if band, err = getBand(ctx, tx.Queries, bandID); err != nil || tx.HasMember(userID) {
			return err
		}
		return activateMembership(ctx, tx, api.RoleMember)
	})
	return band, err
}

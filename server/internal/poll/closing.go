package poll

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
)

const maxOpenDays = 366

var errPollClosed = apierror.New(http.StatusConflict, "poll_closed", "the poll is closed")

type closingJobArgs struct {
	BandID uuid.UUID `json:"bandId"`
	PollID uuid.UUID `json:"pollId"`
}

func (closingJobArgs) Kind() string { return "close_poll" }

func isClosedAt(row db.Poll, now time.Time) bool {
	return row.IsFinalized || !now.Before(row.ClosesAt)
}

func (s *service) setCloseTime(ctx context.Context, member changefeed.Member, pollID uuid.UUID, closesAt time.Time) (api.Poll, error) {
	return s.modifyPoll(ctx, member, pollID, func(tx *changefeed.Transaction, stored db.Poll) error {
		if err := tx.Member.RequireOwnerOrAdmin(stored.CreatedBy); err != nil {
			return err
		}
		if isClosedAt(stored, tx.Now) {
			return errPollClosed
		}
		if err := s.scheduleClosing(ctx, tx, pollID, closesAt); err != nil {
			return err
		}
		stored.ClosesAt = closesAt
		return savePoll(ctx, tx, stored)
	})
}

func (s *service) closePoll(ctx context.Context, member changefeed.Member, pollID uuid.UUID) (api.Poll, error) {
	return s.modifyPoll(ctx, member, pollID, func(tx *changefeed.Transaction, stored db.Poll) error {
		if err := tx.Member.RequireOwnerOrAdmin(stored.CreatedBy); err != nil {
			return err
		}
		if !isClosedAt(stored, tx.Now) {
			stored.ClosesAt = tx.Now
		}
		return finalizePoll(ctx, tx, stored)
	})
}

// scheduleClosing validates closesAt and enqueues the closing job of pollID for that time.
func (s *service) scheduleClosing(ctx context.Context, tx *changefeed.Transaction, pollID uuid.UUID, closesAt time.Time) error {
	if !closesAt.After(tx.Now) || closesAt.After(tx.Now.AddDate(0, 0, maxOpenDays)) {
		return apierror.NewFieldError("closesAt", fmt.Sprintf("must be in the next %d days", maxOpenDays))
	}
	args := closingJobArgs{BandID: tx.Member.BandID, PollID: pollID}
	if _, err := s.queue.InsertTx(ctx, tx.Tx, args, &river.InsertOpts{ScheduledAt: closesAt}); err != nil {
		return fmt.Errorf("enqueue closing of poll %s: %w", pollID, err)
	}
	return nil
}

func (s *service) runClosingJob(ctx context.Context, args closingJobArgs) error {
	err := s.feed.RunTransaction(ctx, func(outer *changefeed.OuterTransaction) error {
		tx, err := outer.LockBand(ctx, args.BandID, uuid.Nil)
		if err != nil {
			return err
		}
		stored, err := getStoredPoll(ctx, tx, args.PollID)
		if err != nil {
			return err
		}
		// The close time has moved, or this node's clock is ahead of the database's.
		if !isClosedAt(stored, tx.Now) {
			return river.JobSnooze(stored.ClosesAt.Sub(tx.Now))
		}
		return finalizePoll(ctx, tx, stored)
	})
	isBandOrPollDeleted := errors.Is(err, apierror.ErrMembershipRequired) || errors.Is(err, pgx.ErrNoRows)
	if isBandOrPollDeleted {
		return nil
	}
	return err
}

// finalizePoll publishes the closing of row to the change feed and the timeline, once.
func finalizePoll(ctx context.Context, tx *changefeed.Transaction, row db.Poll) error {
	if row.IsFinalized {
		return nil
	}
	row.IsFinalized = true
	if err := savePoll(ctx, tx, row); err != nil {
		return err
	}
	return tx.AddTimelineItem(ctx, changefeed.TimelineItem{Kind: api.TimelineKindPollClosed, RefID: row.ID})
}

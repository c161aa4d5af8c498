package changefeed

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/db"
)

// RunBandTransaction runs write under the lock of member's band and publishes its events after the commit.
// It checks the membership again under the lock, so write must take the role from tx.Member.
func RunBandTransaction[Result any](
	ctx context.Context, feed *Feed, member Member, write func(tx *Transaction) (Result, error),
) (Result, error) {
	var result Result
	err := feed.RunTransaction(ctx, func(outer *OuterTransaction) error {
		tx, err := outer.LockBand(ctx, member.BandID, member.UserID)
		if err != nil {
			return err
		}
		if tx.Member.Role == "" {
			return apierror.ErrMembershipRequired
		}
		result, err = write(tx)
		return err
	})
	return result, err
}

// OuterTransaction is a database transaction that may lock a user and then bands, in band ID order.
type OuterTransaction struct {
	// Tx is for batches and for enqueuing jobs.
	Tx      pgx.Tx
	Queries *db.Queries

	feed             *Feed
	bandTransactions []*Transaction
}

// RunTransaction is RunBandTransaction without the membership check. It serves jobs, joining,
// and writes that span bands.
func (f *Feed) RunTransaction(ctx context.Context, write func(outer *OuterTransaction) error) error {
	outer := &OuterTransaction{feed: f}
	err := pgx.BeginFunc(ctx, f.pool, func(tx pgx.Tx) error {
		outer.Tx, outer.Queries = tx, db.New(tx)
		if err := write(outer); err != nil {
			return err
		}
		return outer.storeChanges(ctx)
	})
	if err != nil {
		return err
	}
	for _, tx := range outer.bandTransactions {
		tx.publishEvents()
	}
	return nil
}

// LockUser orders this transaction with others that change userID's profile or set of bands.
// It returns ErrAccountDeleted, with the lock held, when the account is deleted.
func (o *OuterTransaction) LockUser(ctx context.Context, userID uuid.UUID) error {
	isDeleted, err := o.Queries.LockUser(ctx, userID)
	if err != nil {
		return fmt.Errorf("lock user %s: %w", userID, err)
	}
	if isDeleted {
		return apierror.ErrAccountDeleted
	}
	return nil
}

// LockBand increments the version of bandID and loads its active members. actorID is uuid.Nil in a job.
// It returns ErrMembershipRequired when the band does not exist.
func (o *OuterTransaction) LockBand(ctx context.Context, bandID, actorID uuid.UUID) (*Transaction, error) {
	tx := &Transaction{OuterTransaction: o, Member: Member{BandID: bandID, UserID: actorID}}
	// The members are read by a second statement, whose snapshot is taken after the wait for the lock.
	batch := &pgx.Batch{}
	batch.Queue(db.IncrementBandVersion, bandID).QueryRow(func(row pgx.Row) error {
		return row.Scan(&tx.Version, &tx.Now)
	})
	batch.Queue(db.ListActiveMemberRoles, bandID).Query(func(rows pgx.Rows) error {
		var userID uuid.UUID
		var role api.Role
		_, err := pgx.ForEachRow(rows, []any{&userID, &role}, func() error {
			tx.AddMember(userID, role)
			return nil
		})
		return err
	})
	err := o.Tx.SendBatch(ctx, batch).Close()
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apierror.ErrMembershipRequired
	}
	if err != nil {
		return nil, fmt.Errorf("lock band %s: %w", bandID, err)
	}
	o.bandTransactions = append(o.bandTransactions, tx)
	return tx, nil
}

func (o *OuterTransaction) storeChanges(ctx context.Context) error {
	batch := &pgx.Batch{}
	for _, tx := range o.bandTransactions {
		tx.queueChanges(batch)
	}
	if batch.Len() == 0 {
		return nil
	}
	if err := o.Tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("store band changes: %w", err)
	}
	return nil
}

package changefeed

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/db"
)

// RunBandTransaction runs write under the lock of member's band and publishes its events after the commit.
// It checks the membership again under the lock, so write must take the role from tx.Member.
func RunBandTransaction[Result any](
	ctx context.Context, feed *Feed, member Member, write func(tx *Transaction) (Result, error),
) (Result, error) {
	return RunBandTransactionWithBatch(ctx, feed, member, &pgx.Batch{}, write)
}

// RunBandTransactionWithBatch also runs batch under the lock, before write and in the lock's round trip.
// batch runs before the membership check, whose refusal rolls it back, so only write may act on its results.
func RunBandTransactionWithBatch[Result any](
	ctx context.Context, feed *Feed, member Member, batch *pgx.Batch, write func(tx *Transaction) (Result, error),
) (Result, error) {
	var result Result
	err := feed.runAndCommit(ctx, func(outer *OuterTransaction) error {
		tx, lockBatch := outer.prepareLock(member.BandID, member.UserID)
		lockBatch.QueuedQueries = append(lockBatch.QueuedQueries, batch.QueuedQueries...)
		err := outer.pipeline.beginWith(ctx, lockBatch)
		if err != nil {
			return fmt.Errorf("lock band %s: %w", member.BandID, err)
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
	pipeline         pipelinedTx
	bandTransactions []*Transaction
}

// RunTransaction is RunBandTransaction without the membership check. It serves jobs, joining,
// and writes that span bands.
func (f *Feed) RunTransaction(ctx context.Context, write func(outer *OuterTransaction) error) error {
	return f.runAndCommit(ctx, func(outer *OuterTransaction) error {
		if err := outer.pipeline.beginWith(ctx, &pgx.Batch{}); err != nil {
			return fmt.Errorf("begin transaction: %w", err)
		}
		return write(outer)
	})
}

// runAndCommit calls beginAndWrite, commits with the changes that it marked, and publishes its events.
func (f *Feed) runAndCommit(ctx context.Context, beginAndWrite func(outer *OuterTransaction) error) error {
	outer := &OuterTransaction{feed: f}
	err := f.pool.AcquireFunc(ctx, func(conn *pgxpool.Conn) error {
		outer.pipeline = pipelinedTx{conn}
		outer.Tx, outer.Queries = outer.pipeline, db.New(conn)
		defer func() { _ = outer.pipeline.Rollback(ctx) }()
		if err := beginAndWrite(outer); err != nil {
			return err
		}
		return outer.commitChanges(ctx)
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
	tx, batch := o.prepareLock(bandID, actorID)
	if err := o.Tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("lock band %s: %w", bandID, err)
	}
	return tx, nil
}

// prepareLock returns a transaction that is usable once the returned batch has run.
func (o *OuterTransaction) prepareLock(bandID, actorID uuid.UUID) (*Transaction, *pgx.Batch) {
	tx := &Transaction{OuterTransaction: o, Member: Member{BandID: bandID, UserID: actorID}}
	o.bandTransactions = append(o.bandTransactions, tx)
	batch := &pgx.Batch{}
	batch.Queue(db.IncrementBandVersion, bandID).QueryRow(func(row pgx.Row) error {
		err := row.Scan(&tx.Version, &tx.Now)
		if errors.Is(err, pgx.ErrNoRows) {
			return apierror.ErrMembershipRequired
		}
		return err
	})
	// The members are read by a second statement, whose snapshot is taken after the wait for the lock.
	batch.Queue(db.ListActiveMemberRoles, bandID).Query(func(rows pgx.Rows) error {
		var userID uuid.UUID
		var role api.Role
		_, err := pgx.ForEachRow(rows, []any{&userID, &role}, func() error {
			tx.AddMember(userID, role)
			return nil
		})
		return err
	})
	return tx, batch
}

func (o *OuterTransaction) commitChanges(ctx context.Context) error {
	batch := &pgx.Batch{}
	for _, tx := range o.bandTransactions {
		tx.queueChanges(batch)
	}
	if err := o.pipeline.commitWith(ctx, batch); err != nil {
		return fmt.Errorf("store band changes and commit: %w", err)
	}
	return nil
}

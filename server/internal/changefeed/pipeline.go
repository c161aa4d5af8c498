package changefeed

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const idleTransactionStatus = 'I'

// poolConn is an alias so that pipelinedTx can embed the type and still promote its Conn method.
type poolConn = pgxpool.Conn

// pipelinedTx is a transaction whose BEGIN and COMMIT share a round trip with other statements.
// pgx's own transaction spends one on each. It implements pgx.Tx, which the job queue requires.
type pipelinedTx struct{ *poolConn }

// beginWith sends BEGIN and then statements.
func (t pipelinedTx) beginWith(ctx context.Context, statements *pgx.Batch) error {
	batch := &pgx.Batch{}
	batch.Queue("BEGIN")
	batch.QueuedQueries = append(batch.QueuedQueries, statements.QueuedQueries...)
	return t.SendBatch(ctx, batch).Close()
}

// commitWith sends statements and then COMMIT, which PostgreSQL skips when one of them fails.
func (t pipelinedTx) commitWith(ctx context.Context, statements *pgx.Batch) error {
	statements.Queue("COMMIT").Exec(func(tag pgconn.CommandTag) error {
		if tag.String() == "ROLLBACK" {
			return pgx.ErrTxCommitRollback
		}
		return nil
	})
	return t.SendBatch(ctx, statements).Close()
}

func (t pipelinedTx) Commit(ctx context.Context) error { return t.commitWith(ctx, &pgx.Batch{}) }

// Rollback does nothing after a commit. If it fails, the pool closes the connection on release.
func (t pipelinedTx) Rollback(ctx context.Context) error {
	if t.Conn().PgConn().TxStatus() == idleTransactionStatus {
		return nil
	}
	_, err := t.Exec(ctx, "ROLLBACK")
	return err
}

func (t pipelinedTx) Prepare(ctx context.Context, name, sql string) (*pgconn.StatementDescription, error) {
	return t.Conn().Prepare(ctx, name, sql)
}

func (pipelinedTx) Begin(context.Context) (pgx.Tx, error) {
	return nil, errors.New("a band transaction does not support savepoints")
}

func (pipelinedTx) LargeObjects() pgx.LargeObjects {
	panic("a band transaction does not support large objects")
}

package changefeed_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/apierror"
	"gigbag/server/internal/apptest"
	"gigbag/server/internal/changefeed"
)

func TestTransactionWithIgnoredStatementErrorDoesNotCommit(t *testing.T) {
	feed := changefeed.NewFeed(apptest.NewServer(t).DB, nil)

	err := feed.RunTransaction(t.Context(), func(outer *changefeed.OuterTransaction) error {
		_, _ = outer.Tx.Exec(t.Context(), "SELECT 1 / 0")
		return nil
	})

	assert.ErrorIs(t, err, pgx.ErrTxCommitRollback)
}

func TestRefusedTransactionKeepsItsConnectionInThePool(t *testing.T) {
	pool := apptest.NewServer(t).DB
	feed := changefeed.NewFeed(pool, nil)

	for range 3 {
		err := feed.RunTransaction(t.Context(), func(*changefeed.OuterTransaction) error { return apierror.ErrForbidden })
		require.ErrorIs(t, err, apierror.ErrForbidden)
	}

	assert.EqualValues(t, 1, pool.Stat().NewConnsCount())
}

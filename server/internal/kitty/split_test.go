package kitty_test

import (
	"maps"
	"math/rand/v2"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func postSplit(band *apptest.Band, author *apptest.Client, overrides apptest.JSON) apptest.Response {
	body := apptest.JSON{
		"id": uuid.New(), "feeMinor": 10000, "payeeIds": []uuid.UUID{author.User.ID},
		"description": "Wedding fee", "date": "2026-03-06",
	}
	maps.Copy(body, overrides)
	return author.Post(band.Path+"/kitty-splits", body)
}

func TestSharesPlusRemainderEqualTheFee(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	memberIDs := []uuid.UUID{band.Admin.User.ID}
	for range 6 {
		memberIDs = append(memberIDs, band.AddMember("B").User.ID)
	}
	random := rand.New(rand.NewPCG(1, 2))

	for range 60 {
		payeeCount := 1 + random.Int64N(int64(len(memberIDs)))
		feeMinor := payeeCount + random.Int64N(1<<random.IntN(40))
		body := apptest.JSON{"feeMinor": feeMinor, "payeeIds": memberIDs[:payeeCount]}

		shares := apptest.Decode[api.KittyEntryList](postSplit(band, band.Admin, body), http.StatusCreated).Items

		require.Len(t, shares, int(payeeCount))
		paidMinor := int64(0)
		for _, share := range shares {
			require.Equal(t, shares[0].AmountMinor, share.AmountMinor)
			paidMinor += share.AmountMinor
		}
		require.Equal(t, feeMinor, paidMinor+feeMinor%payeeCount, "feeMinor %d, payeeCount %d", feeMinor, payeeCount)
	}
}

func TestSplitWithIncomeLeavesTheRemainderInTheKitty(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	payeeIDs := []uuid.UUID{band.Admin.User.ID, band.AddMember("B").User.ID, band.AddMember("C").User.ID}

	postSplit(band, band.Admin, apptest.JSON{"feeMinor": 10001, "payeeIds": payeeIDs, "addsIncome": true}).RequireStatus(http.StatusCreated)

	totalsByType := map[api.KittyEntryType]int64{}
	for _, entry := range band.PullChanges(band.Admin, "").Resources.KittyEntries {
		totalsByType[entry.Type] += entry.AmountMinor
	}
	assert.Equal(t, map[api.KittyEntryType]int64{api.KittyEntryTypeIncome: 10001, api.KittyEntryTypeExpense: 9999}, totalsByType)
}

func TestSplitWithRepeatedIDPaysOnce(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	body := apptest.JSON{"id": uuid.New()}
	postSplit(band, band.Admin, body).RequireStatus(http.StatusCreated)

	postSplit(band, band.Admin, body).RequireStatus(http.StatusOK)

	assert.Len(t, listEntries(band), 1)
}

func TestMemberCannotSplitAFee(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	postSplit(band, band.AddMember("B"), nil).RequireError(http.StatusForbidden, "forbidden")
}

func TestSplitWithAnInvalidPayeePaysNobody(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	adminID := band.Admin.User.ID.String()

	for _, invalidID := range []string{uuid.NewString(), strings.ToUpper(adminID)} {
		postSplit(band, band.Admin, apptest.JSON{"payeeIds": []string{adminID, invalidID}}).RequireStatus(http.StatusBadRequest)
	}

	assert.Empty(t, listEntries(band))
}

func TestSplitRefusesFeeThatGivesZeroShares(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	payeeIDs := []uuid.UUID{band.Admin.User.ID, band.AddMember("B").User.ID}

	postSplit(band, band.Admin, apptest.JSON{"feeMinor": 1, "payeeIds": payeeIDs}).RequireFieldError("feeMinor")
}

package inputtest

import (
	"flag"
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/apptest"
)

var (
	combinationCount = flag.Int("combinations", 10, "random inputs with two changed fields, per endpoint")
	seed             = flag.Uint64("seed", 1, "seed of the random inputs")
)

const (
	ownText     = "own"
	foreignText = "foreign"
)

// endpointsWithoutExample take a secret that only a mail holds.
var endpointsWithoutExample = []string{"verifyEmailLink"}

// unusedReferences are accepted with any value: only a DM has members, and typing passes parentId on without storing it.
var unusedReferences = []string{"createChannel memberIds", "typing parentId"}

type harness struct {
	server     *apptest.Server
	endpoints  map[string]endpoint
	inputCount int
}

func newHarness(t *testing.T) *harness {
	// A socket that is read only at the end of a test answers no pings.
	server := apptest.NewServer(t, apptest.WithSetting("ATTEMPTS_PER_ADDRESS", "1000000"), apptest.WithSetting("SOCKET_PING_INTERVAL", "1h"))
	started := &harness{server: server, endpoints: loadEndpoints(t)}
	t.Cleanup(func() { t.Logf("sent %d inputs to %d endpoints", started.inputCount, len(started.endpoints)) })
	return started
}

// sendFunc sends the example of one endpoint with mutations applied.
type sendFunc func(mutations ...mutation) result

// runPerEndpoint replaces the actor after each accepted write, so that no input depends on an earlier one.
func (h *harness) runPerEndpoint(t *testing.T, test func(t *testing.T, target endpoint, send sendFunc)) {
	for _, name := range slices.Sorted(maps.Keys(h.endpoints)) {
		t.Run(name, func(t *testing.T) {
			target, sender := h.endpoints[name], newActor(t, h.server, h.endpoints, ownText)
			test(t, target, func(mutations ...mutation) result {
				h.inputCount++
				outcome := sender.sendInput(target, sender.buildInput(target, mutations))
				if (outcome.isSuccess() && !target.isRead()) || outcome.status == http.StatusTooManyRequests {
					sender.requireReadableBand(outcome)
					sender = newActor(t, h.server, h.endpoints, ownText)
				}
				return outcome
			})
		})
	}
}

// requireReadableBand fails when a write has stored a value that breaks the band's sync.
func (a *actor) requireReadableBand(write result) {
	if band, ok := a.records["createBand"]; ok {
		response := a.client.Get("/bands/" + band.ID + "/changes")
		require.Less(a.t, response.Status, http.StatusInternalServerError, "after the write of %.300s", write.body)
	}
}

func TestEveryEndpointAcceptsItsExample(t *testing.T) {
	newHarness(t).runPerEndpoint(t, func(t *testing.T, target endpoint, send sendFunc) {
		outcome := send()

		assert.Equal(t, !slices.Contains(endpointsWithoutExample, target.name), outcome.isSuccess(), "response: %s", outcome.body)
	})
}

func TestNoInputGetsAServerError(t *testing.T) {
	t.Parallel()
	newHarness(t).runPerEndpoint(t, func(t *testing.T, target endpoint, send sendFunc) {
		var inputs [][]mutation
		mutations, random := listMutations(target), rand.New(rand.NewPCG(*seed, 0))
		for _, single := range mutations {
			inputs = append(inputs, []mutation{single})
		}
		for range min(*combinationCount, len(mutations)*len(mutations)) {
			inputs = append(inputs, []mutation{mutations[random.IntN(len(mutations))], mutations[random.IntN(len(mutations))]})
		}

		for _, applied := range inputs {
			assert.Less(t, send(applied...).status, http.StatusInternalServerError, "input: %v", applied)
		}
	})
}

func TestIDsOfAnotherBandReadAndWriteNothing(t *testing.T) {
	t.Parallel()
	harness := newHarness(t)
	owner := newActor(t, harness.server, harness.endpoints, foreignText)
	foreignIDs := map[string]string{}
	for _, field := range slices.Sorted(maps.Keys(creatorsByField)) {
		foreignIDs[field] = owner.getReferenceID(field)
	}
	expectedRows, ownerSocket := owner.listBandRows(), owner.client.OpenSocket()

	harness.runPerEndpoint(t, func(t *testing.T, target endpoint, send sendFunc) {
		for _, applied := range listForeignInputs(target, foreignIDs) {
			outcome := send(applied...)

			assert.Less(t, outcome.status, http.StatusInternalServerError, "input: %v", applied)
			assert.NotContains(t, string(outcome.body), foreignText, "input: %v", applied)
			referenceField := findReferenceField(applied[0].field.getPropertyPath())
			isReference := referenceField != "" && !slices.Contains(unusedReferences, target.name+" "+referenceField)
			assert.False(t, isReference && outcome.isSuccess() && !target.isRead(), "accepted input: %v", applied)
		}
	})

	assert.Equal(t, expectedRows, owner.listBandRows())
	assert.Empty(t, ownerSocket.DrainFrames())
}

// listForeignInputs sets each reference to the other band's record of its type, singly, all at once and all but
// bandId. It sets each ID that a client chooses to every ID of the other band.
func listForeignInputs(target endpoint, foreignIDs map[string]string) [][]mutation {
	var inputs [][]mutation
	var references, recordReferences []mutation
	for _, field := range listFields(target.schema, nil) {
		if field.schema.Format != "uuid" {
			continue
		}
		referenceField := findReferenceField(field.getPropertyPath())
		if referenceField == "" {
			for _, id := range slices.Compact(slices.Sorted(maps.Values(foreignIDs))) {
				inputs = append(inputs, []mutation{{field: field, value: id}})
			}
			continue
		}
		reference := mutation{field: field, value: foreignIDs[referenceField]}
		inputs, references = append(inputs, []mutation{reference}), append(references, reference)
		if referenceField != "bandId" {
			recordReferences = append(recordReferences, reference)
		}
	}
	return slices.DeleteFunc(append(inputs, references, recordReferences), func(applied []mutation) bool { return len(applied) == 0 })
}

// listBandRows returns the band's row and its rows in every table that has a band_id.
func (a *actor) listBandRows() map[string][]string {
	queryStrings := func(query string, arguments ...any) []string {
		rows, err := a.server.DB.Query(a.t.Context(), query, arguments...)
		require.NoError(a.t, err)
		values, err := pgx.CollectRows(rows, pgx.RowTo[string])
		require.NoError(a.t, err)
		return values
	}
	bandID := a.getReferenceID("bandId")
	rowsByTable := map[string][]string{"bands": queryStrings("SELECT bands::text FROM bands WHERE id = $1", bandID)}
	for _, table := range queryStrings("SELECT table_name::text FROM information_schema.columns WHERE column_name = 'band_id'") {
		query := "SELECT stored::text FROM " + pgx.Identifier{table}.Sanitize() + " AS stored WHERE band_id = $1 ORDER BY 1"
		rowsByTable[table] = queryStrings(query, bandID)
	}
	return rowsByTable
}

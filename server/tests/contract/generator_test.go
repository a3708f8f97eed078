package contract_test

import (
	"encoding/base64"
	"encoding/json"
	"flag"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"crewsquare/internal/testserver"
)

var (
	seed  = flag.Uint64("seed", 1, "seed of the generated requests and of the mixed workload")
	scale = flag.Int("scale", 1, "multiplier of the number of generated requests and of workload rounds")
)

// edgeValues holds the bounds of every type in the API file, and values just past them.
var edgeValues = []any{
	nil, true, false, []any{}, []any{nil}, map[string]any{},
	0.0, 1.0, 2.0, -1.0, 0.001, 1.005, 10.0, 24.0, 90.0, -180.0, 168.0, 200.0, 99999.0, 2147483647.0, 9007199254740991.0, 1e19, 1e308, 5e-324,
	"", " ", "\u00a0", "a", "a\x00", "\xff", "%_\\", "'\"; --", "=1+1", "?", "@name", "$1", "a\r\nb", "😀 ẞ \u202e 漢", "\u0301", "{{client}}",
	strings.Repeat("😀", 200), strings.Repeat("ﬃ", 200), strings.Repeat("a ", 100), strings.Repeat("漢", 20_000), strings.Repeat("a\n", 10_000),
	"0", "1", "0.001", "0.99999", "999999999", "999999999.999", "999999999999.99", "1e9", "-1", "NaN",
	"a@b.co", "é@é.é", "a..b@[c].d", "UTC", "Local", "Pacific/Kiritimati", "America/Santiago", "../UTC", "JPY", "XXX", "ZZZ",
	"1900-01-01", "2026-02-29", "2026-06-01", "2026-06-07", "2026-06-15", "2026-06-21", "2027-06-01", "2199-12-31",
	"1900-01-01T00:00:00Z", "2026-06-02T12:00:00Z", "2026-06-14T03:00:00Z", "2026-06-15T04:00:00Z", "2026-06-15T12:00:00.9Z",
	"2026-06-15T14:00:00Z", "2026-06-15T15:00:00Z", "2026-06-15T16:00:00Z", "2026-06-15T12:00:00+23:59", "2026-06-15T23:59:60Z",
	"2026-06-17T13:00:00.5Z", "2026-06-18T04:00:00Z", "2199-12-31T23:59:59Z", "0001-01-01T00:00:00Z",
	uuid.Nil.String(), "urn:uuid:" + uuid.Max.String(), "<svg><path d='M1e308 1L-1e308 1'/></svg>",
	encodeCursor(`"a\u0000"`), encodeCursor(`"0000-01-01T00:00:00Z"`), encodeCursor(`"9999-12-31"`), encodeCursor(`9223372036854775807`), encodeCursor(`null`),
}

func encodeCursor(key string) string {
	return base64.RawURLEncoding.EncodeToString([]byte(`{"key":` + key + `}`))
}

// generator makes values for schemas. Most are valid, so that they reach the services.
type generator struct {
	*rand.Rand
	ids []any
}

func pickOne[Item any](random *rand.Rand, items []Item) Item { return items[random.IntN(len(items))] }

func (g generator) generateValue(schema *openapi3.Schema) any {
	switch {
	case g.IntN(8) == 0:
		return pickOne(g.Rand, edgeValues)
	case len(schema.AllOf) == 1:
		return g.generateValue(schema.AllOf[0].Value)
	case len(schema.Enum) > 0:
		return pickOne(g.Rand, schema.Enum)
	case schema.Format == "uuid":
		return pickOne(g.Rand, []any{uuid.NewString(), pickOne(g.Rand, g.ids)})
	case schema.Items != nil:
		items := lo.Times(g.IntN(3), func(int) any { return g.generateValue(schema.Items.Value) })
		return slices.Repeat(items, 1+g.IntN(2))
	case len(schema.Properties) > 0:
		object := testserver.JSON{}
		for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
			object[name] = g.generateValue(schema.Properties[name].Value)
		}
		return object
	}
	for _, index := range g.Perm(len(edgeValues)) {
		if schema.VisitJSON(edgeValues[index]) == nil {
			return edgeValues[index]
		}
	}
	return nil
}

var pathIDPattern = regexp.MustCompile(`/[0-9a-f-]{36}`)

// mutateRequest replaces or removes one body member, query parameter or path id of a valid request.
func (g generator) mutateRequest(o operation, r *request) {
	var mutations []func()
	members, parameters := o.getBodySchema().Properties, o.listQueryParameters()
	for _, name := range slices.Sorted(maps.Keys(members)) {
		replace := func() { r.body[name] = g.generateValue(members[name].Value) }
		mutations = append(mutations, replace, replace, replace, func() { delete(r.body, name) })
	}
	for _, name := range slices.Sorted(maps.Keys(parameters)) {
		replace := func() { r.setParameter(name, fmt.Sprint(g.generateValue(parameters[name]))) }
		mutations = append(mutations, replace, replace, replace, func() { r.setParameter(name) })
	}
	if r.isUpload {
		mutations = append(mutations, func() {
			r.body[pickOne(g.Rand, []string{"id", "workOrderId", "fileName", "file"})] = pickOne(g.Rand, slices.Concat(edgeValues, g.ids))
		})
	}
	if id := pathIDPattern.FindString(r.path); id != "" {
		mutations = append(mutations, func() { r.path = strings.Replace(r.path, id, fmt.Sprint("/", pickOne(g.Rand, g.ids)), 1) })
	}
	if len(mutations) > 0 {
		pickOne(g.Rand, mutations)()
	}
}

func assertNoServerError(t *testing.T, r request, response testserver.Response) {
	t.Helper()
	if response.Status >= http.StatusInternalServerError {
		t.Errorf("-seed=%d: status is %d for %s %.300s %.600s", *seed, response.Status, r.method, r.path, lo.Must(json.Marshal(r.body)))
	}
}

func TestGeneratedRequestsCauseNoServerError(t *testing.T) {
	const requestsPerOperation, operationsPerCompany = 12, 12
	server := newServer(t)
	random := rand.New(rand.NewPCG(*seed, 0))
	operations := slices.Concat(publicOperations, sessionOperations)

	for range *scale {
		random.Shuffle(len(operations), func(i, j int) { operations[i], operations[j] = operations[j], operations[i] })
		// Operations share a company, so that each also reads the edge values that the others stored.
		for group := range slices.Chunk(operations, operationsPerCompany) {
			s := newFullScenario(t, server)
			names := slices.Sorted(maps.Keys(s.idsByName))
			g := generator{Rand: random, ids: lo.Map(names, func(name string, _ int) any { return s.idsByName[name].String() })}
			for range requestsPerOperation {
				for _, o := range group {
					r := s.buildRequest(o, nil)
					for range 1 + g.IntN(2) {
						g.mutateRequest(o, &r)
					}
					caller := pickOne(g.Rand, lo.CoalesceSliceOrEmpty(o.allowed, everyEmployee))
					assertNoServerError(t, r, r.send(s.users[caller].Client))
				}
			}
			for _, o := range readOperations {
				r := s.buildRequest(o, nil)
				assertNoServerError(t, r, r.send(s.users[o.allowed[0]].Client))
			}
		}
	}
}

func TestMalformedBodyIsAClientError(t *testing.T) {
	s := newFullScenario(t, newServer(t))
	const form = "multipart/form-data; boundary=x"
	bodies := []struct{ contentType, content string }{
		{"application/json", ""}, {"application/json", "null"}, {"application/json", `{"id":`}, {"application/json", "\xff\x00"},
		{"application/json", strings.Repeat("[", 20_000)}, {"", "{}"}, {"text/csv", "a,b"}, {"application/x-www-form-urlencoded", "id=%"},
		{"multipart/form-data", "--x--"}, {form, ""}, {form, "--x--"}, {form, "--x\r\nContent-Disposition: form-data; name=file\r\n\r\ntruncated"},
	}

	forEachOperation(t, slices.Concat(publicOperations, employeeOperations), func(t *testing.T, o operation) {
		if o.body == "" {
			return
		}
		r := s.buildRequest(o, nil)
		for _, body := range bodies {
			response := s.users[lo.FirstOr(o.allowed, admin)].Send(r.method, r.path, body.contentType, []byte(body.content))
			if response.Status != http.StatusBadRequest && response.Status != http.StatusUnprocessableEntity {
				t.Errorf("status is %d for %.80q, expected 400 or 422", response.Status, body)
			}
		}
	})
}

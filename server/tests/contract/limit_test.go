package contract_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/apperror"
	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

const mebibyte = 1 << 20

// assertOverLimit checks that response refuses expectedField and names expectedLimit.
func assertOverLimit(t *testing.T, response testserver.Response, expectedField string, expectedLimit int64) {
	t.Helper()
	var problem struct{ Errors []apperror.FieldError }
	require.NoError(t, json.Unmarshal(response.Body, &problem), "%.300s", response.Body)
	require.NotEmpty(t, problem.Errors, "%s: %.300s", expectedField, response.Body)
	assert.Contains(t, []int{http.StatusRequestEntityTooLarge, http.StatusUnprocessableEntity}, response.Status)
	assert.Equal(t, expectedField, problem.Errors[0].Field)
	assert.Equal(t, expectedLimit, lo.FromPtr(problem.Errors[0].Limit), expectedField)
}

// sendFunc sends an operation's valid request, after change, as an allowed caller.
type sendFunc func(change func(*request)) testserver.Response

// checkRefusals runs test for each operation, and then checks that nothing was stored.
func checkRefusals(t *testing.T, test func(*testing.T, operation, sendFunc)) {
	s := newFullScenario(t, newServer(t))
	expectedRows := s.readRows()
	requestCount := 0

	forEachOperation(t, employeeOperations, func(t *testing.T, o operation) {
		test(t, o, func(change func(*request)) testserver.Response {
			requestCount++
			changed := s.buildRequest(o, nil)
			change(&changed)
			return changed.send(s.users[o.allowed[0]].Client)
		})
	})

	assert.Positive(t, requestCount)
	assert.Equal(t, expectedRows, s.readRows())
}

var maxLengthsByMember = map[string]int64{
	"name": 200, "companyName": 200, "title": 200, "signerName": 200, "email": 200, "phone": 200, "recipient": 200,
	"address": 20_000, "body": 20_000, "description": 20_000, "editReason": 20_000, "instructions": 20_000, "message": 20_000,
	"notes": 20_000, "quoteTerms": 20_000, "reason": 20_000, "terms": 20_000, "text": 20_000,
}

func TestTextPastItsLimitIsRefused(t *testing.T) {
	checkRefusals(t, func(t *testing.T, o operation, send sendFunc) {
		for name, limit := range lo.PickByKeys(maxLengthsByMember, lo.Keys(o.getBodySchema().Properties)) {
			assertOverLimit(t, send(func(r *request) { r.body[name] = strings.Repeat("é", int(limit)+1) }), name, limit)
		}
	})
}

func TestNULInAnyTextIsRefusedWithItsField(t *testing.T) {
	checkRefusals(t, func(t *testing.T, o operation, send sendFunc) {
		for name, property := range o.getBodySchema().Properties {
			if property.Value.Type.Is(openapi3.TypeString) {
				response := send(func(r *request) { r.body[name] = "a\x00b" })

				assertStatus(t, http.StatusUnprocessableEntity, response, name)
				assert.Contains(t, string(response.Body), `"field":"`+name+`"`)
			}
		}
	})
}

func TestJSONBodyPastOneMebibyteIsRefused(t *testing.T) {
	padding := strings.Repeat("a", mebibyte)
	checkRefusals(t, func(t *testing.T, o operation, send sendFunc) {
		if o.body != "" && len(o.getBodySchema().Properties) > 0 {
			assertOverLimit(t, send(func(r *request) { r.body["padding"] = padding }), "body", mebibyte)
		}
	})
}

func TestPagePast200RowsIsRefused(t *testing.T) {
	checkRefusals(t, func(t *testing.T, o operation, send sendFunc) {
		if o.listQueryParameters()["cursor"] != nil {
			assertOverLimit(t, send(func(r *request) { r.setParameter("limit", "201") }), "limit", 200)
		}
	})
}

func TestRangePast366DaysIsRefused(t *testing.T) {
	checkRefusals(t, func(t *testing.T, o operation, send sendFunc) {
		// A list is bounded by its page size instead.
		if parameters := o.listQueryParameters(); parameters["to"] != nil && parameters["cursor"] == nil {
			assertOverLimit(t, send(func(r *request) { r.setParameter("to", "2027-06-02") }), "to", 366)
		}
	})
}

func TestRangePast366DaysInABodyIsRefused(t *testing.T) {
	checkRefusals(t, func(t *testing.T, o operation, send sendFunc) {
		if o.getKey() == "POST /time-entries/approve-unflagged" {
			assertOverLimit(t, send(func(r *request) { r.body["from"], r.body["to"] = "2026-06-01", "2027-06-02" }), "to", 366)
		}
	})
}

func TestUploadPastItsLimitIsRefused(t *testing.T) {
	limitsByKey := map[string]int64{"POST /attachments": 25 * mebibyte, "POST /updates/:id/photos": 25 * mebibyte, "POST /contacts/import": 10 * mebibyte}
	checkRefusals(t, func(t *testing.T, o operation, send sendFunc) {
		if limit, ok := limitsByKey[o.getKey()]; ok {
			assertOverLimit(t, send(func(r *request) { r.body["file"] = strings.Repeat("a", int(limit)+1) }), "file", limit)
		}
	})
}

func TestContactFilePast20000RowsIsRefused(t *testing.T) {
	checkRefusals(t, func(t *testing.T, o operation, send sendFunc) {
		if o.getKey() == "POST /contacts/import" {
			assertOverLimit(t, send(func(r *request) { r.body["file"] = "Name\n" + strings.Repeat("Ann\n", 20_001) }), "file", 20_000)
		}
	})
}

func buildQuoteLines(lineCount int, unitPrice string) []testserver.JSON {
	return lo.Times(lineCount, func(int) testserver.JSON {
		return testserver.JSON{"id": uuid.New(), "description": "Unit", "quantity": "1", "unitPrice": unitPrice, "taxRate": "0"}
	})
}

func TestQuotePastItsLineOrTotalLimitIsRefused(t *testing.T) {
	checkRefusals(t, func(t *testing.T, o operation, send sendFunc) {
		if o.getBodySchema().Properties["lines"] != nil {
			assertOverLimit(t, send(func(r *request) { r.body["lines"] = buildQuoteLines(501, "1") }), "lines", 500)
			assertOverLimit(t, send(func(r *request) { r.body["lines"] = buildQuoteLines(2, "500000000000") }), "total", 1e12)
		}
	})
}

func TestEleventhPhotoOfAnUpdateIsRefused(t *testing.T) {
	s := newScenario(t, newServer(t))
	addPhoto := func() testserver.Response {
		return s.buildRequest(operation{route: "POST /updates/{update}/photos", body: photoBody}, nil).send(s.users[linkedField].Client)
	}
	for range 10 {
		addPhoto().RequireStatus(http.StatusCreated)
	}
	expectedRows := s.readRows()

	assertOverLimit(t, addPhoto(), "file", 10)

	assert.Equal(t, expectedRows, s.readRows())
}

func TestExportsHoldMoreRowsThanAPage(t *testing.T) {
	const rowCount = 201
	company := newServer(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	for range rowCount {
		company.CreateContact(func(contact *model.Contact) { contact.Name = "Exported" })
		user := company.CreateUser("Exported", model.RoleField)
		company.CreateTimeEntry(user, workOrder, "2026-06-12T13:00:00Z", "2026-06-12T16:00:00Z")
	}

	for _, path := range []string{"/contacts/export", "/reports/export?from=2026-06-08&to=2026-06-14", "/reports/entries/export?from=2026-06-08&to=2026-06-14"} {
		actual := company.Admin.Get(path).RequireStatus(http.StatusOK).Body

		assert.Equal(t, rowCount, strings.Count(string(actual), "Exported"), path)
	}
}

package contract_test

import (
	"crypto/rand"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/config"
	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

// scenario is a company of its own, whose records are created as requests name them.
type scenario struct {
	*testserver.Company
	t     *testing.T
	users map[caller]*testserver.User
	// marker is a word that is in the text of this company's records and of no other's.
	marker    string
	idsByName map[string]uuid.UUID
}

func newServer(t *testing.T) *testserver.Server {
	return testserver.New(t, testserver.NewMailbox(t).Configure, disableSynchronousCommit)
}

// disableSynchronousCommit keeps the thousands of commits here from waiting for the disk.
func disableSynchronousCommit(settings *config.Config) {
	address := lo.Must(url.Parse(settings.DatabaseURL))
	query := address.Query()
	query.Set("synchronous_commit", "off")
	address.RawQuery = query.Encode()
	settings.DatabaseURL = address.String()
}

// newScenario gives the records to a field user.
func newScenario(t *testing.T, server *testserver.Server) *scenario {
	return newScenarioWithOwner(t, server, model.RoleField)
}

func newScenarioWithOwner(t *testing.T, server *testserver.Server, ownerRole model.Role) *scenario {
	company := server.CreateCompany()
	marker := strings.ToLower(rand.Text())
	owner := company.CreateUser(marker, ownerRole)
	require.NoError(t, server.DB.Exec("UPDATE companies SET period_anchor = '2026-06-15', pay_period_days = 7 WHERE id = ?", company.ID).Error)

	// With no email, the contact would get a new version from the scenario's emailed quote.
	contact := company.CreateContact(func(row *model.Contact) { row.Name, row.Email = marker, "client@example.com" })
	project := company.CreateProject(func(row *model.Project) { row.Name, row.ContactID = marker, contact.ID })
	workOrder := company.CreateWorkOrder(func(row *model.WorkOrder) { row.Title, row.ProjectID = marker, project.ID })
	item := testserver.Insert(server, model.ChecklistItem{ID: uuid.New(), CompanyID: company.ID, WorkOrderID: workOrder.ID, Text: marker})
	assignment := company.CreateAssignment(owner, workOrder, "2026-06-16T13:00:00Z", "2026-06-16T16:00:00Z")
	return &scenario{
		Company: company, t: t, marker: marker,
		users: map[caller]*testserver.User{admin: company.Admin, office: company.Office, linkedField: owner, unlinkedField: company.Field},
		idsByName: map[string]uuid.UUID{
			"owner": owner.ID, "contact": contact.ID, "project": project.ID,
			"workOrder": workOrder.ID, "checklistItem": item.ID, "assignment": assignment.ID,
		},
	}
}

// newFullScenario has a record of every kind.
func newFullScenario(t *testing.T, server *testserver.Server) *scenario {
	s := newScenario(t, server)
	s.createAllRecords()
	return s
}

func (s *scenario) createAllRecords() {
	for _, name := range slices.Sorted(maps.Keys(stepsByRecord)) {
		s.getID(name)
	}
}

func (s *scenario) getID(name string) uuid.UUID {
	if id, ok := s.idsByName[name]; ok {
		return id
	}
	require.Contains(s.t, stepsByRecord, name)
	ids := map[string]uuid.UUID{"self": uuid.New(), "nested": uuid.New()}
	for _, step := range stepsByRecord[name] {
		response := s.buildRequest(operation{route: step.route, body: step.body}, ids).send(s.users[step.caller].Client)
		require.Less(s.t, response.Status, http.StatusMultipleChoices, "create %s: %s: %s", name, step.route, response.Body)
	}
	s.idsByName[name] = ids["self"]
	return ids["self"]
}

// request is an operation with its placeholders filled in.
type request struct {
	method, path string
	body         testserver.JSON
	isUpload     bool
}

// buildRequest takes ids from overrides first, then from the scenario.
func (s *scenario) buildRequest(o operation, overrides map[string]uuid.UUID) request {
	fillPlaceholders := func(template string) string {
		return placeholderPattern.ReplaceAllStringFunc(template, func(placeholder string) string {
			name := strings.Trim(placeholder, "{}")
			switch id, isOverridden := overrides[name]; {
			case isOverridden:
				return id.String()
			case name == "text":
				return s.marker
			case name == "self" || name == "new":
				return uuid.NewString()
			}
			return s.getID(name).String()
		})
	}
	var built request
	built.method, built.path, _ = strings.Cut(fillPlaceholders(o.route), " ")
	if o.body != "" {
		require.NoError(s.t, json.Unmarshal([]byte(fillPlaceholders(o.body)), &built.body), o.route)
	}
	_, built.isUpload = built.body["file"]
	return built
}

func (r *request) setParameter(name string, values ...string) {
	address := lo.Must(url.Parse(r.path))
	query := address.Query()
	query[name] = values
	address.RawQuery = query.Encode()
	r.path = address.String()
}

func (r request) send(client *testserver.Client) testserver.Response {
	switch {
	case r.isUpload:
		fields := lo.MapValues(r.body, func(value any, _ string) string { return fmt.Sprint(value) })
		return client.Upload(r.path, lo.OmitByKeys(fields, []string{"file"}), "upload", []byte(fields["file"]))
	case r.body == nil:
		return client.SendJSON(r.method, r.path, nil)
	}
	return client.SendJSON(r.method, r.path, r.body)
}

// readRows returns the text of each of the company's rows, by table.
func (s *scenario) readRows() map[string][]string {
	var tableNames []string
	require.NoError(s.t, s.Server.DB.Raw("SELECT attrelid::regclass::text FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid "+
		"WHERE attname = 'company_id' AND relkind = 'r' ORDER BY 1").Scan(&tableNames).Error)
	query := "SELECT 'companies' AS name, stored::text AS text FROM companies stored WHERE id = $1"
	for _, tableName := range tableNames {
		query += fmt.Sprintf(" UNION ALL SELECT '%[1]s', stored::text FROM %[1]s stored WHERE company_id = $1", tableName)
	}
	var rows []struct{ Name, Text string }
	require.NoError(s.t, s.Server.DB.Raw(query+" ORDER BY 1, 2", s.ID).Scan(&rows).Error)
	rowsByTable := map[string][]string{}
	for _, row := range rows {
		rowsByTable[row.Name] = append(rowsByTable[row.Name], row.Text)
	}
	return rowsByTable
}

func assertSuccess(t *testing.T, response testserver.Response, description any) {
	t.Helper()
	if response.Status >= http.StatusMultipleChoices {
		t.Errorf("%v: status is %d, expected 2xx: %s", description, response.Status, response.Body)
	}
}

func assertStatus(t *testing.T, expected int, response testserver.Response, description any) {
	t.Helper()
	if response.Status != expected {
		t.Errorf("%v: status is %d, expected %d: %.300s", description, response.Status, expected, response.Body)
	}
}

// forEachOperation runs test as a subtest for each of the operations.
func forEachOperation(t *testing.T, operations []operation, test func(*testing.T, operation)) {
	for _, o := range operations {
		t.Run(o.route, func(t *testing.T) { test(t, o) })
	}
}

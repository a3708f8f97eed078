package workorder_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

func setCoordinates(workOrder *model.WorkOrder) {
	workOrder.Lat, workOrder.Lng = new(45.5), new(-122.6)
}

func saveLocation(user *testserver.User, id uuid.UUID) testserver.Response {
	return user.Put(getPath(id)+"/site-location", testserver.JSON{"lat": 40.7, "lng": -74, "occurredAt": pastStart})
}

func TestAddressDefaultsToTheClients(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	contact := company.CreateContact(func(contact *model.Contact) { contact.Address = "7 Elm Ct" })
	project := company.CreateProject(func(project *model.Project) { project.ContactID = contact.ID })

	assert.Equal(t, "7 Elm Ct", createWorkOrder(company, project.ID, nil).Address)
}

func TestCoordinatesCarryOverAtTheSameAddressOnly(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	for _, test := range []struct {
		fields      testserver.JSON
		expectedLat *float64
	}{
		{nil, new(45.5)},
		{testserver.JSON{"address": "418 Alder St"}, new(45.5)},
		{testserver.JSON{"address": "7 Elm Ct"}, nil},
		{testserver.JSON{"lat": nil, "lng": nil}, nil},
		{testserver.JSON{"lat": 0, "lng": 0}, new(0.0)},
	} {
		projectID := company.CreateWorkOrder(setCoordinates).ProjectID

		assert.Equal(t, test.expectedLat, createWorkOrder(company, projectID, test.fields).Lat, "fields %v", test.fields)
	}
}

func TestLatitudeNeedsALongitude(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	company.Office.Patch(getPath(company.CreateWorkOrder().ID), testserver.JSON{"version": 1, "lat": 45.5}).RequireFieldError("lat", "invalid")
}

func TestFormerCrewCanSaveTheLocation(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	company.CreateAssignment(company.Field, workOrder, pastStart, pastEnd, testserver.CancelAssignment)

	saveLocation(company.Field, workOrder.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, new(40.7), getWorkOrder(company.Office, workOrder.ID).Lat)
}

func TestFieldUserNeverAssignedCannotSaveTheLocation(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	saveLocation(company.Field, company.CreateWorkOrder().ID).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestSavedLocationReachesWorkOrdersAtTheSameAddress(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	sameSite := company.CreateWorkOrder(testserver.SetProject(workOrder.ProjectID))
	otherSite := company.CreateWorkOrder(testserver.SetProject(workOrder.ProjectID), func(row *model.WorkOrder) { row.Address = "7 Elm Ct" })

	saveLocation(company.Office, workOrder.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, new(40.7), getWorkOrder(company.Office, sameSite.ID).Lat)
	assert.Nil(t, getWorkOrder(company.Office, otherSite.ID).Lat)
}

func TestSavedLocationReplacesNoCoordinates(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder(setCoordinates)

	saveLocation(company.Office, workOrder.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, new(45.5), getWorkOrder(company.Office, workOrder.ID).Lat)
}

func TestReplayedLocationDoesNotUndoARemoval(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	saveLocation(company.Office, workOrder.ID).RequireStatus(http.StatusNoContent)
	company.Office.Patch(getPath(workOrder.ID), testserver.JSON{"version": 2, "lat": nil, "lng": nil}).RequireStatus(http.StatusOK)

	saveLocation(company.Office, workOrder.ID).RequireStatus(http.StatusNoContent)

	assert.Nil(t, getWorkOrder(company.Office, workOrder.ID).Lat)
}

package projectupdate_test

import (
	"bytes"
	"image"
	"image/png"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

// fixture is a company whose field user is assigned to the work order.
type fixture struct {
	*testserver.Company
	workOrder  model.WorkOrder
	assignment model.Assignment
}

func newFixture(t *testing.T) fixture {
	f := fixture{Company: testserver.New(t).CreateCompany()}
	f.workOrder = f.CreateWorkOrder()
	f.assignment = f.assignUser(f.Field, f.workOrder)
	return f
}

func (f fixture) assignUser(user *testserver.User, workOrder model.WorkOrder) model.Assignment {
	return f.CreateAssignment(user, workOrder, "2026-06-15T08:00:00-04:00", "2026-06-15T16:00:00-04:00")
}

func (f fixture) createSiblingWorkOrder() model.WorkOrder {
	return f.CreateWorkOrder(testserver.SetProject(f.workOrder.ProjectID))
}

// sendUpdate posts to the work order, a second after the previous update. A nil value in fields removes that field.
func (f fixture) sendUpdate(user *testserver.User, fields testserver.JSON) testserver.Response {
	f.Server.AdvanceTime(time.Second)
	body := testserver.JSON{"id": uuid.New(), "projectId": f.workOrder.ProjectID, "workOrderId": f.workOrder.ID, "text": "Units are in"}
	return user.Post("/updates", lo.OmitByValues(lo.Assign(body, fields), []any{nil}))
}

func (f fixture) createUpdate(user *testserver.User, fields testserver.JSON) openapi.Update {
	return testserver.Decode[openapi.Update](f.sendUpdate(user, fields))
}

func getPath(update openapi.Update) string { return "/updates/" + update.ID.String() }

func getUpdate(user *testserver.User, update openapi.Update) openapi.Update {
	return testserver.Decode[openapi.Update](user.Get(getPath(update)))
}

func getTexts(updates []openapi.Update) []string {
	return lo.Map(updates, func(update openapi.Update, _ int) string { return update.Text })
}

func listTexts(user *testserver.User, query string) []string {
	return getTexts(testserver.Decode[openapi.UpdateList](user.Get("/updates" + query)).Items)
}

func encodePhoto() []byte {
	var content bytes.Buffer
	lo.Must0(png.Encode(&content, image.NewGray(image.Rect(0, 0, 4, 3))))
	return content.Bytes()
}

func uploadPhoto(user *testserver.User, update openapi.Update, id uuid.UUID) testserver.Response {
	return user.Upload(getPath(update)+"/photos", map[string]string{"id": id.String()}, "site.png", encodePhoto())
}

package contract_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

// Operators' scripts rely on these routes and members. "items." leads into the first item of a list.
var expectedMembersByRoute = map[string]string{
	"GET /me":                      "id companyId name email phone role hourlyRate active version",
	"GET /company":                 "id name version timeZone currency periodAnchor payPeriodDays overtimeDailyHours overtimeWeeklyHours",
	"GET /employees":               "nextCursor items.id items.name items.role items.hourlyRate items.active",
	"GET /contacts":                "nextCursor items.id items.companyId items.name items.type items.createdAt items.version",
	"GET /quotes":                  "nextCursor items.id items.contactId items.number items.status items.total",
	"GET /quotes/{quote}":          "subtotal taxTotal total createdAt lines.id lines.quoteId lines.description lines.quantity lines.unitPrice lines.taxRate lines.sortOrder",
	"GET /projects":                "nextCursor items.id items.contactId items.name items.status items.createdAt",
	"GET /work-orders":             "nextCursor items.id items.projectId items.title items.status",
	"GET /assignments":             "nextCursor items.id items.workOrderId items.employeeId items.start items.end items.status",
	"GET /jobs":                    "nextCursor items.id",
	"GET /notifications":           "nextCursor items.text",
	"GET /time-entries":            "nextCursor items.id items.employeeId items.workOrderId items.start items.source items.status items.flags",
	"GET /documents":               "nextCursor items.id items.projectId items.title items.status",
	"GET /documents/{document}":    "body version",
	"GET /signatures":              "nextCursor items.id items.documentId items.signerName items.signedAt items.capturedBy",
	"GET /signatures/{signature}":  "strokesSvg",
	"GET /updates":                 "nextCursor items.id items.projectId items.workOrderId items.authorId items.text items.photoUrls items.createdAt",
	"GET /attachments":             "nextCursor items.id items.workOrderId items.fileUrl items.fileName items.mimeType",
	"GET /work-orders/{workOrder}": "instructions address plannedStart plannedEnd estimatedHours",
	"GET /reports?" + reportRange: "employees.employeeId employees.name employees.assignedSeconds employees.workedSeconds " +
		"employees.regularSeconds employees.overtimeSeconds employees.regularPay employees.overtimePay employees.totalPay",
}

func TestResponsesKeepTheirFixedMemberNames(t *testing.T) {
	s := newScenarioWithOwner(t, newServer(t), model.RoleAdmin)
	s.createAllRecords()
	s.Office.Patch("/work-orders/"+s.getID("workOrder").String(), testserver.JSON{"version": 1, "title": "Causes a notice"})

	for route, expectedMembers := range expectedMembersByRoute {
		body := testserver.Decode[testserver.JSON](s.buildRequest(operation{route: route}, nil).send(s.users[linkedField].Client))
		for member := range strings.FieldsSeq(expectedMembers) {
			object := body
			if listName, name, isNested := strings.Cut(member, "."); isNested {
				items, _ := body[listName].([]any)
				object, _ = lo.FirstOrEmpty(items).(testserver.JSON)
				member = name
			}
			assert.Contains(t, lo.Keys(object), member, route)
		}
	}
}

func TestReportExportIsUTF8WithAByteOrderMark(t *testing.T) {
	response := newScenario(t, newServer(t)).Admin.Get("/reports/export?" + reportRange)

	assert.True(t, strings.HasPrefix(string(response.Body), "\uFEFF"), "%q", response.Body)
}

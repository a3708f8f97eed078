package contract_test

// step is a request that builds a record. In it, {self} is that record's id, and
// {nested} is the id of another record that the same steps create.
type step struct {
	caller      caller
	route, body string
}

// stepsByRecord says how a scenario creates each record on its first use. The records owner,
// contact, project, workOrder, checklistItem and assignment exist from the start.
var stepsByRecord = map[string][]step{
	"employee": {{admin, "POST /employees", employeeBody}},
	"archivedEmployee": {
		{admin, "POST /employees", employeeBody},
		{admin, "POST /assignments", `{"id": "{new}", "workOrderId": "{workOrder}", "employeeId": "{self}", ` + wednesday + `}`},
		{admin, "DELETE /employees/{self}", ""},
	},
	"unusedContact": {{office, "POST /contacts", contactBody}},
	"archivedContact": {
		{office, "POST /contacts", contactBody},
		{office, "POST /quotes", `{"id": "{nested}", "contactId": "{self}", ` + quoteLines + `}`},
		{office, "POST /quotes/{nested}/mark-sent", ""},
		{admin, "DELETE /contacts/{self}", ""},
	},
	"requirement": {{office, "POST /requirements", requirementBody}},
	"quote":       {{office, "POST /quotes", quoteBody}},
	"sentQuote": {
		{office, "POST /quotes", quoteBody},
		{office, "POST /quotes/{self}/emails", `{"id": "{new}", "recipient": "{text}@example.com"}`},
	},
	"acceptedQuote": {
		{office, "POST /quotes", quoteBody}, {office, "POST /quotes/{self}/mark-sent", ""}, {office, "POST /quotes/{self}/accept", ""},
	},
	"unusedProject": {{office, "POST /projects", projectBody}},
	"archivedProject": {
		{office, "POST /projects", projectBody},
		{office, "POST /documents", `{"id": "{nested}", "projectId": "{self}", "title": "{text}", "body": "{text}"}`},
		{office, "POST /documents/{nested}/request-signature", ""},
		{admin, "DELETE /projects/{self}", ""},
	},
	"phase":           {{office, "POST /plan-phases", phaseBody}},
	"unusedWorkOrder": {{office, "POST /work-orders", workOrderBody}},
	"archivedWorkOrder": {
		{office, "POST /work-orders", workOrderBody},
		{office, "POST /assignments", `{"id": "{new}", "workOrderId": "{self}", "employeeId": "{employee}", ` + wednesday + `}`},
		{office, "DELETE /work-orders/{self}", ""},
	},
	"attachment":    {{office, "POST /attachments", attachmentBody}},
	"template":      {{office, "POST /document-templates", templateBody}},
	"draftDocument": {{office, "POST /documents", documentBody}},
	"document":      {{office, "POST /documents", documentBody}, {office, "POST /documents/{self}/request-signature", ""}},
	"archivedDocument": {
		{office, "POST /documents", documentBody}, {office, "POST /documents/{self}/request-signature", ""}, {office, "DELETE /documents/{self}", ""},
	},
	"signedDocument": {
		{office, "POST /documents", documentBody},
		{office, "POST /documents/{self}/request-signature", ""},
		{linkedField, "POST /documents/{self}/signatures", `{"id": "{new}", ` + signatureMembers + `}`},
	},
	"signature": {{linkedField, "POST /documents/{signedDocument}/signatures", signatureBody}},
	"update":    {{linkedField, "POST /updates", updateBody}},
	"photo":     {{linkedField, "POST /updates/{update}/photos", photoBody}},
	"timeOff":   {{office, "POST /time-off", timeOffBody}},
	"entry":     {{linkedField, "POST /time-entries", entryBody}},
	"timer":     {{linkedField, "POST /time-entries/start", timerBody}},
	"closing": {
		{linkedField, "POST /time-entries", `{"id": "{nested}", "workOrderId": "{workOrder}", "start": "2026-06-02T11:00:00Z", "end": "2026-06-02T21:00:00Z"}`},
		{admin, "POST /time-entries/{nested}/approve", ""},
		{admin, "POST /pay-period-closings", closingBody},
	},
}

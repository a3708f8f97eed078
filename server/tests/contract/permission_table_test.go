package contract_test

const (
	reportRange = "from=2026-06-01&to=2026-06-21"
	wednesday   = `"start": "2026-06-17T13:00:00Z", "end": "2026-06-17T16:00:00Z"`

	employeeBody    = `{"id": "{self}", "name": "{text}", "email": "{new}@example.com", "role": "field", "hourlyRate": "617.43"}`
	contactBody     = `{"id": "{self}", "name": "{text}", "type": "client"}`
	requirementBody = `{"id": "{self}", "contactId": "{contact}", "description": "{text}", "quantity": "2"}`
	quoteLines      = `"lines": [{"id": "{new}", "description": "{text}", "quantity": "2", "unitPrice": "150.00", "taxRate": "0.1"}]`
	quoteBody       = `{"id": "{self}", "contactId": "{contact}", ` + quoteLines + `}`
	emailBody       = `{"id": "{self}", "recipient": "{text}@example.com"}`
	projectBody     = `{"id": "{self}", "contactId": "{contact}", "name": "{text}"}`
	phaseBody       = `{"id": "{self}", "projectId": "{project}", "name": "{text}", "start": "2026-06-15", "end": "2026-06-19"}`
	workOrderBody   = `{"id": "{self}", "projectId": "{project}", "title": "{text}", "instructions": "", "address": "",
		"plannedStart": "2026-06-16T13:00:00Z", "plannedEnd": "2026-06-16T21:00:00Z", "estimatedHours": 8}`
	attachmentBody   = `{"id": "{self}", "workOrderId": "{workOrder}", "file": "{text}"}`
	templateBody     = `{"id": "{self}", "title": "{text}", "body": "{text}"}`
	documentBody     = `{"id": "{self}", "projectId": "{project}", "title": "{text}", "body": "{text}"}`
	signatureMembers = `"documentVersion": 1, "signerName": "{text}", "signedAt": "2026-06-15T15:00:00Z",
		"strokesSvg": "<svg viewBox='0 0 300 100'><path d='M10 80L120 30'/></svg>"`
	signatureBody  = `{"id": "{self}", ` + signatureMembers + `}`
	updateBody     = `{"id": "{self}", "projectId": "{project}", "workOrderId": "{workOrder}", "text": "{text}"}`
	photoBody      = `{"id": "{self}", "file": "GIF89a {text}"}`
	assignmentBody = `{"id": "{self}", "workOrderId": "{workOrder}", "employeeId": "{employee}", ` + wednesday + `}`
	timeOffBody    = `{"id": "{self}", "employeeId": "{employee}", "startDate": "2026-06-19", "endDate": "2026-06-19", "type": "sick", "note": "{text}"}`
	entryBody      = `{"id": "{self}", "workOrderId": "{workOrder}", "start": "2026-06-15T12:00:00Z", "end": "2026-06-15T14:00:00Z"}`
	timerBody      = `{"id": "{self}", "workOrderId": "{workOrder}", "occurredAt": "2026-06-15T15:00:00Z"}`
	closingBody    = `{"id": "{self}", "from": "2026-06-01", "to": "2026-06-07"}`
)

var companyOperations = []operation{
	{"GET /me", everyEmployee, ""},
	{"PUT /me/push-token", everyEmployee, `{"pushToken": "{text}"}`},
	{"POST /auth/sign-out", everyEmployee, ""},
	{"GET /company", everyEmployee, ""},
	{"PATCH /company", adminOnly, `{"version": 1, "timeZone": "America/Denver", "periodAnchor": "2026-06-14", "payPeriodDays": 14,
		"overtimeDailyHours": null, "overtimeWeeklyHours": 38}`},
	{"GET /alerts", officeAndAdmin, ""},
	{"GET /notifications", everyEmployee, ""},
	{"POST /notifications/read", everyEmployee, `{"throughSequence": 1000000}`},
	{"GET /emails?referenceId={sentQuote}", officeAndAdmin, ""},
	{"GET /employees", officeAndAdmin, ""},
	{"POST /employees", adminOnly, employeeBody},
	{"GET /employees/{owner}", officeAndAdmin, ""},
	{"PATCH /employees/{employee}", adminOnly, `{"version": 1, "hourlyRate": "31.00", "rateEffectiveDate": "2026-06-15", "active": false}`},
	{"DELETE /employees/{employee}", adminOnly, ""},
	{"DELETE /employees/{owner}", adminOnly, ""},
	{"POST /employees/{archivedEmployee}/restore", adminOnly, ""},
}

var salesOperations = []operation{
	{"GET /contacts?search={text}", everyEmployee, ""},
	{"POST /contacts", officeAndAdmin, contactBody},
	{"GET /contacts/duplicates?name={text}", officeAndAdmin, ""},
	{"GET /contacts/export", officeAndAdmin, ""},
	{"POST /contacts/import", officeAndAdmin, `{"file": "Name\nImported {text}"}`},
	{"POST /contacts/import?dryRun=true", officeAndAdmin, `{"file": "Name\nImported {text}"}`},
	{"GET /contacts/{contact}", linkedOrOffice, ""},
	{"GET /contacts/{unusedContact}", officeAndAdmin, ""},
	{"PATCH /contacts/{contact}", officeAndAdmin, `{"version": 1, "name": "Edited"}`},
	{"DELETE /contacts/{contact}", adminOnly, ""},
	{"DELETE /contacts/{unusedContact}", adminOnly, ""},
	{"GET /contacts/{contact}/dependents", adminOnly, ""},
	{"POST /contacts/{archivedContact}/restore", adminOnly, ""},
	{"GET /requirements?contactId={contact}", officeAndAdmin, ""},
	{"POST /requirements", officeAndAdmin, requirementBody},
	{"GET /requirements/{requirement}", officeAndAdmin, ""},
	{"PATCH /requirements/{requirement}", officeAndAdmin, `{"version": 1, "quantity": "3"}`},
	{"DELETE /requirements/{requirement}", officeAndAdmin, ""},
	{"GET /quotes", officeAndAdmin, ""},
	{"POST /quotes", officeAndAdmin, quoteBody},
	{"GET /quotes/suggestions", officeAndAdmin, ""},
	{"GET /quotes/{quote}", officeAndAdmin, ""},
	{"PATCH /quotes/{quote}", officeAndAdmin, `{"version": 1, ` + quoteLines + `}`},
	{"DELETE /quotes/{quote}", officeAndAdmin, ""},
	{"GET /quotes/{quote}/pdf", officeAndAdmin, ""},
	{"POST /quotes/{quote}/emails", officeAndAdmin, emailBody},
	{"POST /quotes/{quote}/mark-sent", officeAndAdmin, ""},
	{"POST /quotes/{quote}/duplicate", officeAndAdmin, `{"id": "{self}", "contactId": "{unusedContact}"}`},
	{"POST /quotes/{sentQuote}/accept", officeAndAdmin, ""},
	{"POST /quotes/{sentQuote}/decline", officeAndAdmin, ""},
	{"POST /quotes/{sentQuote}/revise", officeAndAdmin, `{"id": "{self}"}`},
	{"POST /quotes/{acceptedQuote}/convert", officeAndAdmin, `{"id": "{self}", "name": "{text}"}`},
}

var projectOperations = []operation{
	{"GET /projects", everyEmployee, ""},
	{"POST /projects", officeAndAdmin, projectBody},
	{"POST /projects", officeAndAdmin, `{"id": "{self}", "contactId": "{contact}", "name": "{text}", "quoteId": "{acceptedQuote}",
		"copyFrom": {"projectId": "{project}", "startDate": "2026-07-01"}}`},
	{"GET /projects/{project}", linkedOrOffice, ""},
	{"PATCH /projects/{project}", officeAndAdmin, `{"version": 1, "contactId": "{unusedContact}", "status": "cancelled"}`},
	{"DELETE /projects/{project}", adminOnly, ""},
	{"DELETE /projects/{unusedProject}", adminOnly, ""},
	{"POST /projects/{archivedProject}/restore", adminOnly, ""},
	{"PUT /projects/{project}/phase-order", officeAndAdmin, `{"phaseIds": ["{phase}"]}`},
	{"POST /plan-phases", officeAndAdmin, phaseBody},
	{"PATCH /plan-phases/{phase}", officeAndAdmin, `{"version": 1, "done": true}`},
	{"DELETE /plan-phases/{phase}", officeAndAdmin, ""},
	{"GET /work-orders", everyEmployee, ""},
	{"POST /work-orders", officeAndAdmin, workOrderBody},
	{"GET /work-orders/{workOrder}", linkedOrOffice, ""},
	{"GET /work-orders/{unusedWorkOrder}", officeAndAdmin, ""},
	{"PATCH /work-orders/{workOrder}", officeAndAdmin, `{"version": 1, "title": "Edited", "checklist": [{"id": "{new}", "text": "{text}"}]}`},
	{"DELETE /work-orders/{workOrder}", officeAndAdmin, ""},
	{"DELETE /work-orders/{unusedWorkOrder}", officeAndAdmin, ""},
	{"POST /work-orders/{archivedWorkOrder}/restore", officeAndAdmin, ""},
	{"PUT /work-orders/{workOrder}/site-location", linkedOrOffice, `{"lat": 45.5, "lng": -122.6, "occurredAt": "2026-06-15T15:00:00Z"}`},
	{"POST /checklist-ticks", linkedOrOffice, `{"id": "{self}", "workOrderId": "{workOrder}", "itemId": "{checklistItem}",
		"done": true, "occurredAt": "2026-06-15T15:00:00Z"}`},
	{"GET /attachments", everyEmployee, ""},
	{"POST /attachments", officeAndAdmin, attachmentBody},
	{"GET /attachments/{attachment}", linkedOrOffice, ""},
	{"DELETE /attachments/{attachment}", officeAndAdmin, ""},
	{"GET /files/{attachment}", linkedOrOffice, ""},
	{"GET /files/{photo}", linkedOrOffice, ""},
	{"GET /document-templates", officeAndAdmin, ""},
	{"POST /document-templates", officeAndAdmin, templateBody},
	{"GET /document-templates/{template}", officeAndAdmin, ""},
	{"PATCH /document-templates/{template}", officeAndAdmin, `{"version": 1, "title": "Edited"}`},
	{"DELETE /document-templates/{template}", officeAndAdmin, ""},
	{"GET /document-templates/{template}/filled?projectId={project}", officeAndAdmin, ""},
	{"GET /documents", everyEmployee, ""},
	{"POST /documents", officeAndAdmin, documentBody},
	{"GET /documents/{document}", linkedOrOffice, ""},
	{"GET /documents/{draftDocument}", officeAndAdmin, ""},
	{"GET /documents/{signedDocument}/pdf", linkedOrOffice, ""},
	{"PATCH /documents/{document}", officeAndAdmin, `{"version": 1, "body": "Edited"}`},
	{"DELETE /documents/{document}", officeAndAdmin, ""},
	{"DELETE /documents/{draftDocument}", officeAndAdmin, ""},
	{"POST /documents/{archivedDocument}/restore", officeAndAdmin, ""},
	{"POST /documents/{draftDocument}/request-signature", officeAndAdmin, ""},
	{"POST /documents/{signedDocument}/emails", officeAndAdmin, emailBody},
	{"POST /documents/{document}/signatures", linkedOrOffice, signatureBody},
	{"GET /signatures", everyEmployee, ""},
	{"GET /signatures/{signature}", linkedOrOffice, ""},
	{"GET /updates", everyEmployee, ""},
	{"POST /updates", linkedOrOffice, updateBody},
	{"GET /updates/{update}", linkedOrOffice, ""},
	{"PATCH /updates/{update}", ownerOnly, `{"version": 1, "text": "Edited"}`},
	{"DELETE /updates/{update}", linkedOrOffice, ""},
	{"POST /updates/{update}/photos", ownerOnly, photoBody},
}

var scheduleOperations = []operation{
	{"GET /calendar?" + reportRange, officeAndAdmin, ""},
	{"POST /availability", officeAndAdmin, `{"windows": [{` + wednesday + `}], "replacedAssignmentId": "{assignment}"}`},
	{"GET /assignments?" + reportRange, everyEmployee, ""},
	{"POST /assignments", officeAndAdmin, assignmentBody},
	{"GET /assignments/{assignment}", linkedOrOffice, ""},
	{"PATCH /assignments/{assignment}", officeAndAdmin, `{"version": 1, ` + wednesday + `}`},
	{"DELETE /assignments/{assignment}", officeAndAdmin, ""},
	{"POST /assignments/{assignment}/reassign", officeAndAdmin, `{"id": "{self}", "version": 1, "employeeId": "{employee}"}`},
	{"POST /assignments/{assignment}/acknowledge", ownerOnly, `{"version": 1}`},
	{"POST /assignment-batches", officeAndAdmin, `{"workOrderId": "{workOrder}", "assignments": [{"id": "{self}", "employeeId": "{employee}", ` + wednesday + `}]}`},
	{"PATCH /assignment-batches", officeAndAdmin, `{"assignments": [{"id": "{assignment}", "version": 1, ` + wednesday + `}]}`},
	{"GET /jobs", everyEmployee, ""},
	{"GET /jobs/{assignment}", ownerOnly, ""},
	{"GET /time-off", officeAndAdmin, ""},
	{"POST /time-off", officeAndAdmin, timeOffBody},
	{"GET /time-off/{timeOff}", officeAndAdmin, ""},
	{"PATCH /time-off/{timeOff}", officeAndAdmin, `{"version": 1, "type": "vacation"}`},
	{"DELETE /time-off/{timeOff}", officeAndAdmin, ""},
}

var timeOperations = []operation{
	{"GET /timesheet", everyEmployee, ""},
	{"POST /time-entries/start", linkedOrOffice, timerBody},
	{"POST /time-entries/start", everyEmployee, `{"id": "{self}", "activity": "travel", "occurredAt": "2026-06-15T15:00:00Z"}`},
	{"POST /time-entries/pause", ownerOnly, `{"id": "{timer}", "occurredAt": "2026-06-15T15:30:00Z"}`},
	{"POST /time-entries/finish", ownerOnly, `{"id": "{timer}", "occurredAt": "2026-06-15T15:30:00Z"}`},
	{"GET /time-entries?" + reportRange, everyEmployee, ""},
	{"GET /time-entries?employeeId={owner}&" + reportRange, linkedOrOffice, ""},
	{"POST /time-entries", linkedOrOffice, entryBody},
	{"POST /time-entries", ownerOrAdmin, `{"id": "{self}", "workOrderId": "{workOrder}", "start": "2026-06-15T10:00:00Z",
		"end": "2026-06-15T11:00:00Z", "employeeId": "{owner}", "editReason": "{text}"}`},
	{"GET /time-entries/{entry}", linkedOrOffice, ""},
	{"GET /time-entries/{entry}/history", linkedOrOffice, ""},
	{"PATCH /time-entries/{entry}", ownerOrAdmin, `{"version": 1, "end": "2026-06-15T13:30:00Z", "editReason": "{text}"}`},
	{"PATCH /time-entries/{entry}", adminOnly, `{"version": 1, "workOrderId": "{unusedWorkOrder}", "editReason": "{text}"}`},
	{"DELETE /time-entries/{entry}?editReason={text}", ownerOrAdmin, ""},
	{"POST /time-entries/{entry}/approve", adminOnly, ""},
	{"POST /time-entries/approve", adminOnly, `{"entries": [{"id": "{entry}", "version": 1}]}`},
	{"POST /time-entries/approve-unflagged", adminOnly, `{"from": "2026-06-15", "to": "2026-06-21", "employeeId": "{owner}"}`},
	{"POST /time-entries/{entry}/breaks", adminOnly, `{"id": "{self}", "version": 1, "start": "2026-06-15T12:30:00Z",
		"end": "2026-06-15T13:00:00Z", "editReason": "{text}"}`},
	{"POST /time-entries/{timer}/stop", adminOnly, `{"end": "2026-06-15T15:30:00Z", "editReason": "{text}"}`},
	{"GET /reports?" + reportRange, officeAndAdmin, ""},
	{"GET /reports/overtime?" + reportRange, officeAndAdmin, ""},
	{"GET /reports/projects?" + reportRange, officeAndAdmin, ""},
	{"GET /reports/employees/{owner}?" + reportRange, officeAndAdmin, ""},
	{"GET /reports/export?" + reportRange, officeAndAdmin, ""},
	{"GET /reports/entries/export?" + reportRange, officeAndAdmin, ""},
	{"GET /pay-periods/containing?date=2026-06-02", officeAndAdmin, ""},
	{"GET /pay-periods/close-check?date=2026-06-15", adminOnly, ""},
	{"POST /pay-period-closings", adminOnly, closingBody},
	{"POST /pay-period-closings/{closing}/reopen", adminOnly, `{"reason": "{text}"}`},
	{"GET /pay-period-closings/{closing}/export", adminOnly, ""},
}

package contract_test

import (
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var readOperations = lo.Filter(employeeOperations, func(o operation, _ int) bool { return o.isRead() })

// listRecordMarkers returns the strings that would show that a response holds one of the scenario's records.
func (s *scenario) listRecordMarkers() []string {
	markers := []string{s.marker}
	for _, id := range s.idsByName {
		markers = append(markers, id.String())
	}
	return markers
}

func assertNoMarker(t *testing.T, body []byte, markers []string) {
	t.Helper()
	assert.Empty(t, lo.Filter(markers, func(marker string, _ int) bool { return strings.Contains(string(body), marker) }), "%s", body)
}

func TestNoReadHoldsAnotherCompanysRecords(t *testing.T) {
	server := newServer(t)
	own, other := newFullScenario(t, server), newFullScenario(t, server)
	markers := append(other.listRecordMarkers(), other.ID.String(), other.Admin.ID.String())

	forEachOperation(t, readOperations, func(t *testing.T, o operation) {
		request := own.buildRequest(o, nil)
		request.path = strings.ReplaceAll(request.path, own.marker, other.marker) // Search for the other company's text.
		for _, caller := range o.allowed {
			assertNoMarker(t, request.send(own.users[caller].Client).Body, markers)
		}
	})
}

func TestNoReadShowsAnUnlinkedFieldUserAnyRecord(t *testing.T) {
	s := newFullScenario(t, newServer(t))

	forEachOperation(t, readOperations, func(t *testing.T, o operation) {
		if slices.Contains(o.allowed, unlinkedField) {
			assertNoMarker(t, s.buildRequest(o, nil).send(s.Field.Client).Body, s.listRecordMarkers())
		}
	})
}

func TestNoReadShowsAFieldUserADraftOrAnUnlinkedRecord(t *testing.T) {
	s := newFullScenario(t, newServer(t))
	hiddenNames := []string{"draftDocument", "unusedContact", "unusedProject", "unusedWorkOrder", "quote", "requirement", "timeOff"}
	markers := lo.Map(hiddenNames, func(name string, _ int) string { return s.getID(name).String() })

	forEachOperation(t, readOperations, func(t *testing.T, o operation) {
		if slices.Contains(o.allowed, linkedField) {
			assertNoMarker(t, s.buildRequest(o, nil).send(s.users[linkedField].Client).Body, markers)
		}
	})
}

var (
	payMemberPattern = regexp.MustCompile(`(?i)"\w*(hourlyRate|rates|pay|payable|payments|cost)":`)
	payColumnPattern = regexp.MustCompile(`(?i)^[^\n]*\b(rate|pay|cost)\b`)
)

func TestOnlyAnAdminSeesAnotherPersonsRateOrAnyPay(t *testing.T) {
	s := newFullScenario(t, newServer(t))
	// A user's own rate is theirs to see.
	ownRatePattern := regexp.MustCompile(`"(hourlyRate":"20.00"|rates":\[\{[^}]*"20.00"[^}]*\}\])`)
	var adminRoutesWithPay []string

	forEachOperation(t, readOperations, func(t *testing.T, o operation) {
		for _, caller := range o.allowed {
			s.setRates(caller)
			response := s.buildRequest(o, nil).send(s.users[caller].Client)
			assertSuccess(t, response, caller)
			pattern := lo.Ternary(strings.HasPrefix(response.Header.Get("Content-Type"), "text/csv"), payColumnPattern, payMemberPattern)
			hasPay := pattern.Match(ownRatePattern.ReplaceAll(response.Body, nil)) || strings.Contains(string(response.Body), otherRate)

			if caller == admin && hasPay {
				adminRoutesWithPay = append(adminRoutesWithPay, o.getKey())
			}
			assert.False(t, caller != admin && hasPay, "%s sees pay: %s", caller, response.Body)
		}
	})

	assert.Subset(t, adminRoutesWithPay, []string{"GET /employees", "GET /projects/:id", "GET /reports", "GET /reports/export"})
}

const otherRate = "617.43"

// setRates gives the reader a rate of 20.00 and everyone else otherRate.
func (s *scenario) setRates(reader caller) {
	require.NoError(s.t, s.Server.DB.Exec("UPDATE employee_rates SET hourly_rate = CASE employee_id WHEN ? THEN 20 ELSE "+otherRate+" END",
		s.users[reader].ID).Error)
}

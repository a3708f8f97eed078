package employee_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func listNames(list openapi.EmployeeList) []string {
	return lo.Map(list.Items, func(employee openapi.Employee, _ int) string { return employee.Name })
}

func TestListContinuesFromTheCursor(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	firstPage := testserver.Decode[openapi.EmployeeList](company.Office.Get("/employees?limit=2"))
	lastPage := testserver.Decode[openapi.EmployeeList](company.Office.Get("/employees?limit=2&cursor=" + firstPage.NextCursor.MustGet()))

	assert.Equal(t, []string{"Ada Admin", "Finn Field"}, listNames(firstPage))
	assert.Equal(t, []string{"Olga Office"}, listNames(lastPage))
	assert.True(t, lastPage.NextCursor.IsNull())
}

func TestSearchIgnoresCaseAndAccents(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	company.CreateUser("Zoë Müller", model.RoleField)

	actual := testserver.Decode[openapi.EmployeeList](company.Office.Get("/employees?search=MULLER+zoe"))

	assert.Equal(t, []string{"Zoë Müller"}, listNames(actual))
}

func TestSearchHasNoWildcards(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	company.CreateUser("Zoë Müller", model.RoleField)

	for _, search := range []string{"%", "z_e", "％"} {
		actual := testserver.Decode[openapi.EmployeeList](company.Office.Get("/employees?search=" + url.QueryEscape(search)))
		assert.Empty(t, actual.Items, search)
	}
}

func TestOfficeUserSeesOnlyTheirOwnRate(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	list := testserver.Decode[openapi.EmployeeList](company.Office.Get("/employees"))

	list.Items = lo.Filter(list.Items, func(employee openapi.Employee, _ int) bool {
		return employee.HourlyRate != nil || employee.Rates != nil
	})
	assert.Equal(t, []string{"Olga Office"}, listNames(list))
}

func TestMeHasThePushTokenThatWasStored(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	company.Field.Put("/me/push-token", testserver.JSON{"pushToken": "device-1"}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "device-1", *testserver.Decode[openapi.Employee](company.Field.Get("/me")).PushToken)
}

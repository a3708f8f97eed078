package contact_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewsquare/internal/testserver"
)

func TestExportKeepsAFormulaAsText(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	createNamedContact(company, "=1+1")

	actual := company.Office.Get("/contacts/export").RequireStatus(http.StatusOK).Body

	assert.Equal(t, "\uFEFFName,Company,Phone,Email,Address,Type\r\n'=1+1,,,,,client\r\n", string(actual))
}

func TestExportImportsUnchangedIntoAnotherCompany(t *testing.T) {
	server := testserver.New(t)
	source, target := server.CreateCompany(), server.CreateCompany()
	importFile(source.Office, "", readExport("google.csv"))
	expected := string(source.Office.Get("/contacts/export").Body)

	actual := importFile(target.Office, "", expected)

	assert.Equal(t, "+44 20 7946 0011", actual.Rows[1].Phone)
	assert.Equal(t, expected, string(target.Office.Get("/contacts/export").Body))
}

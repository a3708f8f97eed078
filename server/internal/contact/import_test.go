package contact_test

import (
	"os"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/contact/importer"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func importFile(user *testserver.User, query, content string) openapi.ContactImport {
	return testserver.Decode[openapi.ContactImport](user.Upload("/contacts/import"+query, nil, "contacts.csv", []byte(content)))
}

func readExport(name string) string { return string(lo.Must(os.ReadFile("importer/testdata/" + name))) }

func TestDryRunReportsEachRowAndStoresNothing(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	actual := importFile(company.Office, "?dryRun=true", "Name,Email\nAnn,ann@example.com\nANN,Ann@example.com\n,ben@example.com")

	outcomes := lo.Map(actual.Rows, func(row openapi.ContactImportRow, _ int) string { return string(row.Outcome) })
	assert.Equal(t, []string{"added", "duplicate", "refused"}, outcomes)
	assert.Empty(t, listNames(company.Office, "/contacts"))
}

func TestOtherExportsOfTheSamePeopleAddNothing(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	for _, name := range []string{"google.csv", "google.csv", "outlook-windows-1252.csv", "spreadsheet-semicolon.csv"} {
		importFile(company.Office, "", readExport(name))
	}

	assert.Equal(t, []string{"Tomás O'Neil", "Zoë Müller"}, listNames(company.Office, "/contacts"))
}

func TestPreviewSaysWhenItAssumedTheEncoding(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	for name, test := range map[string]struct {
		content  string
		expected bool
	}{
		"UTF-8":        {"Name\nЯн", false},
		"UTF-16":       {"\xFF\xFEN\x00a\x00m\x00e\x00\n\x00\x2F\x04", false},
		"Windows-1251": {"Name\n\xDF\xED", true},
	} {
		assert.Equal(t, test.expected, importFile(company.Office, "?dryRun=true", test.content).IsEncodingAssumed, name)
	}
}

func TestConcurrentImportsAddEachContactOnce(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	counts := testserver.RunConcurrently(2, func(int) int { return importFile(company.Office, "", "Name\nAnn\nBen").AddedCount })

	assert.ElementsMatch(t, []int{2, 0}, counts)
}

func TestImportSkipsTheSameNameWithTheSameDetail(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	company.CreateContact(func(contact *model.Contact) {
		contact.Name, contact.Phone, contact.Email = "Zoë Müller", "+44 20 7946 0011", "home@example.com"
	})

	for row, expectedCount := range map[string]int{
		"zoe muller,,HOME@example.com":              1,
		"Zoë Müller,020 7946 0011,work@example.com": 1,
		"Zoë Müller,,":                              1,
		"Zoë Müller,0161 496 0022,":                 0,
		"Max Müller,020 7946 0011,home@example.com": 0,
	} {
		assert.Equal(t, expectedCount, importFile(company.Office, "?dryRun=true", "Name,Phone,Email\n"+row).DuplicateCount, row)
	}
}

func TestImportRefusesAFileOverTheSizeLimit(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	content := strings.Repeat("a", importer.MaxFileBytes+1)

	actual := company.Office.Upload("/contacts/import", nil, "contacts.csv", []byte(content)).RequireFieldError("file", "too_large")

	assert.EqualValues(t, importer.MaxFileBytes, *actual.Limit)
}

package importer_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"crewsquare/internal/apperror"
	"crewsquare/internal/contact/importer"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

type person struct{ Name, Phone, Email string }

func readFixture(name string) []byte { return lo.Must(os.ReadFile(filepath.Join("testdata", name))) }

func listExportNames() []string {
	return lo.Map(lo.Must(filepath.Glob("testdata/*.csv")), func(path string, _ int) string { return filepath.Base(path) })
}

func parseRows(t *testing.T, content string) []importer.Row {
	t.Helper()
	file, err := importer.Parse([]byte(content))
	require.NoError(t, err)
	return file.Rows
}

func parsePeople(t *testing.T, content string) []person {
	t.Helper()
	return lo.Map(parseRows(t, content), func(row importer.Row, _ int) person {
		assert.Empty(t, row.Refusal)
		return person{Name: row.Contact.Name, Phone: row.Contact.Phone, Email: row.Contact.Email}
	})
}

func TestEveryExportGivesTheSamePeople(t *testing.T) {
	var expected []person
	require.NoError(t, json.Unmarshal(readFixture("expected.json"), &expected))
	require.Len(t, listExportNames(), 6)

	for _, name := range listExportNames() {
		t.Run(name, func(t *testing.T) { assert.Equal(t, expected, parsePeople(t, string(readFixture(name)))) })
	}
}

func TestCompanyAndAddressAreRead(t *testing.T) {
	for _, name := range []string{"google.csv", "outlook-windows-1252.csv", "jobber.csv"} {
		actual := parseRows(t, string(readFixture(name)))[0].Contact

		assert.Equal(t, "Müller, Söhne & Co", actual.CompanyName, name)
		assert.Regexp(t, `^1 Mill Lane, Leeds,? LS1 4AB$`, actual.Address, name)
	}
}

func TestEverySpellingOfAFileGivesTheSamePerson(t *testing.T) {
	expected := []person{{Name: "Zoë Müller", Phone: "0161 496 0022", Email: "zoe@mueller.example"}}
	const plain = "Name,Phone,Email\nZoë Müller,0161 496 0022,zoe@mueller.example\n"

	for name, content := range map[string]string{
		"tabs":                "Name\tCompany\tPhone\tEmail\nZoë Müller\t\t0161 496 0022\tzoe@mueller.example",
		"pipes":               strings.ReplaceAll(plain, ",", "|"),
		"separator hint":      "sep=;\n" + strings.ReplaceAll(plain, ",", ";"),
		"carriage returns":    strings.ReplaceAll(plain, "\n", "\r"),
		"UTF-16":              lo.Must(unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(plain)),
		"combining accents":   strings.ReplaceAll(plain, "ë", "e\u0308"),
		"header case":         strings.Replace(plain, "Name,Phone,Email", "FULL_NAME, phone (work) ,E-Mail", 1),
		"title like a header": "Customer\n\n" + plain,
		"repeated header":     plain + "Name,Phone,Email\n",
		"spaces":              "Name, Phone, Email\n Zoë\u00A0 Müller , \"0161 496 0022\", zoe@mueller.example ",
		"text formula":        "Name,Phone,Email\nZoë Müller,=\"0161 496 0022\",Zoë <zoe@mueller.example>",
		"placeholder":         "Name,Phone,Mobile,Email\nZoë Müller,N/A,0161 496 0022,zoe@mueller.example",
		"timestamp column":    "Phone,Email,Name\n0161 496 0022,zoe@mueller.example,Zoë Müller\n,,\"Jun 15, 2026 09:30 AM\"",
		"name and surname":    "Name,Surname,Phone,Email\nZoë,Müller,0161 496 0022,zoe@mueller.example",
		"first name and name": "First Name,Name,Phone,Email\nZoë,Müller,0161 496 0022,zoe@mueller.example",
		"surname for sorting": "Name,Surname,Phone,Email\nZoë Müller,MÜLLER,0161 496 0022,zoe@mueller.example",
		"qualified headers":   "Client Name,Mobile No.,Work Email\nZoë Müller,0161 496 0022,zoe@mueller.example",
		"numbered headers":    "Name,Phone 1,Email 1\nZoë Müller,0161 496 0022,zoe@mueller.example",
		"quoted email":        "Name,Phone,Email\nZoë Müller,0161 496 0022,'zoe@mueller.example'",
		"Exchange address":    "Name,Phone,E-mail Address,E-mail 2 Address\nZoë Müller,0161 496 0022,/o=ExchangeLabs/cn=zoe,zoe@mueller.example",
		"unnamed column":      "Name,Phone,Email,\nZoë Müller,0161 496 0022,zoe@mueller.example,call back",
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, expected, parsePeople(t, content)) })
	}
}

func TestFirstAccentFarIntoAWindowsFileIsDecoded(t *testing.T) {
	people := parsePeople(t, "Name\n"+strings.Repeat("Plain Name\n", 10_000)+"Zo\xEB\n")

	assert.Equal(t, "Zoë", people[10_000].Name)
}

func TestQuotationMarkInsideACellIsText(t *testing.T) {
	assert.Equal(t, []person{{Name: `Robert "Bo" Lee`}, {Name: "Ann"}}, parsePeople(t, "Name\nRobert \"Bo\" Lee\nAnn"))
}

func TestSurnameNullIsNotAPlaceholder(t *testing.T) {
	assert.Equal(t, []person{{Name: "Chris Null"}}, parsePeople(t, "First Name,Last Name,Email\nChris,Null,NULL"))
}

func TestSingleKnownColumnKeepsItsSeparator(t *testing.T) {
	assert.Equal(t, []person{{Name: "Lee, Ann"}}, parsePeople(t, "Name;;\nLee, Ann;;"))
}

func TestRowWithAHeadersWordIsNotTheHeader(t *testing.T) {
	assert.Len(t, parseRows(t, "Name,Category\nAnn,Client\nBen,Client,call back"), 2)
}

func TestCompanyWithoutAPersonIsTheName(t *testing.T) {
	actual := parseRows(t, "First Name,Company,Type\n,Cascade Glass,Vendor")[0].Contact

	assert.Equal(t, model.Contact{Name: "Cascade Glass", Type: model.ContactSupplier}, actual)
}

func TestHomeAndBusinessAddressesDoNotMix(t *testing.T) {
	actual := parseRows(t, "Name,Home Street,Home City,Business City\nAnn,1 Elm St,York,Leeds")[0].Contact

	assert.Equal(t, "Leeds", actual.Address)
}

func TestRowNumbersAreThoseOfASpreadsheet(t *testing.T) {
	rows := parseRows(t, "Clients\n\nName,Address\nAnn,\"1 Elm St\nYork\"\n,\nBen,")

	assert.Equal(t, []int{4, 6}, []int{rows[0].Number, rows[1].Number})
}

func TestIgnoredHeadersAreThoseWithValues(t *testing.T) {
	file, err := importer.Parse([]byte("Name,Notes,Birthday\nAnn,Has a dog,"))

	require.NoError(t, err)
	assert.Equal(t, []string{"Notes"}, file.IgnoredHeaders)
}

func TestRefusedRowNamesItsCause(t *testing.T) {
	for row, expected := range map[string]openapi.ImportRefusal{
		",555 0100,":             openapi.ImportRefusalNameMissing,
		"-----,,":                openapi.ImportRefusalNameMissing,
		"Ann,,ann at example":    openapi.ImportRefusalEmailInvalid,
		"Ann,4.42079E+11,":       openapi.ImportRefusalPhoneRounded,
		"Lee, Ann,555,a@b.co":    openapi.ImportRefusalExtraCells,
		strings.Repeat("é", 201): openapi.ImportRefusalTooLong,
	} {
		assert.Equal(t, expected, parseRows(t, "Name,Phone,Email\n"+row)[0].Refusal, row)
	}
}

func TestRefusedFileNamesItsCause(t *testing.T) {
	for expectedCode, content := range map[string]string{
		"file_empty":         "",
		"csv_not_text":       "PK\x03\x04\x14\x00\x06\x00",
		"csv_no_header":      "Ann Lee,555 0100\nBen Ray,555 0101",
		"csv_unclosed_quote": "Name,Phone\n\"Ann,555 0100\nBen,555 0101",
		"too_many":           "Name\n" + strings.Repeat("Ann\n", importer.MaxRowCount+1),
		"too_large":          strings.Repeat("a", importer.MaxFileBytes+1),
	} {
		_, err := importer.Parse([]byte(content))

		var appError *apperror.Error
		require.ErrorAs(t, err, &appError, expectedCode)
		assert.Equal(t, expectedCode, appError.Extensions["errors"].([]apperror.FieldError)[0].Code)
	}
}

func TestFileAtTheRowLimitIsRead(t *testing.T) {
	assert.Len(t, parseRows(t, "Name\n"+strings.Repeat("Ann\n", importer.MaxRowCount)), importer.MaxRowCount)
}

// FuzzParse checks that any input is either refused with a cause or gives contacts that PostgreSQL can store.
func FuzzParse(f *testing.F) {
	for _, name := range listExportNames() {
		f.Add(readFixture(name))
	}
	f.Add([]byte("\uFEFFName\nS\xF6hne"))
	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := importer.Parse(content)
		if err != nil {
			require.True(t, apperror.HasCode(err, "invalid_input"), err)
		}
		previousNumber := 0
		for _, row := range file.Rows {
			require.Greater(t, row.Number, previousNumber)
			previousNumber = row.Number
			text := row.Contact.Name + row.Contact.CompanyName + row.Contact.Phone + row.Contact.Email + row.Contact.Address
			require.True(t, utf8.ValidString(text) && !strings.ContainsRune(text, 0), "text %q", text)
			require.True(t, row.Refusal != "" || strings.TrimSpace(row.Contact.Name) != "")
		}
	})
}

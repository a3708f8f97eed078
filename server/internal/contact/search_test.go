package contact_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func createSearchCompany(t *testing.T) (*testserver.Company, model.Contact) {
	company := testserver.New(t).CreateCompany()
	zoe := company.CreateContact(func(contact *model.Contact) {
		contact.Name, contact.CompanyName, contact.Address = "Zoë Müller", "Söhne & Co", "1 Mill Lane"
		contact.Phone, contact.Email = "+44 20 7946 0011", "zoe@mueller.example"
	})
	company.CreateContact(func(contact *model.Contact) {
		contact.Name, contact.Phone, contact.Type = "100% Glass", "(503) 555-0119", model.ContactSupplier
	})
	return company, zoe
}

func TestSearchFindsAContactByAnyDetail(t *testing.T) {
	company, _ := createSearchCompany(t)
	zoe, glass := []string{"Zoë Müller"}, []string{"100% Glass"}

	for search, expected := range map[string][]string{
		"ZOE MULL": zoe, "sohne": zoe, "mill lane": zoe, "@mueller": zoe, "lane zoe": zoe,
		"02079460011": zoe, "020 79": zoe, "0044 20 7946 0011": zoe,
		"5035550119": glass, "+1 503.555.0119": glass, "555 0119": glass,
		"%": glass, "_": {}, "zoe glass": {}, "0011 555": {},
	} {
		assert.Equal(t, expected, listNames(company.Office, "/contacts?search="+url.QueryEscape(search)), "search %q", search)
	}
}

func TestSearchInCapitalsFindsAFinalSigma(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	company.CreateContact(func(contact *model.Contact) { contact.Name = "Νίκος Παππάς" })

	actual := testserver.Decode[openapi.ContactList](company.Office.Get("/contacts?search=" + url.QueryEscape("ΠΑΠΠΑΣ")))

	assert.Len(t, actual.Items, 1)
}

func TestListFiltersByType(t *testing.T) {
	company, _ := createSearchCompany(t)

	assert.Equal(t, []string{"100% Glass"}, listNames(company.Office, "/contacts?type=supplier"))
}

func TestListPagesInOrderOfNameIgnoringCaseAndAccents(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	for _, name := range []string{"Fay", "Émile", "de Vries"} {
		createNamedContact(company, name)
	}

	firstPage := testserver.Decode[openapi.ContactList](company.Office.Get("/contacts?limit=1"))

	assert.Equal(t, 3, *firstPage.TotalCount)
	assert.Equal(t, "de Vries", firstPage.Items[0].Name)
	assert.Equal(t, []string{"Émile", "Fay"}, listNames(company.Office, "/contacts?cursor="+firstPage.NextCursor.MustGet()))
}

func TestDuplicateSharesANamePhoneOrEmail(t *testing.T) {
	company, zoe := createSearchCompany(t)
	company.Server.CreateCompany().CreateContact(func(contact *model.Contact) { contact.Email = zoe.Email })
	match := []string{zoe.Name}

	for query, expected := range map[string][]string{
		"name=zoe+muller": match, "email=ZOE@mueller.example": match, "phone=020+7946+0011": match,
		"name=Zoe": {}, "phone=0011": {}, "name=&phone=&email=": {},
		"name=zoe+muller&excludeId=" + zoe.ID.String(): {},
	} {
		assert.Equal(t, expected, listNames(company.Office, "/contacts/duplicates?"+query), "query %q", query)
	}
}

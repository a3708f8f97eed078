package contact

import (
	"strings"
	"unicode"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"crewsquare/internal/model"
)

// duplicateIndex recognizes a contact by its name together with one detail. Neither is enough
// alone: two people can share a name, and a household or an office shares a phone and an email.
type duplicateIndex map[duplicateKey]bool

type duplicateKey struct{ name, field, value string }

func newDuplicateIndex(contacts []model.Contact) duplicateIndex {
	index := duplicateIndex{}
	for _, contact := range contacts {
		index.addContact(contact)
	}
	return index
}

func (index duplicateIndex) addContact(contact model.Contact) {
	for _, key := range listDuplicateKeys(contact) {
		index[key] = true
	}
}

// hasContact compares the email and phone number; without them, the best detail that contact has.
func (index duplicateIndex) hasContact(contact model.Contact) bool {
	keys := listDuplicateKeys(contact)
	return index[keys[0]] || lo.SomeBy(keys, func(key duplicateKey) bool { return key.field == "phone" && index[key] })
}

// listDuplicateKeys returns a key per detail, the most distinctive first, and last one for the name alone.
func listDuplicateKeys(contact model.Contact) []duplicateKey {
	name := lo.CoalesceOrEmpty(foldText(contact.Name), contact.Name)
	keys := lo.Filter([]duplicateKey{
		{name, "email", strings.ToLower(contact.Email)},
		{name, "phone", getPhoneKey(contact.Phone)},
		{name, "address", foldText(contact.Address)},
		{name, "company", foldText(contact.CompanyName)},
	}, func(key duplicateKey, _ int) bool { return key.value != "" })
	return append(keys, duplicateKey{name: name})
}

// foldText keeps only the letters and digits, in lower case and without accents.
func foldText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Letter, unicode.Number, unicode.Mc) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFD.String(text))
}

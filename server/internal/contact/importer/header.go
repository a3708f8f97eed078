package importer

import (
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"
)

// attribute is what a column holds.
type attribute string

// headerAliases lists each attribute's headers. Where a file has several, the first with a value is used.
var headerAliases = map[attribute][]string{
	"name": {
		"Display Name", "Name", "Full Name", "Contact Name", "Customer Full Name", "Customer Name", "Client Name",
		"Customer", "Client", "Contact", "Contact Person", "Supplier", "Supplier Name", "Vendor", "Vendor Name",
	},
	"firstName":  {"First Name", "Given Name", "Forename", "First"},
	"middleName": {"Middle Name", "Additional Name"},
	"lastName":   {"Last Name", "Family Name", "Surname", "Last"},
	"company": {
		"Company", "Company Name", "Organization Name", "Organization 1 - Name", "Organization",
		"Organisation", "Organisation Name", "Business Name", "Business",
	},
	"phone": {
		"Phone", "Phone Number", "Phone Numbers", "Phone No", "Phone 1 - Value", "Main Phone #s", "Main Phone",
		"Telephone", "Telephone Number", "Tel", "Contact Number", "Contact Phone", "Primary Phone",
		"Telephone No", "Tel No", "Contact No", "Customer Phone", "Client Phone", "Phone 1",
		"Mobile Phone", "Mobile Phone #s", "Mobile Number", "Mobile No", "Mobile", "Cell Phone", "Cell Number", "Cell",
		"Business Phone", "Work Phone", "Work Phone #s", "Home Phone", "Home Phone #s",
		"Office Phone", "Landline", "Company Main Phone", "Other Phone", "Other Phone #s", "Phone 2 - Value", "Phone 2",
	},
	"email": {
		"Email", "Email Address", "Emails", "E-mail 1 - Value", "Contact Email", "Main Email", "Mail",
		"Primary Email", "Customer Email", "Client Email", "Email 1", "Work Email", "Business Email", "Home Email", "Personal Email",
		"E-mail 2 Address", "E-mail 2 - Value", "Email 2",
	},
	"type": {"Type", "Contact Type"},
}

// addressLayouts lists the sets of headers that make up one address, in the order that they are
// joined. The first set with a value is used, so that a home and a business address never mix.
var addressLayouts = [][]string{
	{"Address 1 - Formatted"},
	{"Address 1 - Street", "Address 1 - City", "Address 1 - Region", "Address 1 - Postal Code"},
	{"Business Street", "Business Street 2", "Business City", "Business State", "Business Postal Code"},
	{"Home Street", "Home Street 2", "Home City", "Home State", "Home Postal Code"},
	{
		"Bill Address", "Billing Address", "Billing Street", "Billing Street 1", "Billing Street 2",
		"Billing City", "Billing State", "Billing Zip Code",
	},
	{"Service Street 1", "Service Street 2", "Service City", "Service State", "Service Zip Code"},
	{"POAddressLine1", "POAddressLine2", "POAddressLine3", "POAddressLine4", "POCity", "PORegion", "POPostalCode"},
	{"SAAddressLine1", "SAAddressLine2", "SAAddressLine3", "SAAddressLine4", "SACity", "SARegion", "SAPostalCode"},
	{
		"Address", "Street Address", "Street", "Address 1", "Address Line 1", "Address 2", "Address Line 2",
		"Suburb", "City", "Town", "Town/City", "County", "State", "Province", "State/Province", "Region",
		"Zip", "Zip Code", "Postal Code", "Zip/Postal Code", "Postcode",
	},
	{"Ship Address", "Shipping Address"},
	{"Full Address"}, {"Mailing Address"}, {"Business Address"}, {"Site Address"}, {"Home Address"},
}

var (
	nameAttributes = []attribute{"name", "firstName", "lastName", "company"}
	// A note in brackets, as in "Phone (work)", and every character but letters and digits.
	ignoredHeaderTextPattern = regexp.MustCompile(`\(.*\)|[^\pL\pN]`)
	knownHeaders             = lo.Keyify(normalizeHeaders(slices.Concat(lo.Flatten(lo.Values(headerAliases)), lo.Flatten(addressLayouts))))
)

func normalizeHeaders(headers []string) []string {
	return lo.Map(headers, func(text string, _ int) string {
		return strings.ToLower(ignoredHeaderTextPattern.ReplaceAllString(text, ""))
	})
}

// header maps a file's columns, by index, to what they hold.
type header struct {
	record
	columns        map[attribute][]int
	addressColumns [][]int
	// hasPlainName is true for the header "Name", which may hold only a part of the name.
	hasPlainName bool
}

func parseHeader(record record) header {
	normalizedCells := normalizeHeaders(record.cells)
	findColumns := func(aliases []string) (indexes []int) {
		for _, alias := range normalizeHeaders(aliases) {
			for index, cell := range normalizedCells {
				if cell == alias {
					indexes = append(indexes, index)
				}
			}
		}
		return indexes
	}
	return header{
		record:         record,
		columns:        lo.MapValues(headerAliases, func(aliases []string, _ attribute) []int { return findColumns(aliases) }),
		hasPlainName:   slices.Contains(normalizedCells, "name"),
		addressColumns: lo.Map(addressLayouts, func(layout []string, _ int) []int { return findColumns(layout) }),
	}
}

func isKnownHeader(cell string) bool {
	return lo.HasKey(knownHeaders, normalizeHeaders([]string{cell})[0])
}

func (h header) hasNameColumn() bool {
	return lo.SomeBy(nameAttributes, func(name attribute) bool { return len(h.columns[name]) > 0 })
}

package contract_test

import (
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
)

func TestOptionalMemberThatAcceptsEmptyTextAcceptsNull(t *testing.T) {
	for _, o := range employeeOperations {
		body := o.getBodySchema()
		for name, property := range body.Properties {
			if property.Value.Type.Is(openapi3.TypeString) && !slices.Contains(body.Required, name) && property.Value.VisitJSON("") == nil {
				assert.True(t, property.Value.Nullable, "%s of %s", name, o.route)
			}
		}
	}
}

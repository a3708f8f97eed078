package payperiod_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/localdate"
	"crewsquare/internal/payperiod"
)

func TestGetPeriod(t *testing.T) {
	anchor := localdate.New(2026, 1, 5)

	for date, expected := range map[string]string{
		"2026-01-05": "2026-01-05 2026-01-18",
		"2026-01-18": "2026-01-05 2026-01-18",
		"2026-01-19": "2026-01-19 2026-02-01",
		"2026-01-04": "2025-12-22 2026-01-04",
	} {
		actual := payperiod.GetPeriod(anchor, 14, lo.Must(localdate.Parse(date)))

		assert.Equal(t, expected, actual.From.String()+" "+actual.To.String(), date)
	}
}

func TestWorkweekStartsOnTheAnchorsWeekday(t *testing.T) {
	thursday := localdate.New(2026, 1, 1)

	actual := payperiod.GetWorkweek(thursday, localdate.New(2026, 6, 3))

	assert.Equal(t, "2026-05-28", actual.From.String())
}

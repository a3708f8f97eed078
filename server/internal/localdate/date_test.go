package localdate_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"crewsquare/internal/localdate"
)

func TestStartIn(t *testing.T) {
	for name, test := range map[string]struct{ zone, date, expected string }{
		"ordinary day":              {"America/New_York", "2026-06-01", "2026-06-01T00:00:00-04:00"},
		"no midnight in Santiago":   {"America/Santiago", "2021-09-05", "2021-09-05T01:00:00-03:00"},
		"no midnight in Havana":     {"America/Havana", "2026-03-08", "2026-03-08T01:00:00-04:00"},
		"no midnight east of UTC":   {"Asia/Beirut", "2026-03-29", "2026-03-29T01:00:00+03:00"},
		"two midnights in Havana":   {"America/Havana", "2025-11-02", "2025-11-02T00:00:00-04:00"},
		"two midnights east of UTC": {"Asia/Amman", "2021-10-29", "2021-10-29T00:00:00+03:00"},
	} {
		location := lo.Must(localdate.LoadLocation(test.zone))

		actual := lo.Must(localdate.Parse(test.date)).StartIn(location)

		assert.Equal(t, test.expected, actual.In(location).Format(time.RFC3339), name)
	}
}

func TestEveryInstantLiesWithinTheBoundsOfItsDate(t *testing.T) {
	zones := []string{"America/Santiago", "America/Havana", "Asia/Beirut", "Europe/Berlin", "Australia/Lord_Howe", "Asia/Kolkata"}
	rapid.Check(t, func(t *rapid.T) {
		location := lo.Must(localdate.LoadLocation(rapid.SampledFrom(zones).Draw(t, "zone")))
		_, transition := time.Unix(rapid.Int64Range(1.5e9, 2.1e9).Draw(t, "seconds"), 0).In(location).ZoneBounds()
		instant := transition.Add(time.Duration(rapid.IntRange(-1500, 1500).Draw(t, "minutes")) * time.Minute)

		date := localdate.FromInstant(instant, location)

		assert.False(t, instant.Before(date.StartIn(location)))
		assert.True(t, instant.Before(date.EndIn(location)))
	})
}

func TestNewRangeAcceptsOneTo366Days(t *testing.T) {
	from := localdate.New(2026, time.January, 1)

	for dayCount, isValidExpected := range map[int]bool{0: false, 1: true, 366: true, 367: false} {
		_, err := localdate.NewRange(from, from.AddDays(dayCount-1))

		assert.Equal(t, isValidExpected, err == nil, "%d days", dayCount)
	}
}

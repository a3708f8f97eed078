package timesheet

import (
	"slices"
	"time"

	"github.com/lib/pq"

	"crewsquare/internal/model"
)

const (
	maxTimerDuration  = 16 * time.Hour
	longTimerDuration = 12 * time.Hour
	maxClockSkew      = 5 * time.Minute
)

// timerFlags are the flags that a timer puts on each of its entries.
var timerFlags = []string{model.FlagAutoStopped, model.FlagLongDuration, model.FlagUnassigned, model.FlagClockSkew}

// segment is the part of a timer on one local day. The end of a running one is nil.
type segment struct {
	start time.Time
	end   *time.Time
}

// resolveTimer returns a started timer with EndedAt, DueAt and Flags as its timestamps decide them.
func resolveTimer(timer model.Timer, now time.Time) model.Timer {
	start, limit := *timer.StartedAt, getLimit(timer)
	end := findEarliest(findEarliestStop(timer), timer.NextStartAt, timer.HaltedAt)
	if end == nil && now.Before(limit) {
		timer.EndedAt, timer.DueAt = nil, &limit
		if now.Before(*timer.SplitAt) {
			timer.DueAt = findEarliest(timer.SplitAt, &limit)
		}
		return timer
	}

	isAutoStopped := end == nil || end.After(limit)
	switch {
	case isAutoStopped:
		end = &limit
	case end.Before(start):
		end = &start
		timer.Flags = setFlag(timer.Flags, model.FlagClockSkew, true)
	}
	timer.EndedAt, timer.DueAt = end, nil
	timer.Flags = setFlag(timer.Flags, model.FlagAutoStopped, isAutoStopped)
	timer.Flags = setFlag(timer.Flags, model.FlagLongDuration, !isAutoStopped && end.Sub(start) > longTimerDuration)
	return timer
}

// listSegments splits a resolved timer at midnight. A segment's index is its entries' TimerDay.
func listSegments(timer model.Timer, now time.Time) []segment {
	crossesMidnight := !now.Before(*timer.SplitAt)
	if timer.EndedAt != nil {
		crossesMidnight = timer.EndedAt.After(*timer.SplitAt)
	}
	if crossesMidnight {
		return []segment{{*timer.StartedAt, timer.SplitAt}, {*timer.SplitAt, timer.EndedAt}}
	}
	return []segment{{*timer.StartedAt, timer.EndedAt}}
}

func getLimit(timer model.Timer) time.Time { return timer.StartedAt.Add(maxTimerDuration) }

func findEarliestStop(timer model.Timer) (earliest *time.Time) {
	for _, stop := range timer.Stops {
		earliest = findEarliest(earliest, &stop.OccurredAt)
	}
	return earliest
}

// findEarliest ignores nil instants, and returns nil if there is no other.
func findEarliest(instants ...*time.Time) (earliest *time.Time) {
	for _, instant := range instants {
		if instant != nil && (earliest == nil || instant.Before(*earliest)) {
			earliest = instant
		}
	}
	return earliest
}

func isSameInstant(left, right *time.Time) bool {
	return left == right || left != nil && right != nil && left.Equal(*right)
}

func hasClockSkew(occurredAt time.Time, sentAt *time.Time, now time.Time) bool {
	return occurredAt.Sub(now) > maxClockSkew || sentAt != nil && sentAt.Sub(now).Abs() > maxClockSkew
}

// setFlag returns a sorted copy of flags, with or without flag. The result is never nil.
func setFlag(flags pq.StringArray, flag string, isSet bool) pq.StringArray {
	result := slices.DeleteFunc(append(pq.StringArray{}, flags...), func(other string) bool { return other == flag })
	if isSet {
		result = append(result, flag)
	}
	slices.Sort(result)
	return result
}

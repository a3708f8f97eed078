package timesheet

import (
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/model"
)

// endPolicy says how a timer's end applies to its entries, whose times a person may have corrected.
type endPolicy int

const (
	// keepEnds applies while the timer's end has not moved.
	keepEnds endPolicy = iota
	// trimEnds removes the time past the end. The next Start only caps a corrected entry.
	trimEnds
	// setEnds also extends entries to the end. The timer's own stop wins over a correction.
	setEnds
)

// planEntries returns the entries that a resolved timer should have. stored holds
// all that it has, deleted ones included; they keep their indexes in the result.
func planEntries(timer model.Timer, stored []model.TimeEntry, policy endPolicy, now time.Time) []model.TimeEntry {
	planned := slices.Clone(stored)
	segments := listSegments(timer, now)
	if policy != keepEnds && timer.EndedAt != nil {
		for index := range planned {
			trimEntry(&planned[index], timer, segments, now)
		}
	}
	if policy == setEnds {
		for day, segment := range segments {
			planned = coverSegment(planned, timer, day, segment)
		}
	}
	for index, entry := range planned {
		if entry.DeletedAt.Valid {
			continue
		}
		for _, flag := range timerFlags {
			planned[index].Flags = setFlag(planned[index].Flags, flag, slices.Contains(timer.Flags, flag))
		}
	}
	return planned
}

func trimEntry(entry *model.TimeEntry, timer model.Timer, segments []segment, now time.Time) {
	isPastEnd := !entry.StartAt.Before(*timer.EndedAt)
	switch {
	case entry.DeletedAt.Valid:
	case entry.TimerDay >= len(segments), isPastEnd && !isFirstOfDay(*entry):
		setEnd(entry, findEarliest(entry.EndAt, &entry.StartAt))
		entry.DeletedAt = gorm.DeletedAt{Time: now, Valid: true}
	case isPastEnd:
		entry.StartAt = segments[entry.TimerDay].start
		setEnd(entry, segments[entry.TimerDay].end)
	case entry.EndAt != nil:
		setEnd(entry, findEarliest(entry.EndAt, timer.EndedAt))
	}
}

// coverSegment makes the day's last entry reach the segment's end, or adds the day's first.
func coverSegment(entries []model.TimeEntry, timer model.Timer, day int, segment segment) []model.TimeEntry {
	last := findLastEntry(entries, day)
	switch {
	case last == nil:
		// A timer that was stopped by deleting its entry gains no time on the next day.
		if previous := findLastEntry(entries, day-1); previous == nil || !previous.DeletedAt.Valid {
			return addEntry(entries, timer, day, segment)
		}
	case last.DeletedAt.Valid:
	case last.EndAt == nil:
		setEnd(last, segment.end)
	case segment.end != nil && last.EndAt.Before(*segment.end):
		if segment.end.Sub(last.StartAt) > model.MaxEntryDuration {
			last.StartAt = segment.start
		}
		setEnd(last, segment.end)
	}
	return entries
}

// findLastEntry counts the entries that a person deleted and those that followed
// a break, so that neither their time nor the break's is added again.
func findLastEntry(entries []model.TimeEntry, day int) (last *model.TimeEntry) {
	for index, entry := range entries {
		isReplaceable := entry.DeletedAt.Valid && entry.DeletedBy == nil && isFirstOfDay(entry)
		if entry.TimerDay == day && !isReplaceable && (last == nil || entry.StartAt.After(last.StartAt)) {
			last = &entries[index]
		}
	}
	return last
}

func addEntry(entries []model.TimeEntry, timer model.Timer, day int, segment segment) []model.TimeEntry {
	entry := model.TimeEntry{
		Record:     model.NewRecord(getEntryID(timer.ID, day), timer.CompanyID),
		EmployeeID: timer.EmployeeID, WorkOrderID: timer.WorkOrderID, Activity: timer.Activity,
		TimerID: &timer.ID, TimerDay: day, StartAt: segment.start,
		Source: model.SourceTimer, Status: model.EntryRunning,
	}
	setEnd(&entry, segment.end)
	// An admin's stop may have trimmed this day away before the device's later stop arrived.
	if index := slices.IndexFunc(entries, func(other model.TimeEntry) bool { return other.ID == entry.ID }); index >= 0 {
		entry.Record = entries[index].Record
		entries[index] = entry
		return entries
	}
	return append(entries, entry)
}

func setEnd(entry *model.TimeEntry, end *time.Time) {
	entry.EndAt = end
	if end != nil && entry.Status == model.EntryRunning {
		entry.Status = model.EntrySubmitted
	}
}

func isFirstOfDay(entry model.TimeEntry) bool {
	return entry.ID == getEntryID(*entry.TimerID, entry.TimerDay)
}

// getEntryID derives the id of a day's first entry. The app derives the same one,
// so that it can correct an entry that the server has not seen yet.
func getEntryID(timerID uuid.UUID, day int) uuid.UUID {
	if day == 0 {
		return timerID
	}
	return uuid.NewSHA1(timerID, []byte(strconv.Itoa(day)))
}

package realtime

import (
	"slices"
	"time"

	"crewsquare/internal/access"
	"crewsquare/internal/live"
)

// historyWindow covers the time that a slow phone takes to open its WebSocket.
const historyWindow = 15 * time.Second

type receivedEvent struct {
	live.Event
	receivedAt time.Time
}

// eventHistory holds the events of the last historyWindow, oldest first. It tells an
// app which of the data that it fetched just before connecting is still current.
type eventHistory struct {
	// Events before startedAt are unknown.
	startedAt time.Time
	events    []receivedEvent
}

func (h *eventHistory) addEvent(event live.Event, now time.Time) {
	h.events = append(h.events, receivedEvent{Event: event, receivedAt: now})
	h.events = h.events[slices.IndexFunc(h.events, func(event receivedEvent) bool {
		return now.Sub(event.receivedAt) <= historyWindow
	}):]
}

// getUnchangedMs returns, by topic, the milliseconds for which caller is known to have had no event.
func (h *eventHistory) getUnchangedMs(caller access.Caller, now time.Time) map[live.Topic]int64 {
	unchangedMs := map[live.Topic]int64{}
	for _, topic := range live.AllTopics {
		unchangedMs[topic] = min(historyWindow, now.Sub(h.startedAt)).Milliseconds()
	}
	for _, event := range h.events {
		if isRecipient(caller, event.Event) {
			for _, topic := range event.Topics {
				unchangedMs[topic] = min(unchangedMs[topic], now.Sub(event.receivedAt).Milliseconds())
			}
		}
	}
	delete(unchangedMs, live.Session)
	return unchangedMs
}

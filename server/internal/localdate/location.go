package localdate

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zone files.
)

var locationsByName sync.Map

// LoadLocation returns the IANA zone with the given name. It caches zones,
// because every request needs one and time.LoadLocation parses a file.
func LoadLocation(name string) (*time.Location, error) {
	if location, ok := locationsByName.Load(name); ok {
		return location.(*time.Location), nil
	}
	// time.LoadLocation maps "" to UTC and "Local" to the host's zone.
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("time zone %q is not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}

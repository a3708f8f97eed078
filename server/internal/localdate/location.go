package localdate

import (
	"archive/zip"
	"bytes"
	_ "embed"
	"fmt"
	"io/fs"
	"sync"
	"time"

	"github.com/samber/lo"
)

// The IANA time zone database (public domain), at the version that the app bundles.
// time.LoadLocation would prefer the host's copy, so that instances and phones could
// disagree on when a day starts. docs/development.md says how to update it.
//
//go:embed zoneinfo-2026f.zip
var zoneArchive []byte

var (
	zoneFiles       = lo.Must(zip.NewReader(bytes.NewReader(zoneArchive), int64(len(zoneArchive))))
	locationsByName sync.Map
)

// LoadLocation returns the IANA zone with the given name. It caches zones, because every request needs one.
func LoadLocation(name string) (*time.Location, error) {
	if location, ok := locationsByName.Load(name); ok {
		return location.(*time.Location), nil
	}
	zoneData, err := fs.ReadFile(zoneFiles, name)
	if err != nil {
		return nil, fmt.Errorf("read time zone %q: %w", name, err)
	}
	location, err := time.LoadLocationFromTZData(name, zoneData)
	if err != nil {
		return nil, fmt.Errorf("parse time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}

package strokes

import (
	"math"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const line = `<path d="M1 2L3 4"/>`

var attributeValuePattern = regexp.MustCompile(`"[^"]*"|'[^']*'`)

var refusedSVGs = map[string]string{
	"script element":         `<svg>` + line + `<script>alert(1)</script></svg>`,
	"element inside a path":  `<svg><path d="M1 2L3 4"><path d="M1 2L3 4"/></path></svg>`,
	"group":                  `<svg><g>` + line + `</g></svg>`,
	"path as the root":       line,
	"second root":            `<svg>` + line + `</svg><svg/>`,
	"event handler":          `<svg onload="x">` + line + `</svg>`,
	"style attribute":        `<svg><path style="x" d="M1 2L3 4"/></svg>`,
	"resource reference":     `<svg><path stroke="url(#paint)" d="M1 2L3 4"/></svg>`,
	"foreign namespace":      `<svg xmlns="http://www.w3.org/1999/xhtml">` + line + `</svg>`,
	"prefixed attribute":     `<svg xml:fill="none">` + line + `</svg>`,
	"repeated attribute":     `<svg><path d="M1 2" d="M1 2L3 4"/></svg>`,
	"doctype":                `<!DOCTYPE svg><svg>` + line + `</svg>`,
	"processing instruction": `<?xml-stylesheet href="a.css"?><svg>` + line + `</svg>`,
	"comment":                `<svg><!-- note -->` + line + `</svg>`,
	"text":                   `<svg>` + line + `Dana</svg>`,
	"character reference":    `<svg>&#32;` + line + `</svg>`,
	"CDATA section":          `<svg><![CDATA[ ]]>` + line + `</svg>`,
	"unclosed root":          `<svg>` + line,
	"unsupported command":    `<svg><path d="M1 2A1 1 0 0 0 3 4"/></svg>`,
	"no initial moveto":      `<svg><path d="L3 4"/></svg>`,
	"missing argument":       `<svg><path d="M1 2Q3 4 5"/></svg>`,
	"argument after Z":       `<svg><path d="M1 2L3 4Z5"/></svg>`,
	"oversized coordinate":   `<svg><path d="M1 2L1e999 4"/></svg>`,
}

func TestParseRefusesAnythingButPlainPaths(t *testing.T) {
	for name, svg := range refusedSVGs {
		t.Run(name, func(t *testing.T) {
			_, err := Parse(svg)

			require.Error(t, err)
			assert.NotErrorIs(t, err, ErrNoStroke)
		})
	}
}

func TestParseRefusesAnSVGWithNoStroke(t *testing.T) {
	for _, svg := range []string{` `, `<svg/>`, `<svg><path/></svg>`, `<svg><path d=""/></svg>`, `<svg><path d="M1 2 M3 4 Z"/></svg>`} {
		_, err := Parse(svg)

		assert.ErrorIs(t, err, ErrNoStroke, svg)
	}
}

func TestParseReturnsAbsolutePoints(t *testing.T) {
	actual, err := Parse(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 30 10" stroke="#11355A">
		<path fill="none" d="m1,2 1-1 H5 v.5 q1 1 2 0 C0 0 1 1 9 9z"/></svg>`)

	require.NoError(t, err)
	expected := []Segment{
		{Move, []Point{{1, 2}}}, {Line, []Point{{2, 1}}}, {Line, []Point{{5, 1}}}, {Line, []Point{{5, 1.5}}},
		{Quadratic, []Point{{6, 2.5}, {7, 1.5}}}, {Cubic, []Point{{0, 0}, {1, 1}, {9, 9}}}, {Line, []Point{{1, 2}}},
	}
	assert.Equal(t, expected, actual)
}

func TestSmoothCurveReflectsThePreviousControlPoint(t *testing.T) {
	actual, err := Parse(`<svg><path d="M0 0 Q1 2 2 0 t2 0 S5 1 6 0 s1 -1 2 0"/></svg>`)

	require.NoError(t, err)
	expected := []Segment{
		{Quadratic, []Point{{3, -2}, {4, 0}}}, {Cubic, []Point{{4, 0}, {5, 1}, {6, 0}}}, {Cubic, []Point{{7, -1}, {7, -1}, {8, 0}}},
	}
	assert.Equal(t, expected, actual[2:])
}

func TestParseAcceptsAnRGBColor(t *testing.T) {
	_, err := Parse(`<svg stroke="rgb(17, 53, 90)" stroke-opacity="0.9">` + line + `</svg>`)

	assert.NoError(t, err)
}

func FuzzAcceptedSVGHoldsOnlyFiniteStrokes(f *testing.F) {
	f.Add(`<svg xmlns="http://www.w3.org/2000/svg" width="3" stroke="currentColor"><path d="m1 2h3V4q1 1 2 0C0 0 1 1 9 9z"/></svg>`)
	for _, svg := range refusedSVGs {
		f.Add(svg)
	}
	f.Fuzz(func(t *testing.T, svg string) {
		segments, err := Parse(svg)
		if err != nil {
			return
		}

		for _, markup := range []string{"<script", "<?", "<!", "&", "(", " on"} {
			assert.NotContains(t, attributeValuePattern.ReplaceAllString(svg, ""), markup)
		}
		assert.Equal(t, Move, segments[0].Kind)
		minimum, maximum := GetBounds(segments)
		extent := maximum.X - minimum.X + maximum.Y - minimum.Y
		assert.False(t, math.IsNaN(extent) || math.IsInf(extent, 0))
	})
}

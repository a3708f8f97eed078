package strokes

import (
	"errors"
	"fmt"
	"math"
	"regexp"
	"strconv"
	"unicode"
)

const maxCoordinate = 100_000

// Point is an absolute position in the SVG's units.
type Point struct{ X, Y float64 }

// Kind says how a Segment reaches its last point.
type Kind int

// The kinds. A Quadratic has one control point and a Cubic two.
const (
	Move Kind = iota
	Line
	Quadratic
	Cubic
)

// Segment is one step of a path. Points holds its control points, then its end.
type Segment struct {
	Kind   Kind
	Points []Point
}

const numberExpression = `[-+]?(?:\d+\.?\d*|\.\d+)(?:[eE][-+]?\d+)?`

var (
	pathPattern    = regexp.MustCompile(`^\s*(?:[Mm](?:[MLHVCSQTZmlhvcsqtz\s,]|` + numberExpression + `)*)?$`)
	commandPattern = regexp.MustCompile(`[MLHVCSQTZmlhvcsqtz][^MLHVCSQTZmlhvcsqtz]*`)
	numberPattern  = regexp.MustCompile(numberExpression)

	argumentCounts = map[rune]int{'M': 2, 'L': 2, 'H': 1, 'V': 1, 'Q': 4, 'T': 2, 'C': 6, 'S': 4}
	segmentKinds   = map[rune]Kind{'M': Move, 'L': Line, 'H': Line, 'V': Line, 'Q': Quadratic, 'T': Quadratic, 'C': Cubic, 'S': Cubic}
)

type pathReader struct {
	segments       []Segment
	current, start Point
}

// parsePath converts a d attribute to segments with absolute points.
func parsePath(data string) ([]Segment, error) {
	if !pathPattern.MatchString(data) {
		return nil, errors.New("d must start with M and hold only numbers and the commands M, L, H, V, C, S, Q, T and Z")
	}
	var reader pathReader
	for _, command := range commandPattern.FindAllString(data, -1) {
		arguments, err := parseNumbers(command[1:])
		if err == nil {
			err = reader.readCommand(rune(command[0]), arguments)
		}
		if err != nil {
			return nil, err
		}
	}
	return reader.segments, nil
}

func parseNumbers(text string) ([]float64, error) {
	var numbers []float64
	for _, token := range numberPattern.FindAllString(text, -1) {
		number, err := strconv.ParseFloat(token, 64)
		if err != nil || math.Abs(number) > maxCoordinate {
			return nil, fmt.Errorf("a coordinate of d is outside ±%d", maxCoordinate)
		}
		numbers = append(numbers, number)
	}
	return numbers, nil
}

func (r *pathReader) readCommand(letter rune, arguments []float64) error {
	command := unicode.ToUpper(letter)
	if command == 'Z' && len(arguments) == 0 {
		r.closeSubpath()
		return nil
	}
	argumentCount := argumentCounts[command]
	if argumentCount == 0 || len(arguments) == 0 || len(arguments)%argumentCount != 0 {
		return fmt.Errorf("command %c of d has %d arguments, expected a multiple of %d", letter, len(arguments), argumentCount)
	}
	for ; len(arguments) > 0; arguments = arguments[argumentCount:] {
		points := r.toPoints(command, arguments[:argumentCount], unicode.IsLower(letter))
		r.segments = append(r.segments, Segment{Kind: segmentKinds[command], Points: points})
		r.current = points[len(points)-1]
		if command == 'M' {
			// Further pairs after a moveto are lines.
			r.start, command = r.current, 'L'
		}
	}
	return nil
}

func (r *pathReader) closeSubpath() {
	if r.current != r.start {
		r.segments = append(r.segments, Segment{Kind: Line, Points: []Point{r.start}})
		r.current = r.start
	}
}

func (r *pathReader) toPoints(command rune, arguments []float64, isRelative bool) []Point {
	var origin Point
	if isRelative {
		origin = r.current
	}
	switch command {
	case 'H':
		return []Point{{origin.X + arguments[0], r.current.Y}}
	case 'V':
		return []Point{{r.current.X, origin.Y + arguments[0]}}
	}
	var points []Point
	if command == 'S' || command == 'T' {
		points = append(points, r.reflectControlPoint(segmentKinds[command]))
	}
	for index := 0; index < len(arguments); index += 2 {
		points = append(points, Point{origin.X + arguments[index], origin.Y + arguments[index+1]})
	}
	return points
}

// reflectControlPoint returns the control point that S and T leave out, which continues a previous curve of kind.
func (r *pathReader) reflectControlPoint(kind Kind) Point {
	previous := r.segments[len(r.segments)-1]
	if previous.Kind != kind {
		return r.current
	}
	control := previous.Points[len(previous.Points)-2]
	return Point{2*r.current.X - control.X, 2*r.current.Y - control.Y}
}

// GetBounds returns the corners of the smallest rectangle that holds every point of segments.
func GetBounds(segments []Segment) (minimum, maximum Point) {
	minimum, maximum = Point{math.Inf(1), math.Inf(1)}, Point{math.Inf(-1), math.Inf(-1)}
	for _, segment := range segments {
		for _, point := range segment.Points {
			minimum = Point{min(minimum.X, point.X), min(minimum.Y, point.Y)}
			maximum = Point{max(maximum.X, point.X), max(maximum.Y, point.Y)}
		}
	}
	return minimum, maximum
}

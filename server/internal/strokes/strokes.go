// Package strokes parses a drawn signature: an SVG that can hold nothing but lines.
package strokes

import (
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"
)

const svgNamespace = "http://www.w3.org/2000/svg"

// ErrNoStroke reports a well-formed SVG that draws nothing.
var ErrNoStroke = errors.New("no path draws a stroke")

var (
	styleAttributes = []string{"fill", "stroke", "stroke-width", "stroke-linecap", "stroke-linejoin", "stroke-opacity"}
	rootAttributes  = append([]string{"width", "height", "viewBox", "version"}, styleAttributes...)
	// Without parentheses, colons and slashes, a value cannot refer to a resource or a script. Nor can an rgb() color.
	plainValuePattern = regexp.MustCompile(`^([\w#%., -]{0,100}|rgba?\([\d%., ]{1,40}\))$`)
)

// Parse returns the segments of svg's paths. It refuses any other element, attribute or markup.
func Parse(svg string) ([]Segment, error) {
	// The decoder would report these as plain text, which other parsers may read differently.
	if strings.Contains(svg, "&") || strings.Contains(svg, "<![") {
		return nil, errors.New("character references and CDATA sections are not allowed")
	}
	decoder := xml.NewDecoder(strings.NewReader(svg))
	var reader reader
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			break
		}
		if err == nil {
			err = reader.readToken(token)
		}
		if err != nil {
			return nil, err
		}
	}
	if !slices.ContainsFunc(reader.segments, func(segment Segment) bool { return segment.Kind != Move }) {
		return nil, ErrNoStroke
	}
	return reader.segments, nil
}

type reader struct {
	depth    int
	hasRoot  bool
	segments []Segment
}

func (r *reader) readToken(token xml.Token) error {
	switch token := token.(type) {
	case xml.StartElement:
		r.depth++
		return r.readElement(token)
	case xml.EndElement:
		r.depth--
		return nil
	case xml.CharData:
		if strings.TrimSpace(string(token)) == "" {
			return nil
		}
	}
	return errors.New("text, comments, declarations and processing instructions are not allowed")
}

func (r *reader) readElement(element xml.StartElement) error {
	isRoot := r.depth == 1 && element.Name.Local == "svg" && !r.hasRoot
	isPath := r.depth == 2 && element.Name.Local == "path"
	if !isRoot && !isPath || element.Name.Space != "" && element.Name.Space != svgNamespace {
		return fmt.Errorf("element %.40q is not allowed at depth %d", element.Name.Local, r.depth)
	}
	r.hasRoot = true

	for index, attribute := range element.Attr {
		// encoding/xml accepts a repeated attribute, on which renderers would disagree.
		if slices.ContainsFunc(element.Attr[:index], func(earlier xml.Attr) bool { return earlier.Name == attribute.Name }) {
			return fmt.Errorf("attribute %.40q is repeated", attribute.Name.Local)
		}
		if isPath && attribute.Name == (xml.Name{Local: "d"}) {
			segments, err := parsePath(attribute.Value)
			if err != nil {
				return err
			}
			r.segments = append(r.segments, segments...)
		} else if !isAllowedAttribute(attribute, isRoot) {
			return fmt.Errorf("attribute %.40q of %s is not allowed with this value", attribute.Name.Local, element.Name.Local)
		}
	}
	return nil
}

func isAllowedAttribute(attribute xml.Attr, isRoot bool) bool {
	if attribute.Name == (xml.Name{Local: "xmlns"}) {
		return attribute.Value == svgNamespace
	}
	allowedNames := styleAttributes
	if isRoot {
		allowedNames = rootAttributes
	}
	return attribute.Name.Space == "" && slices.Contains(allowedNames, attribute.Name.Local) && plainValuePattern.MatchString(attribute.Value)
}

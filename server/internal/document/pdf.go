package document

import (
	"fmt"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pdf"
	"crewsquare/internal/strokes"
)

// Lengths are in points.
const (
	sectionGap      = 22.0
	signatureWidth  = 260.0
	signatureHeight = 80.0
	signatureGap    = 8.0
	strokeWidth     = 1.4
	// The label, the name and two captions, with room for one of them to wrap.
	signatureTextHeight = 75.0
)

var documentBodyStyle = pdf.Style{Size: 11, LineHeight: 17, Color: pdf.Navy}

// renderPDF draws a signed document. Its signature must have the strokes.
func renderPDF(caller access.Caller, document openapi.Document) (pdf.File, error) {
	if document.Signature == nil {
		return pdf.File{}, apperror.Conflict("document_not_signed", "document %s has no signature", document.ID)
	}
	signature := *document.Signature
	segments, err := strokes.Parse(*signature.StrokesSvg)
	if err != nil {
		return pdf.File{}, fmt.Errorf("parse the strokes of signature %s: %w", signature.ID, err)
	}
	signedAt := signature.SignedAt.In(caller.Location)
	page := pdf.New(caller.Company, "Signed", document.Title, signedAt)
	content := page.GetContentColumn()

	page.WriteText(document.Title, pdf.HeadingStyle, content)
	page.WriteText(document.ProjectName, pdf.CaptionStyle, content)
	page.AddSpace(sectionGap / 2)
	page.WriteText(document.Body, documentBodyStyle, content)

	page.AddSpace(sectionGap)
	page.ReserveHeight(signatureHeight + 3*signatureGap + signatureTextHeight)
	page.WriteText("SIGNED BY", pdf.LabelStyle, content)
	drawStrokes(page, segments)
	page.DrawRule(pdf.Column{X: content.X, Width: signatureWidth})
	page.AddSpace(signatureGap)
	page.WriteText(signature.SignerName, pdf.StrongStyle, content)
	page.WriteText(pdf.JoinLines(
		signedAt.Format("January 2, 2006 at 3:04 PM MST"),
		fmt.Sprintf("Collected by %s · Reference %s", signature.CapturedByName, signature.ID),
	), pdf.CaptionStyle, content)
	return page.Render()
}

// drawStrokes fits the strokes into the signature area, resting on its bottom edge, and moves below it.
func drawStrokes(page *pdf.Document, segments []strokes.Segment) {
	minimum, maximum := strokes.GetBounds(segments)
	// A small mark is not enlarged. Division by a zero extent gives +Inf, which min ignores.
	scale := min(signatureWidth/(maximum.X-minimum.X), signatureHeight/(maximum.Y-minimum.Y), 1)
	bottom := page.GetY() + signatureGap + signatureHeight

	page.SetDrawColor(pdf.Navy.Red, pdf.Navy.Green, pdf.Navy.Blue)
	page.SetLineWidth(strokeWidth)
	page.SetLineCapStyle("round")
	page.SetLineJoinStyle("round")
	toPage := func(point strokes.Point) strokes.Point {
		return strokes.Point{X: pdf.Margin + (point.X-minimum.X)*scale, Y: bottom - (maximum.Y-point.Y)*scale}
	}
	var current strokes.Point
	for _, segment := range segments {
		first, end := toPage(segment.Points[0]), toPage(segment.Points[len(segment.Points)-1])
		switch segment.Kind {
		case strokes.Move:
			page.MoveTo(end.X, end.Y)
		case strokes.Line:
			page.LineTo(end.X, end.Y)
		case strokes.Quadratic:
			// PDF has only cubic curves; this one is the quadratic's exact equivalent.
			page.CurveBezierCubicTo((current.X+2*first.X)/3, (current.Y+2*first.Y)/3, (end.X+2*first.X)/3, (end.Y+2*first.Y)/3, end.X, end.Y)
		case strokes.Cubic:
			second := toPage(segment.Points[1])
			page.CurveBezierCubicTo(first.X, first.Y, second.X, second.Y, end.X, end.Y)
		}
		current = end
	}
	page.DrawPath("D")
	page.SetY(bottom + signatureGap)
}

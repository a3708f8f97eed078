// Package pdf is the base of the company's PDFs: font, letterhead, text styles and page numbers.
package pdf

import (
	"bytes"
	"fmt"
	"slices"
	"time"

	"codeberg.org/go-pdf/fpdf"

	"crewsquare/internal/model"
)

// Lengths are in points.
const (
	// Margin is the distance from the page's edges to the content.
	Margin       = 50.0
	footerHeight = 20.0
	fontFamily   = "NotoSans"
)

// Color is red, green and blue, from 0 to 255.
type Color struct{ Red, Green, Blue int }

// The palette.
var (
	Navy  = Color{17, 53, 90}
	Slate = Color{86, 102, 125}
	Line  = Color{223, 229, 238}
	Fill  = Color{237, 241, 247}
	White = Color{255, 255, 255}
)

// Style is how a text is set.
type Style struct {
	Size, LineHeight float64
	IsBold           bool
	Color            Color
}

// The text styles.
var (
	TitleStyle   = Style{Size: 24, LineHeight: 30, IsBold: true, Color: Navy}
	HeadingStyle = Style{Size: 15, LineHeight: 21, IsBold: true, Color: Navy}
	StrongStyle  = Style{Size: 10, LineHeight: 15, IsBold: true, Color: Navy}
	BodyStyle    = Style{Size: 10, LineHeight: 15, Color: Navy}
	LabelStyle   = Style{Size: 8.5, LineHeight: 15, IsBold: true, Color: Slate}
	CaptionStyle = Style{Size: 9, LineHeight: 13.5, Color: Slate}
)

// Column is the horizontal extent of a text. Align is "L" or "R".
type Column struct {
	X, Width float64
	Align    string
}

// Document is a PDF being written. Draw with the embedded Fpdf, but write users' text
// only through Document's own methods: fpdf fails on a character such as an emoji.
type Document struct {
	*fpdf.Fpdf
	title         string
	companyName   string
	originalTexts []string
}

var letterPaperCurrencies = []string{"USD", "CAD", "MXN"}

// New starts a document with the company's letterhead. The heading, such as "Quote", stands
// beside it; title, such as "Quote Q-0001", names the file and is in every page's footer.
func New(company model.Company, heading, title string, createdAt time.Time) *Document {
	paperSize := "A4"
	if slices.Contains(letterPaperCurrencies, company.Currency) {
		paperSize = "Letter"
	}
	d := &Document{Fpdf: fpdf.New("P", "pt", paperSize, ""), title: title, companyName: company.Name}
	// fpdf writes to the slice that it is given, and documents are rendered concurrently.
	d.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(regularFont))
	d.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(boldFont))
	d.SetTitle(cleanText(title), true)
	d.SetAuthor(cleanText(company.Name), true)
	d.SetCreationDate(createdAt)
	d.SetModificationDate(createdAt)
	d.SetMargins(Margin, Margin, Margin)
	d.SetCellMargin(0)
	d.SetAutoPageBreak(false, 0)
	d.AddPage()
	d.writeLetterhead(company, heading)
	return d
}

func (d *Document) writeLetterhead(company model.Company, heading string) {
	const bandHeight, companyShare, gap = 10, 0.55, 18
	pageWidth, _ := d.GetPageSize()
	d.FillRect(0, 0, pageWidth, bandHeight, Navy)

	content := d.GetContentColumn()
	companyColumn := Column{X: content.X, Width: content.Width * companyShare, Align: "L"}
	d.WriteLine(heading, TitleStyle, Column{X: content.X, Width: content.Width, Align: "R"}, Margin-6)
	d.SetY(Margin)
	d.WriteText(company.Name, HeadingStyle, companyColumn)
	d.WriteText(JoinLines(company.Address, company.Phone, company.Email), CaptionStyle, companyColumn)
	d.AddSpace(gap)
	d.DrawRule(content)
	d.AddSpace(gap)
}

// GetContentColumn returns the full width between the margins.
func (d *Document) GetContentColumn() Column {
	pageWidth, _ := d.GetPageSize()
	return Column{X: Margin, Width: pageWidth - 2*Margin, Align: "L"}
}

// AddSpace moves the current position down.
func (d *Document) AddSpace(height float64) { d.SetY(d.GetY() + height) }

// ReserveHeight starts a new page unless height fits on this one, and reports whether it did.
func (d *Document) ReserveHeight(height float64) (isNewPage bool) {
	_, pageHeight := d.GetPageSize()
	if d.GetY()+height <= pageHeight-Margin-footerHeight {
		return false
	}
	d.AddPage()
	return true
}

// WrapText returns the lines that text takes in width.
func (d *Document) WrapText(text string, style Style, width float64) []string {
	d.setStyle(style)
	return d.SplitText(d.prepareText(text), width)
}

// WriteText wraps text in column from the current position, over as many pages as it takes.
func (d *Document) WriteText(text string, style Style, column Column) {
	for _, line := range d.WrapText(text, style, column.Width) {
		d.ReserveHeight(style.LineHeight)
		d.WriteLine(line, style, column, d.GetY())
		d.AddSpace(style.LineHeight)
	}
}

// WriteLine writes one line of text with its top at y, in smaller type if it is wider than column.
func (d *Document) WriteLine(text string, style Style, column Column, y float64) {
	text = d.prepareText(text)
	d.setStyle(style)
	if width := d.GetStringWidth(text); width > column.Width {
		d.SetFontSize(style.Size * column.Width / width)
	}
	d.SetXY(column.X, y)
	d.CellFormat(column.Width, style.LineHeight, text, "", 0, column.Align, false, 0, "")
}

// DrawRule draws a hairline across column at the current position.
func (d *Document) DrawRule(column Column) {
	const thickness = 0.75
	d.FillRect(column.X, d.GetY(), column.Width, thickness, Line)
}

// FillRect draws a solid rectangle.
func (d *Document) FillRect(x, y, width, height float64, color Color) {
	d.SetFillColor(color.Red, color.Green, color.Blue)
	d.Rect(x, y, width, height, "F")
}

func (d *Document) setStyle(style Style) {
	weight := ""
	if style.IsBold {
		weight = "B"
	}
	d.SetFont(fontFamily, weight, style.Size)
	d.SetTextColor(style.Color.Red, style.Color.Green, style.Color.Blue)
}

// Render numbers the pages and returns the finished file.
func (d *Document) Render() (File, error) {
	d.attachOriginalTexts()
	d.writeFooters()
	var buffer bytes.Buffer
	if err := d.Output(&buffer); err != nil {
		return File{}, fmt.Errorf("render PDF: %w", err)
	}
	return File{Name: formatFileName(d.title), Content: buffer.Bytes()}, nil
}

// writeFooters runs last instead of using fpdf's page count alias, which would also replace users' text.
func (d *Document) writeFooters() {
	const pageNumberWidth = 90
	_, pageHeight := d.GetPageSize()
	content := d.GetContentColumn()
	titleColumn := Column{X: content.X, Width: content.Width - pageNumberWidth, Align: "L"}
	numberColumn := Column{X: content.X + titleColumn.Width, Width: pageNumberWidth, Align: "R"}
	title := d.WrapText(d.companyName+" · "+d.title, CaptionStyle, titleColumn.Width)[0]
	for pageNumber := 1; pageNumber <= d.PageCount(); pageNumber++ {
		d.SetPage(pageNumber)
		// fpdf sets a text's color only where it differs from the fill, which it tracks across pages.
		d.SetFillColor(White.Red, White.Green, White.Blue)
		d.WriteLine(title, CaptionStyle, titleColumn, pageHeight-Margin)
		d.WriteLine(fmt.Sprintf("Page %d of %d", pageNumber, d.PageCount()), CaptionStyle, numberColumn, pageHeight-Margin)
	}
}

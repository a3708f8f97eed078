package quote

import (
	"time"

	"github.com/samber/lo"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pdf"
)

// Lengths are in points.
const (
	sectionGap   = 22.0
	cellPadding  = 10.0
	rowPadding   = 6.0
	summaryWidth = 220.0
	// A longer description may start on the page where its row would not fit.
	maxUnbrokenLineCount = 10
)

var (
	numberHeaders      = []string{"QTY", "UNIT PRICE", "TAX", "AMOUNT"}
	numberColumnWidths = []float64{52, 82, 52, 86}
	tableHeaderStyle   = pdf.Style{Size: 8.5, LineHeight: 24, IsBold: true, Color: pdf.White}
	totalStyle         = pdf.Style{Size: 13, LineHeight: 34, IsBold: true, Color: pdf.Navy}
)

type pdfWriter struct {
	*pdf.Document
	quote    openapi.Quote
	currency string
}

// renderPDF dates a draft with now and does not mark it as one: sharing its PDF is one way to send it.
func renderPDF(caller access.Caller, quote openapi.Quote, now time.Time) (pdf.File, error) {
	issuedAt := lo.FromPtrOr(quote.SentAt, now).In(caller.Location)
	w := pdfWriter{Document: pdf.New(caller.Company, "Quote", "Quote "+quote.Number, issuedAt), quote: quote, currency: caller.Company.Currency}
	w.writeIntroduction(issuedAt)
	w.writeTable()
	w.writeTotals()
	w.writeSection("NOTES", quote.Notes, pdf.BodyStyle)
	w.writeSection("TERMS", quote.Terms, pdf.CaptionStyle)
	return w.Render()
}

func (w pdfWriter) writeIntroduction(issuedAt time.Time) {
	top := w.GetY()
	w.writeSummaryRow("Quote number", w.quote.Number, pdf.BodyStyle)
	w.writeSummaryRow("Date", issuedAt.Format("January 2, 2006"), pdf.BodyStyle)
	w.writeSummaryRow("Total", formatMoney(w.quote.Total, w.currency), pdf.StrongStyle)
	summaryBottom := w.GetY()

	client, column := w.quote.Contact, w.GetContentColumn()
	column.Width -= summaryWidth + sectionGap
	w.SetY(top)
	w.WriteText("PREPARED FOR", pdf.LabelStyle, column)
	w.WriteText(client.Name, pdf.StrongStyle, column)
	w.WriteText(pdf.JoinLines(client.CompanyName, client.Address, client.Phone, client.Email), pdf.BodyStyle, column)
	w.SetY(max(w.GetY(), summaryBottom) + sectionGap)
}

// writeSummaryRow writes a label and its value in the block at the right margin.
func (w pdfWriter) writeSummaryRow(label, value string, style pdf.Style) {
	const labelWidth = 85
	content, y := w.GetContentColumn(), w.GetY()
	x := content.X + content.Width - summaryWidth + cellPadding
	labelStyle := style
	labelStyle.Color = lo.Ternary(style.IsBold, pdf.Navy, pdf.Slate)
	w.WriteLine(label, labelStyle, pdf.Column{X: x, Width: labelWidth, Align: "L"}, y)
	w.WriteLine(value, style, pdf.Column{X: x + labelWidth, Width: summaryWidth - labelWidth - 2*cellPadding, Align: "R"}, y)
	w.AddSpace(style.LineHeight + 2)
}

func (w pdfWriter) getDescriptionColumn() pdf.Column {
	content := w.GetContentColumn()
	return pdf.Column{X: content.X + cellPadding, Width: content.Width - lo.Sum(numberColumnWidths) - cellPadding, Align: "L"}
}

func (w pdfWriter) writeNumberCells(cells []string, style pdf.Style) {
	description, y := w.getDescriptionColumn(), w.GetY()
	x := description.X + description.Width
	for index, width := range numberColumnWidths {
		w.WriteLine(cells[index], style, pdf.Column{X: x, Width: width - cellPadding, Align: "R"}, y)
		x += width
	}
}

func (w pdfWriter) writeTableHeader() {
	content := w.GetContentColumn()
	w.FillRect(content.X, w.GetY(), content.Width, tableHeaderStyle.LineHeight, pdf.Navy)
	w.WriteLine("DESCRIPTION", tableHeaderStyle, w.getDescriptionColumn(), w.GetY())
	w.writeNumberCells(numberHeaders, tableHeaderStyle)
	w.AddSpace(tableHeaderStyle.LineHeight)
}

func (w pdfWriter) writeTable() {
	w.ReserveHeight(tableHeaderStyle.LineHeight + maxUnbrokenLineCount*pdf.BodyStyle.LineHeight)
	w.writeTableHeader()
	for index, line := range w.quote.Lines {
		// The last row stays with the totals, so that they never open a page alone.
		w.writeRow(line, lo.Ternary(index == len(w.quote.Lines)-1, getTotalsHeight(), 0))
	}
}

func (w pdfWriter) writeRow(line openapi.QuoteLine, followingHeight float64) {
	style, column := pdf.BodyStyle, w.getDescriptionColumn()
	textLines := w.WrapText(line.Description, style, column.Width-cellPadding)
	if len(textLines) == 0 {
		textLines = []string{""}
	}
	if w.ReserveHeight(float64(min(len(textLines), maxUnbrokenLineCount))*style.LineHeight + 2*rowPadding + followingHeight) {
		w.writeTableHeader()
	}
	w.AddSpace(rowPadding)
	w.writeNumberCells([]string{
		formatNumber(line.Quantity), formatMoney(line.UnitPrice, w.currency), formatPercent(line.TaxRate), formatMoney(line.LineTotal, w.currency),
	}, style)
	for _, text := range textLines {
		if w.ReserveHeight(style.LineHeight) {
			w.writeTableHeader()
			w.AddSpace(rowPadding)
		}
		w.WriteLine(text, style, column, w.GetY())
		w.AddSpace(style.LineHeight)
	}
	w.AddSpace(rowPadding)
	w.DrawRule(w.GetContentColumn())
}

func getTotalsHeight() float64 {
	return 2*(pdf.BodyStyle.LineHeight+cellPadding) + totalStyle.LineHeight
}

func (w pdfWriter) writeTotals() {
	w.ReserveHeight(getTotalsHeight())
	w.AddSpace(cellPadding)
	w.writeSummaryRow("Subtotal", formatMoney(w.quote.Subtotal, w.currency), pdf.BodyStyle)
	w.writeSummaryRow("Tax", formatMoney(w.quote.TaxTotal, w.currency), pdf.BodyStyle)
	w.AddSpace(rowPadding)
	content := w.GetContentColumn()
	w.FillRect(content.X+content.Width-summaryWidth, w.GetY(), summaryWidth, totalStyle.LineHeight, pdf.Fill)
	w.writeSummaryRow("Total "+w.currency, formatMoney(w.quote.Total, w.currency), totalStyle)
}

func (w pdfWriter) writeSection(label, text string, style pdf.Style) {
	if text == "" {
		return
	}
	w.AddSpace(sectionGap)
	w.ReserveHeight(pdf.LabelStyle.LineHeight + 2*style.LineHeight)
	w.WriteText(label, pdf.LabelStyle, w.GetContentColumn())
	w.WriteText(text, style, w.GetContentColumn())
}

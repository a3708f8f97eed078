package quote

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewsquare/internal/apperror"
	"crewsquare/internal/contact"
	"crewsquare/internal/model"
	"crewsquare/internal/money"
	"crewsquare/internal/openapi"
)

const totalLimit = 1_000_000_000_000

type totals struct{ subtotal, taxTotal, total decimal.Decimal }

func calculateLineTotal(line model.QuoteLine) decimal.Decimal {
	return money.Round(line.Quantity.Mul(line.UnitPrice))
}

// calculateTotals adds the rounded line totals, and rounds their tax once.
func calculateTotals(lines []model.QuoteLine) (totals, error) {
	var subtotal, exactTax decimal.Decimal
	for _, line := range lines {
		lineTotal := calculateLineTotal(line)
		subtotal = subtotal.Add(lineTotal)
		exactTax = exactTax.Add(lineTotal.Mul(line.TaxRate))
	}
	taxTotal := money.Round(exactTax)
	total := subtotal.Add(taxTotal)
	if total.GreaterThanOrEqual(decimal.NewFromInt(totalLimit)) {
		return totals{}, apperror.OverLimit("total", "too_large", totalLimit)
	}
	return totals{subtotal: subtotal, taxTotal: taxTotal, total: total}, nil
}

func parseLines(inputs []openapi.QuoteLineInput) ([]model.QuoteLine, error) {
	lines := make([]model.QuoteLine, len(inputs))
	usedIDs := map[uuid.UUID]bool{}
	for index, input := range inputs {
		if usedIDs[input.ID] {
			return nil, apperror.Invalid(fmt.Sprintf("lines.%d.id", index), "invalid", "two lines have id %s", input.ID)
		}
		usedIDs[input.ID] = true
		quantity, err := contact.ParseQuantity(fmt.Sprintf("lines.%d.quantity", index), input.Quantity)
		if err != nil {
			return nil, err
		}
		lines[index] = model.QuoteLine{
			ID: input.ID, Description: input.Description, Quantity: quantity, SortOrder: index,
			UnitPrice: decimal.RequireFromString(input.UnitPrice), TaxRate: decimal.RequireFromString(input.TaxRate),
		}
	}
	return lines, nil
}

func isSameLine(left, right model.QuoteLine) bool {
	return left.ID == right.ID && left.Description == right.Description &&
		left.Quantity.Equal(right.Quantity) && left.UnitPrice.Equal(right.UnitPrice) && left.TaxRate.Equal(right.TaxRate)
}

func findLines(tx *gorm.DB, quoteID uuid.UUID) (lines []model.QuoteLine, err error) {
	err = tx.Where("quote_id = ?", quoteID).Order("sort_order").Find(&lines).Error
	return lines, err
}

func replaceLines(tx *gorm.DB, quote model.Quote, lines []model.QuoteLine) error {
	if err := tx.Where("quote_id = ?", quote.ID).Delete(&model.QuoteLine{}).Error; err != nil || len(lines) == 0 {
		return err
	}
	for index := range lines {
		lines[index].CompanyID, lines[index].QuoteID = quote.CompanyID, quote.ID
	}
	return tx.Create(&lines).Error
}

func toLineResponse(line model.QuoteLine) openapi.QuoteLine {
	return openapi.QuoteLine{
		ID:          line.ID,
		QuoteID:     line.QuoteID,
		Description: line.Description,
		Quantity:    line.Quantity.String(),
		UnitPrice:   money.Format(line.UnitPrice),
		TaxRate:     line.TaxRate.String(),
		LineTotal:   money.Format(calculateLineTotal(line)),
		SortOrder:   line.SortOrder,
	}
}

package quote

import (
	"strings"
	"unicode"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// formatNumber groups the thousands of a decimal string: "1,200.5".
func formatNumber(number string) string {
	const groupLength = 3
	integer, _, _ := strings.Cut(number, ".")
	for index := len(integer) - groupLength; index > 0; index -= groupLength {
		number = number[:index] + "," + number[index:]
	}
	return number
}

// formatMoney writes an amount as the app does: "$1,320.00" or "CHF 1,320.00".
func formatMoney(amount, currencyCode string) string {
	symbol := message.NewPrinter(language.AmericanEnglish).Sprint(currency.Symbol(currency.MustParseISO(currencyCode)))
	if strings.TrimRightFunc(symbol, unicode.IsLetter) != symbol {
		symbol += " "
	}
	return symbol + formatNumber(amount)
}

func formatPercent(rate string) string {
	return decimal.RequireFromString(rate).Shift(2).String() + "%"
}

// Package money rounds and formats amounts, which have 2 decimals in every currency.
package money

import (
	"github.com/shopspring/decimal"

	"crewsquare/internal/overtime"
)

const decimalCount = 2

// Round rounds half away from zero.
func Round(amount decimal.Decimal) decimal.Decimal { return amount.Round(decimalCount) }

// RoundRateSeconds returns the pay for a sum of hourly rates × seconds, rounded once, half away from zero.
func RoundRateSeconds(rateSeconds decimal.Decimal) decimal.Decimal {
	return rateSeconds.DivRound(decimal.NewFromInt(overtime.SecondsPerHour), decimalCount)
}

// Format returns amount as the API and the exports write it: "1320.00".
func Format(amount decimal.Decimal) string { return amount.StringFixed(decimalCount) }

// ToCents converts a rounded amount.
func ToCents(amount decimal.Decimal) int64 { return amount.Shift(decimalCount).IntPart() }

// FromCents is the inverse of ToCents.
func FromCents(cents int64) decimal.Decimal { return decimal.New(cents, -decimalCount) }

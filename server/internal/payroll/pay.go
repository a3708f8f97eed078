package payroll

import (
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"crewsquare/internal/model"
	"crewsquare/internal/money"
	"crewsquare/internal/overtime"
)

var overtimeMultiplier = decimal.RequireFromString("1.5")

// rateSpan is the time of consecutive days that have one hourly rate.
type rateSpan struct {
	firstDayIndex                   int
	rateCents                       int64
	regularSeconds, overtimeSeconds int64
}

func listRateSpans(line model.PayPeriodLine) []rateSpan {
	var spans []rateSpan
	for dayIndex, rateCents := range line.RateCents {
		if dayIndex == 0 || rateCents != line.RateCents[dayIndex-1] {
			spans = append(spans, rateSpan{firstDayIndex: dayIndex, rateCents: rateCents})
		}
		span := &spans[len(spans)-1]
		span.regularSeconds += line.RegularSeconds[dayIndex]
		span.overtimeSeconds += line.DailyOvertimeSeconds[dayIndex] + line.WeeklyOvertimeSeconds[dayIndex]
	}
	return spans
}

// calculatePay multiplies exact seconds by rates, and rounds each of the two sums once, half away from zero.
func calculatePay(spans []rateSpan) (regularPay, overtimePay decimal.Decimal) {
	for _, span := range spans {
		rate := money.FromCents(span.rateCents)
		regularPay = regularPay.Add(rate.Mul(decimal.NewFromInt(span.regularSeconds)))
		overtimePay = overtimePay.Add(rate.Mul(decimal.NewFromInt(span.overtimeSeconds)))
	}
	return money.RoundRateSeconds(regularPay), money.RoundRateSeconds(overtimePay.Mul(overtimeMultiplier))
}

// payTotals is a line summed over its days, or the difference between two such sums.
type payTotals struct {
	overtime.Split
	assignedSeconds         int64
	regularPay, overtimePay decimal.Decimal
}

func sumLine(line model.PayPeriodLine) payTotals {
	return payTotals{
		Split: overtime.Split{
			RegularSeconds:        lo.Sum(line.RegularSeconds),
			DailyOvertimeSeconds:  lo.Sum(line.DailyOvertimeSeconds),
			WeeklyOvertimeSeconds: lo.Sum(line.WeeklyOvertimeSeconds),
		},
		assignedSeconds: lo.Sum(line.AssignedSeconds),
		regularPay:      line.RegularPay,
		overtimePay:     line.OvertimePay,
	}
}

// subtract works on rounded amounts, so a period's differences add up to its final total exactly.
func (t payTotals) subtract(earlier payTotals) payTotals {
	t.RegularSeconds -= earlier.RegularSeconds
	t.DailyOvertimeSeconds -= earlier.DailyOvertimeSeconds
	t.WeeklyOvertimeSeconds -= earlier.WeeklyOvertimeSeconds
	t.assignedSeconds -= earlier.assignedSeconds
	t.regularPay = t.regularPay.Sub(earlier.regularPay)
	t.overtimePay = t.overtimePay.Sub(earlier.overtimePay)
	return t
}

func (t payTotals) getTotalPay() decimal.Decimal { return t.regularPay.Add(t.overtimePay) }

// hasTimeOrPay ignores assigned time, which is not paid.
func (t payTotals) hasTimeOrPay() bool {
	return t.Split != overtime.Split{} || !t.regularPay.IsZero() || !t.overtimePay.IsZero()
}

package payroll

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewsquare/internal/model"
)

// payment is what a closing pays one employee.
type payment struct {
	account *account
	// totals are the account's, less those of the closing before.
	totals payTotals
}

// listPayments compares accounts with the closing of a period that has the number
// previousNumber. If that is 0, every listed employee has a payment; otherwise
// only those whose time or pay has changed.
func listPayments(tx *gorm.DB, accounts []*account, periodID uuid.UUID, previousNumber int) ([]payment, error) {
	previousLines, err := loadLines(tx, periodID, previousNumber)
	if err != nil {
		return nil, err
	}
	var payments []payment
	for _, account := range accounts {
		totals := sumLine(account.line).subtract(sumLine(previousLines[account.employee.ID]))
		if totals.hasTimeOrPay() || previousNumber == 0 && account.line.IsListed {
			payments = append(payments, payment{account: account, totals: totals})
		}
	}
	return payments, nil
}

// loadLines returns the lines of a period's closing by employee.
func loadLines(tx *gorm.DB, periodID uuid.UUID, number int) (map[uuid.UUID]model.PayPeriodLine, error) {
	closing := tx.Model(&model.PayPeriodClosing{}).Select("id").Where("pay_period_id = ? AND number = ?", periodID, number)
	var lines []model.PayPeriodLine
	if err := tx.Where("closing_id = (?)", closing).Find(&lines).Error; err != nil {
		return nil, fmt.Errorf("load the lines of closing %d of pay period %s: %w", number, periodID, err)
	}
	linesByEmployee := make(map[uuid.UUID]model.PayPeriodLine, len(lines))
	for _, line := range lines {
		linesByEmployee[line.EmployeeID] = line
	}
	return linesByEmployee, nil
}

func sumPayments(payments []payment) decimal.Decimal {
	var payable decimal.Decimal
	for _, payment := range payments {
		payable = payable.Add(payment.totals.getTotalPay())
	}
	return payable
}

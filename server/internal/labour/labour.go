// Package labour adds up the time assigned to and worked on work orders, and its cost.
package labour

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/money"
)

// Interval is time that one employee worked on one work order.
type Interval struct {
	WorkOrderID, EmployeeID uuid.UUID
	StartAt, EndAt          time.Time
}

// Share is one employee's part in one work order.
type Share struct {
	WorkOrderID, EmployeeID        uuid.UUID
	Name, Phone                    string
	AssignedSeconds, WorkedSeconds int64
	HasRunningTimer                bool
}

// Each entry starts no earlier than the latest end before it, so that an overlap counts once.
const selectWorkedIntervals = `
SELECT * FROM (
	SELECT work_order_id, employee_id, end_at, greatest(start_at, max(end_at) OVER (
		PARTITION BY work_order_id, employee_id ORDER BY start_at, id ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
	)) AS start_at
	FROM time_entries WHERE work_order_id IN (@workOrderIDs) AND status <> 'running' AND deleted_at IS NULL
) trimmed WHERE end_at > start_at`

const selectShares = `
SELECT work_order_id, employee_id, employees.name, employees.phone,
	extract(epoch FROM sum(assigned))::bigint AS assigned_seconds,
	extract(epoch FROM sum(worked))::bigint AS worked_seconds,
	bool_or(is_running) AS has_running_timer
FROM (
	SELECT work_order_id, employee_id, end_at - start_at AS assigned, interval '0' AS worked, false AS is_running
	FROM assignments WHERE work_order_id IN (@workOrderIDs) AND status <> 'cancelled'
	UNION ALL
	SELECT work_order_id, employee_id, interval '0', end_at - start_at, false FROM (` + selectWorkedIntervals + `) intervals
	UNION ALL
	SELECT work_order_id, employee_id, interval '0', interval '0', true
	FROM time_entries WHERE work_order_id IN (@workOrderIDs) AND status = 'running' AND deleted_at IS NULL
) durations
JOIN employees ON employees.id = employee_id
GROUP BY work_order_id, employee_id, employees.name, employees.phone
ORDER BY employees.name, employee_id`

// LoadShares returns, by name, the share of everyone with an active assignment to or
// time on one of workOrderIDs, a slice of ids or a subquery.
func LoadShares(tx *gorm.DB, workOrderIDs any) ([]Share, error) {
	var shares []Share
	if err := tx.Raw(selectShares, map[string]any{"workOrderIDs": workOrderIDs}).Find(&shares).Error; err != nil {
		return nil, fmt.Errorf("load labour shares: %w", err)
	}
	return shares, nil
}

// SumShares returns the total durations of shares.
func SumShares(shares []Share) (assignedSeconds, workedSeconds int64) {
	for _, share := range shares {
		assignedSeconds += share.AssignedSeconds
		workedSeconds += share.WorkedSeconds
	}
	return assignedSeconds, workedSeconds
}

const selectWorkedSeconds = `
SELECT work_order_id AS key, extract(epoch FROM sum(end_at - start_at))::bigint AS value
FROM (` + selectWorkedIntervals + `) intervals GROUP BY work_order_id`

// SumWorkedSeconds returns the paid time on each of workOrderIDs, a slice of ids or a subquery.
func SumWorkedSeconds(tx *gorm.DB, workOrderIDs any) (map[uuid.UUID]int64, error) {
	var sums []lo.Entry[uuid.UUID, int64]
	if err := tx.Raw(selectWorkedSeconds, map[string]any{"workOrderIDs": workOrderIDs}).Find(&sums).Error; err != nil {
		return nil, fmt.Errorf("sum worked time: %w", err)
	}
	return lo.FromEntries(sums), nil
}

// LoadWorkedIntervals returns the paid time on workOrderIDs, a slice of ids or a subquery.
func LoadWorkedIntervals(tx *gorm.DB, workOrderIDs any) ([]Interval, error) {
	var intervals []Interval
	if err := tx.Raw(selectWorkedIntervals, map[string]any{"workOrderIDs": workOrderIDs}).Find(&intervals).Error; err != nil {
		return nil, fmt.Errorf("load worked intervals: %w", err)
	}
	return intervals, nil
}

// ComputeCost prices each second at the employee's rate on its local day, and rounds once.
// It adds no overtime premium, which belongs to the employee's week and not to one job.
func ComputeCost(intervals []Interval, ratesByEmployee map[uuid.UUID]model.RateHistory, location *time.Location) decimal.Decimal {
	rateSeconds := decimal.Zero
	for _, interval := range intervals {
		for start := interval.StartAt; start.Before(interval.EndAt); {
			date := localdate.FromInstant(start, location)
			end := lo.Earliest(interval.EndAt, date.EndIn(location))
			seconds := decimal.NewFromInt(int64(end.Sub(start) / time.Second))
			rateSeconds = rateSeconds.Add(seconds.Mul(ratesByEmployee[interval.EmployeeID].GetRate(date)))
			start = end
		}
	}
	return money.RoundRateSeconds(rateSeconds)
}

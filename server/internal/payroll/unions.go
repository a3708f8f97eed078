package payroll

import (
	"github.com/google/uuid"

	"crewsquare/internal/overtime"
)

// unionsByEmployee gives time that an employee's entries share to the one that started first.
type unionsByEmployee map[uuid.UUID]overtime.Union

func (u unionsByEmployee) add(employeeID uuid.UUID, interval overtime.Interval) overtime.Interval {
	union := u[employeeID]
	counted := union.Add(interval)
	u[employeeID] = union
	return counted
}

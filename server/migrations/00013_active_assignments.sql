-- +goose Up
-- Gives the work orders that a field user may read without visiting each of their assignments.
CREATE INDEX assignments_active ON assignments (employee_id, work_order_id) WHERE status <> 'cancelled';

-- +goose Down
DROP INDEX assignments_active;

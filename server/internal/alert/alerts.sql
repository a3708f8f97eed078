-- One row for each alert. Rows sort by priority, then by time.
WITH current_assignments AS (
    SELECT assignments.*, employees.name, employees.phone, work_orders.title
    FROM assignments
    JOIN employees ON employees.id = assignments.employee_id
    JOIN work_orders ON work_orders.id = assignments.work_order_id
    WHERE assignments.company_id = @companyID
        AND assignments.start_at >= @todayStart AND assignments.start_at < @tomorrowEnd
        AND assignments.status <> 'cancelled' AND work_orders.status <> 'done'
), flagged_entries AS (
    SELECT time_entries.employee_id, time_entries.start_at, employees.name,
        pay_periods.start_date, pay_periods.end_date
    FROM time_entries
    JOIN employees ON employees.id = time_entries.employee_id
    LEFT JOIN pay_periods ON pay_periods.company_id = @companyID AND pay_periods.status = 'closed'
        AND time_entries.start_at < pay_periods.end_at AND time_entries.end_at > pay_periods.start_at
    WHERE time_entries.company_id = @companyID
        AND time_entries.status = 'submitted' AND time_entries.flags <> '{}' AND time_entries.deleted_at IS NULL
), current_work_orders AS NOT MATERIALIZED (
    SELECT work_orders.*, projects.name AS project_name
    FROM work_orders
    JOIN projects ON projects.id = work_orders.project_id
    WHERE work_orders.company_id = @companyID AND work_orders.archived_at IS NULL
        AND projects.archived_at IS NULL AND projects.status IN ('planned', 'active')
), current_quotes AS NOT MATERIALIZED (
    SELECT quotes.*, contacts.name, contacts.phone
    FROM quotes
    JOIN contacts ON contacts.id = quotes.contact_id
    WHERE quotes.company_id = @companyID AND contacts.archived_at IS NULL
), alerts (priority, type, record_id, subject, context, at, employee_id, phone, entry_count, excess_seconds, from_date, to_date) AS (
    SELECT 1, 'not_started', id, name, title, start_at, employee_id, phone, NULL::bigint, NULL::bigint, NULL::date, NULL::date
    FROM current_assignments
    WHERE start_at <= @startDeadline AND end_at > @now AND NOT EXISTS (
        SELECT 1 FROM time_entries
        WHERE employee_id = current_assignments.employee_id AND work_order_id = current_assignments.work_order_id
            AND deleted_at IS NULL AND start_at >= @todayStart
            AND (end_at IS NULL OR end_at > current_assignments.start_at)
    )
    UNION ALL
    SELECT 2, 'unacknowledged', id, name, title, start_at, employee_id, phone, NULL, NULL, NULL, NULL
    FROM current_assignments
    WHERE start_at >= @tomorrowStart AND status = 'assigned'
    UNION ALL
    SELECT 3, 'late_time', employee_id, name, '', min(start_at), employee_id, '', count(*), NULL, min(start_date), min(end_date)
    FROM flagged_entries
    WHERE start_date IS NOT NULL
    GROUP BY employee_id, name
    UNION ALL
    SELECT 4, 'reopened_period', id, '', '', start_at, NULL, '', NULL, NULL, start_date, end_date
    FROM pay_periods
    WHERE company_id = @companyID AND status = 'reopened'
    UNION ALL
    SELECT 5, 'flagged_time', employee_id, name, '', min(start_at), employee_id, '', count(*), NULL, NULL, NULL
    FROM flagged_entries
    WHERE start_date IS NULL
    GROUP BY employee_id, name
    UNION ALL
    SELECT 6, 'unscheduled', id, title, project_name, planned_start, NULL, '', NULL, NULL, NULL, NULL
    FROM current_work_orders
    WHERE status = 'open' AND planned_start < @weekAhead
    UNION ALL
    SELECT 7, 'over_estimate', id, title, project_name, planned_start, NULL, '', NULL, excess.seconds, NULL, NULL
    FROM current_work_orders, LATERAL (
        SELECT (extract(epoch FROM sum(end_at - start_at)) - estimated_hours * 3600)::bigint AS seconds
        FROM time_entries
        WHERE work_order_id = current_work_orders.id AND deleted_at IS NULL
    ) excess
    WHERE status = 'in_progress' AND estimated_hours > 0 AND excess.seconds >= 60
    UNION ALL
    SELECT 8, 'quote_accepted', id, name, number, coalesce(sent_at, created_at), NULL, '', NULL, NULL, NULL, NULL
    FROM current_quotes
    WHERE status = 'accepted' AND NOT has_project
    UNION ALL
    SELECT 9, 'quote_unanswered', id, name, number, sent_at, NULL, phone, NULL, NULL, NULL, NULL
    FROM current_quotes
    WHERE status = 'sent' AND sent_at <= @weekAgo
), selected AS (
    SELECT * FROM alerts
    -- Only an admin can approve time or close a pay period.
    WHERE (@isAdmin OR type NOT IN ('late_time', 'reopened_period', 'flagged_time')) AND @type IN ('', type)
)
SELECT *,
    priority || to_char(at AT TIME ZONE 'UTC', 'YYYYMMDDHH24MISS') AS sort_key,
    (SELECT json_object_agg(type, count) FROM (SELECT type, count(*) FROM selected GROUP BY type) counts) AS counts_by_type
FROM selected

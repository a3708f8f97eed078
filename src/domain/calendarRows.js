import groupBy from 'lodash-es/groupBy';
import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';
import {findTimeOff, getAssignmentState} from './assignments';
import {hasOverlap} from './assignmentWindows';
import {getEndOfDay, getStartOfDay} from './localDate';

const sumSeconds = assignments =>
  sumBy(assignments, ({start, end}) => Date.parse(end) - Date.parse(start)) /
  1000;

// Comparing with each day's bounds avoids a time zone lookup for each assignment.
const selectAssignmentsOfDay = (assignments, {startMs, endMs}) =>
  assignments.filter(({start}) => {
    const assignmentStartMs = Date.parse(start);
    return startMs <= assignmentStartMs && assignmentStartMs < endMs;
  });

const buildDay = (employee, own, bounds, {now, projectId}) => {
  const {date} = bounds;
  const assignments = selectAssignmentsOfDay(own.assignments, bounds);
  const timeOff = findTimeOff(own.timeOff, date);
  const isToday = bounds.startMs <= now && now < bounds.endMs;
  const buildBlock = assignment => ({
    assignment,
    state: getAssignmentState(assignment, {
      now,
      isDayOff: Boolean(timeOff),
      isOnTheClock:
        isToday &&
        employee.runningTimer?.workOrderId === assignment.workOrderId,
      hasConflict: assignments.some(
        other => other !== assignment && hasOverlap(other, assignment),
      ),
    }),
  });
  const serverLoad = employee.days.find(load => load.date === date);
  const queuedSeconds =
    sumSeconds(assignments) -
    sumSeconds(selectAssignmentsOfDay(own.serverAssignments, bounds));
  return {
    date,
    timeOff,
    blocks: assignments
      .filter(assignment => !projectId || assignment.projectId === projectId)
      .map(buildBlock),
    loadSeconds: (serverLoad?.loadSeconds ?? 0) + queuedSeconds,
    overtimeSeconds: serverLoad?.overtimeSeconds ?? 0,
  };
};

const hasBlocks = row => row.days.some(day => day.blocks.length > 0);

/**
 * Returns `{id, employee, days, loadSeconds, overtimeSeconds}` for each employee
 * that the calendar shows. Office staff appear only in a week that involves
 * them, unless the company has no field employees.
 *
 * @param {object} calendar The result of useCalendarWeek.
 * @param {{employeeId?: string, projectId?: string}} options.filter
 */
export const buildCalendarRows = (calendar, {dates, filter, now, timeZone}) => {
  const {employeeId, projectId} = filter;
  const dayBounds = dates.map(date => ({
    date,
    startMs: Date.parse(getStartOfDay(date, timeZone)),
    endMs: Date.parse(getEndOfDay(date, timeZone)),
  }));
  const assignments = groupBy(calendar.assignments, 'employeeId');
  const serverAssignments = groupBy(calendar.serverAssignments, 'employeeId');
  const timeOff = groupBy(calendar.timeOff, 'employeeId');

  const buildRow = employee => {
    const own = {
      assignments: assignments[employee.id] ?? [],
      serverAssignments: serverAssignments[employee.id] ?? [],
      timeOff: timeOff[employee.id] ?? [],
    };
    const days = dayBounds.map(bounds =>
      buildDay(employee, own, bounds, {now, projectId}),
    );
    return {
      id: employee.id,
      employee,
      days,
      loadSeconds: sumBy(days, 'loadSeconds'),
      overtimeSeconds: sumBy(days, 'overtimeSeconds'),
    };
  };

  if (employeeId) {
    return calendar.employees.filter(({id}) => id === employeeId).map(buildRow);
  }
  const rows = calendar.employees.map(buildRow);
  if (projectId) {
    return rows.filter(hasBlocks);
  }
  const hasFieldEmployee = rows.some(row => row.employee.role === 'field');
  return rows.filter(
    row =>
      !hasFieldEmployee ||
      row.employee.role === 'field' ||
      hasBlocks(row) ||
      row.id in timeOff,
  );
};

/** Returns the assigned time of the rows' blocks, on `date` or all week, and how many rows have any. */
export const summarizeRows = (rows, date) => {
  const secondsByRow = rows.map(({days}) =>
    sumBy(
      days.filter(day => !date || day.date === date),
      day => sumSeconds(day.blocks.map(block => block.assignment)),
    ),
  );
  return {
    assignedSeconds: sum(secondsByRow),
    employeeCount: secondsByRow.filter(Boolean).length,
  };
};

const {randomUUID} = require('node:crypto');
const moment = require('moment-timezone');
const {runQuery} = require('../stack/database');

// Theo's phone has received nothing, so his jobs show as not delivered.
const UNREACHABLE_KEY = 'theo';
// How many days ahead each has acknowledged; the others, three.
const ACKNOWLEDGED_DAY_COUNTS = {marco: 30, [UNREACHABLE_KEY]: 0};
// Each field login has one of these to acknowledge today.
const UNACKNOWLEDGED_KEYS = ['showerScreen', 'siteSurvey'];

async function assignPlannedCrew({employees}, {id, crewKeys, windows}) {
  const {items} = await employees.office.api.post('/assignment-batches', {
    workOrderId: id,
    assignments: crewKeys.flatMap(key =>
      windows.map(window => ({
        id: randomUUID(),
        employeeId: employees[key].id,
        ...window,
      })),
    ),
  });
  return items;
}

function assignOverlap({employees, workOrders, getInstant}) {
  return employees.office.api.create('/assignments', {
    workOrderId: workOrders.receptionDesk.id,
    employeeId: employees.priya.id,
    start: getInstant(0, '11:00'),
    end: getInstant(0, '12:30'),
    confirmOverlap: true,
  });
}

// The dates come from work orders that these employees are not on.
async function seedTimeOff({employees, workOrders, timeZone}) {
  const toDate = instant => moment.tz(instant, timeZone).format('YYYY-MM-DD');
  const absences = [
    ['sam', workOrders.receptionDesk, 'vacation', 'Family visit'],
    ['luis', workOrders.snagList, 'other', 'Fire door course'],
  ];
  for (const [key, {plannedStart, plannedEnd}, type, note] of absences) {
    await employees.office.api.create('/time-off', {
      employeeId: employees[key].id,
      startDate: toDate(plannedStart),
      endDate: toDate(plannedEnd),
      type,
      note,
    });
  }
}

async function acknowledgeAssignments(context, key, assignments) {
  const {id: employeeId, api} = context.employees[key];
  const isReachable = key !== UNREACHABLE_KEY;
  const cutoff = context.getInstant(ACKNOWLEDGED_DAY_COUNTS[key] ?? 3, '00:00');
  const skippedIds = UNACKNOWLEDGED_KEYS.map(
    workOrderKey => context.workOrders[workOrderKey].id,
  );
  const seenAssignments = assignments.filter(
    assignment =>
      assignment.employeeId === employeeId &&
      assignment.start < cutoff &&
      !skippedIds.includes(assignment.workOrderId),
  );
  for (const {id, version} of seenAssignments) {
    await api.post(`/assignments/${id}/acknowledge`, {version});
  }
  const [latest] = (await api.get('/notifications')).items;
  if (latest && isReachable) {
    await api.post('/notifications/read', {throughSequence: latest.sequence});
  }
}

// A notice shows as not delivered only after 45 s, and the API cannot give it an age.
function backdateUndeliveredNotices({stack, employees}) {
  return runQuery(
    stack.database,
    `UPDATE notifications SET created_at = created_at - interval '1 minute'
     WHERE employee_id = $1`,
    [employees[UNREACHABLE_KEY].id],
  );
}

/** Assigns each work order's planned crew, and returns all `assignments`. */
module.exports = async function seedCalendar(context) {
  const assignments = [];
  for (const workOrder of Object.values(context.workOrders)) {
    if (workOrder.crewKeys.length > 0) {
      assignments.push(...(await assignPlannedCrew(context, workOrder)));
    }
  }
  assignments.push(await assignOverlap(context));
  await seedTimeOff(context);
  await backdateUndeliveredNotices(context);
  await Promise.all(
    Object.keys(context.employees).map(key =>
      acknowledgeAssignments(context, key, assignments),
    ),
  );
  return {assignments};
};

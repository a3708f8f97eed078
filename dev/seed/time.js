const {randomUUID} = require('node:crypto');

const MINUTE_MS = 60 * 1000;
const LONG_DAY_MS = 6 * 60 * MINUTE_MS;
const LUNCH_AFTER_MS = 4.5 * 60 * MINUTE_MS;
const LUNCH_MS = 30 * MINUTE_MS;
// Minutes before or after the assigned time, taken in turn so that every run looks alike.
const START_OFFSETS = [-4.3, 2.6, -8.1, 0.4, 5.2, -2.7, -11.5];
const END_OFFSETS = [12.4, 27.9, -6.2, 33.5, 18.3, 105.7, 8.8, 24.1, 71.6];

const toInstant = milliseconds => new Date(milliseconds).toISOString();
const getOffset = (offsets, index) =>
  offsets[index % offsets.length] * MINUTE_MS;

async function startTimer({api}, target, start, id = randomUUID()) {
  const occurredAt = toInstant(start);
  await api.post('/time-entries/start', {id, ...target, occurredAt});
  return id;
}

// The stop goes first, or an old start would be auto-stopped and then corrected in its history.
async function recordTimer(employee, target, start, end, stopType = 'finish') {
  const id = randomUUID();
  const occurredAt = toInstant(end);
  await employee.api.post(`/time-entries/${stopType}`, {id, occurredAt});
  return startTimer(employee, target, start, id);
}

/** Records one assignment, with a lunch break on a long day, and returns its last entry's id. */
async function recordAssignment(employee, assignment, index) {
  const target = {workOrderId: assignment.workOrderId};
  const start = Date.parse(assignment.start) + getOffset(START_OFFSETS, index);
  const plannedEnd = Date.parse(assignment.end);
  if (plannedEnd - start < LONG_DAY_MS) {
    return recordTimer(employee, target, start, plannedEnd);
  }
  const end = Math.min(plannedEnd + getOffset(END_OFFSETS, index), Date.now());
  const lunch = start + LUNCH_AFTER_MS;
  await recordTimer(employee, target, start, lunch, 'pause');
  return recordTimer(employee, target, lunch + LUNCH_MS, end);
}

async function moveEnd({api}, entryId, minutes, editReason) {
  const path = `/time-entries/${entryId}`;
  const end = toInstant(
    Date.parse((await api.get(path)).end) + minutes * MINUTE_MS,
  );
  await api.update(path, {end, editReason});
}

// What happened on an employee's last but one finished day, instead of an ordinary one.
const INCIDENTS = {
  // The timer is never finished, so it is stopped after 16 hours.
  luis: ({employee, assignment}) =>
    startTimer(
      employee,
      {workOrderId: assignment.workOrderId},
      Date.parse(assignment.start),
    ),
  jess: async ({employee, recordDay}) =>
    moveEnd(employee, await recordDay(), 40, 'Finished before loading the van'),
  marco: async ({employee: {api}, admin, recordDay}) => {
    await moveEnd(admin, await recordDay(), 30, 'Stayed to lock up');
    const [notice] = (await api.get('/notifications')).items;
    await api.post('/notifications/read', {throughSequence: notice.sequence});
  },
  sam: ({employee, assignment: {workOrderId, start, end}}) =>
    employee.api.create('/time-entries', {
      workOrderId,
      start,
      end,
      note: 'My phone’s battery was flat.',
    }),
};

async function recordHistory({employees}, key, assignments, firstIndex) {
  const employee = employees[key];
  for (const [index, assignment] of assignments.entries()) {
    const recordDay = () =>
      recordAssignment(employee, assignment, firstIndex + index);
    const recordIncident = index === assignments.length - 2 && INCIDENTS[key];
    await (recordIncident || recordDay)({
      employee,
      assignment,
      recordDay,
      admin: employees.admin,
    });
  }
}

function findCurrentAssignment({assignments}, employee) {
  const now = Date.now();
  return assignments.find(
    ({employeeId, start, end}) =>
      employeeId === employee.id &&
      Date.parse(start) <= now &&
      now < Date.parse(end),
  );
}

async function startCurrentJob(context, employee) {
  const current = findCurrentAssignment(context, employee);
  if (current) {
    const {workOrderId, start} = current;
    await startTimer(employee, {workOrderId}, Date.parse(start));
  }
}

/** Marco is on the job that is under way, after a supplier run, or else on the road. */
async function startMarcosTimer(context) {
  const {marco} = context.employees;
  const current = findCurrentAssignment(context, marco);
  if (!current) {
    return startTimer(marco, {activity: 'travel'}, Date.now() - 10 * MINUTE_MS);
  }
  const start = Date.parse(current.start);
  await startTimer(marco, {activity: 'supplier_run'}, start - 25 * MINUTE_MS);
  return startTimer(marco, {workOrderId: current.workOrderId}, start);
}

/** Records time for every assignment that has ended, and leaves timers running. */
module.exports = async function seedTime(context) {
  const {employees, assignments, getInstant} = context;
  const todayStart = Date.parse(getInstant(0, '00:00'));
  await Promise.all(
    Object.entries(employees).map(async ([key, employee], employeeIndex) => {
      const ended = assignments
        .filter(({employeeId}) => employeeId === employee.id)
        .filter(({end}) => Date.parse(end) <= Date.now())
        .sort((left, right) => left.start.localeCompare(right.start));
      const earlier = ended.filter(({end}) => Date.parse(end) <= todayStart);
      await recordHistory(context, key, earlier, employeeIndex * 2);
      for (const assignment of ended.slice(earlier.length)) {
        await recordAssignment(employee, assignment, employeeIndex);
      }
    }),
  );
  await startMarcosTimer(context);
  await startCurrentJob(context, employees.priya);
  await startCurrentJob(context, employees.luis);
};

const {PROJECTS} = require('./projectsData');

const TICK_INTERVAL_MS = 40 * 60 * 1000;
const TODAY_TICK_COUNT = 2;

async function tickSteps(employees, workOrder, items) {
  const {api} = employees[workOrder.crewKeys[0]];
  const start = Date.parse(workOrder.plannedStart);
  for (const [index, item] of items.entries()) {
    await api.create('/checklist-ticks', {
      workOrderId: workOrder.id,
      itemId: item.id,
      done: true,
      occurredAt: new Date(start + (index + 1) * TICK_INTERVAL_MS),
    });
  }
}

/** Records what has happened so far. The crews must already be assigned. */
module.exports = async function seedProjectProgress(context) {
  const {employees, projects, workOrders} = context;
  const {api} = employees.office;
  for (const workOrder of Object.values(workOrders)) {
    if (workOrder.isPast) {
      await tickSteps(employees, workOrder, workOrder.checklist);
      await api.update(`/work-orders/${workOrder.id}`, {status: 'done'});
    }
  }
  const {fitUnits} = workOrders;
  const tickedItems = fitUnits.checklist.slice(0, TODAY_TICK_COUNT);
  await tickSteps(employees, fitUnits, tickedItems);

  for (const [key, {status}] of Object.entries(PROJECTS)) {
    if (status !== 'planned') {
      await api.update(`/projects/${projects[key].id}`, {status});
    }
  }
};

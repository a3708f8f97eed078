/** Creates a project for a new client. */
async function createProject(company) {
  const {api} = company.admin;
  const contact = await api.create('/contacts', {
    name: 'Dana Whitfield',
    phone: '503-555-0142',
    type: 'client',
  });
  return api.create('/projects', {
    contactId: contact.id,
    name: 'Alder Street kitchen',
  });
}

/** Creates a work order planned for the day `dayOffset`, by default in a project of its own. */
async function createWorkOrder(
  company,
  title,
  {dayOffset = 0, from = '14:00', to = '17:00', projectId, ...fields} = {},
) {
  return company.admin.api.create('/work-orders', {
    projectId: projectId ?? (await createProject(company)).id,
    title,
    instructions: `Instructions for ${title}`,
    address: '418 Alder St',
    plannedStart: company.getInstant(dayOffset, from),
    plannedEnd: company.getInstant(dayOffset, to),
    estimatedHours: 8,
    ...fields,
  });
}

function assignAsPlanned(company, workOrder, employee) {
  return company.admin.api.create('/assignments', {
    workOrderId: workOrder.id,
    employeeId: employee.id,
    start: workOrder.plannedStart,
    end: workOrder.plannedEnd,
  });
}

/** Adds an installer with one job, from 08:00 to 16:00 on the day `dayOffset`. */
async function createJob(company, dayOffset = 0) {
  const installer = await company.addEmployee();
  const project = await createProject(company);
  const workOrder = await createWorkOrder(company, 'Fit units', {
    projectId: project.id,
    dayOffset,
    from: '08:00',
    to: '16:00',
  });
  const assignment = await assignAsPlanned(company, workOrder, installer);
  return {installer, project, jobLink: `jobs/${assignment.id}`};
}

module.exports = {assignAsPlanned, createJob, createWorkOrder};

const findButton = (page, name) => page.getByRole('button', {name});

/** Adds a work order planned for today, by default from 14:00 to 17:00. */
async function createWorkOrder(company, title, from = '14:00', to = '17:00') {
  const {api} = company.admin;
  const contact = await api.create('/contacts', {name: 'Dana', type: 'client'});
  const project = await api.create('/projects', {
    contactId: contact.id,
    name: 'Alder Street kitchen',
  });
  return api.create('/work-orders', {
    projectId: project.id,
    title,
    instructions: '',
    address: '418 Alder St',
    plannedStart: company.getInstant(0, from),
    plannedEnd: company.getInstant(0, to),
    estimatedHours: 8,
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

async function listAssignments(company) {
  return (await company.admin.api.get('/assignments')).items;
}

async function listNoticeTexts(employee) {
  const {items} = await employee.api.get('/notifications');
  return items.map(notice => notice.text);
}

module.exports = {
  assignAsPlanned,
  createWorkOrder,
  findButton,
  listAssignments,
  listNoticeTexts,
};

const {randomUUID} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const moment = require('moment-timezone');
const {DETAILS, PROJECTS} = require('./projectsData');

const HOUR_MS = 60 * 60 * 1000;

/** Today is always working day 0, even at the weekend. */
function toDayOffset({getDate}, workingDay) {
  const step = Math.sign(workingDay);
  let dayOffset = 0;
  for (let remaining = Math.abs(workingDay); remaining > 0; ) {
    dayOffset += step;
    remaining -= moment(getDate(dayOffset)).isoWeekday() <= 5 ? 1 : 0;
  }
  return dayOffset;
}

function listWindows(context, firstDay, lastDay, hours) {
  const [startTime, endTime] = hours.split('-');
  return Array.from({length: lastDay - firstDay + 1}, (_, index) => {
    const dayOffset = toDayOffset(context, firstDay + index);
    return {
      start: context.getInstant(dayOffset, startTime),
      end: context.getInstant(dayOffset, endTime),
    };
  });
}

async function seedProject(context, key, {name, phases}) {
  const {api} = context.employees.office;
  const quote = context.quotes[key];
  const project = await api.create('/projects', {
    name,
    contactId: context.contacts[key].id,
    quoteId: quote?.status === 'accepted' ? quote.id : undefined,
  });
  for (const [phaseName, firstDay, lastDay] of phases) {
    await api.create('/plan-phases', {
      projectId: project.id,
      name: phaseName,
      start: context.getDate(toDayOffset(context, firstDay)),
      end: context.getDate(toDayOffset(context, lastDay)),
      done: lastDay < 0,
    });
  }
  return project;
}

async function seedWorkOrder(context, key, row, {projectId, site = []}) {
  const [title, firstDay, lastDay, hours, crew] = row;
  const [instructions, ...steps] = DETAILS[key] ?? [];
  const crewKeys = crew.split(' ').filter(Boolean);
  const windows = listWindows(context, firstDay, lastDay, hours);
  const [{start, end}] = windows;
  const dailyHours = (Date.parse(end) - Date.parse(start)) / HOUR_MS;
  const workOrder = await context.employees.office.api.create('/work-orders', {
    projectId,
    title,
    instructions,
    lat: site[0],
    lng: site[1],
    plannedStart: start,
    plannedEnd: windows.at(-1).end,
    estimatedHours: dailyHours * windows.length * (crewKeys.length || 1),
    checklist: steps.map(text => ({id: randomUUID(), text})),
  });
  return {...workOrder, crewKeys, windows, isPast: lastDay < 0};
}

async function seedAttachments(api, workOrders) {
  const attachments = [
    ['fitUnits', 'Elevations.pdf', 'elevations.pdf'],
    ['fitUnits', 'Survey.jpg', 'survey.jpg'],
    ['worktop', 'Worktop template.pdf', 'elevations.pdf'],
    ['wardrobes', 'Wardrobe layout.pdf', 'elevations.pdf'],
  ];
  for (const [key, name, sourceName] of attachments) {
    const sourcePath = path.join(__dirname, 'attachments', sourceName);
    const file = new File([fs.readFileSync(sourcePath)], name);
    const workOrderId = workOrders[key].id;
    await api.upload('/attachments', {id: randomUUID(), workOrderId, file});
  }
}

/**
 * Returns `projects` by contact key, and `workOrders` by key, each with the
 * `crewKeys` and daily `windows` that it is planned for.
 */
module.exports = async function seedProjects(context) {
  const projects = {};
  const workOrders = {};
  for (const [projectKey, plan] of Object.entries(PROJECTS)) {
    projects[projectKey] = await seedProject(context, projectKey, plan);
    for (const [key, row] of Object.entries(plan.workOrders)) {
      workOrders[key] = await seedWorkOrder(context, key, row, {
        projectId: projects[projectKey].id,
        site: plan.site,
      });
    }
  }
  await seedAttachments(context.employees.office.api, workOrders);
  return {projects, workOrders};
};

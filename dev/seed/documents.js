const {randomUUID} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {DOCUMENTS, SIGNATURES, TEMPLATES, UPDATES} = require('./documentsData');

const MINUTE_MS = 60 * 1000;

function buildStrokesSvg(strokes) {
  const paths = strokes.map(data => `<path d="${data}"/>`).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="40 50 272 104" fill="none" stroke="currentColor" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round">${paths}</svg>`;
}

function signDocument(context, document, signing) {
  const [employeeKey, dayOffset, signatureIndex] = signing;
  const {api} = context.employees[employeeKey];
  return api.create(`/documents/${document.id}/signatures`, {
    documentVersion: document.version,
    signerName: document.clientName,
    strokesSvg: buildStrokesSvg(SIGNATURES[signatureIndex]),
    signedAt: context.getInstant(dayOffset, '15:20'),
  });
}

async function seedDocument(context, projectId, template, [status, signing]) {
  const {api} = context.employees.office;
  const text = await api.get(`/document-templates/${template.id}/filled`, {
    projectId,
  });
  const document = await api.create('/documents', {projectId, ...text});
  if (status !== 'draft') {
    await api.post(`/documents/${document.id}/request-signature`);
  }
  if (status === 'signed') {
    await signDocument(context, document, signing);
  }
}

async function seedUpdate({employees, workOrders}, row) {
  const [workOrderKey, authorKey, minuteOffset, text, ...photoNames] = row;
  const {api} = employees[authorKey];
  const {id, projectId, plannedStart} = workOrders[workOrderKey];
  const update = await api.create('/updates', {
    projectId,
    workOrderId: id,
    text,
    createdAt: new Date(Date.parse(plannedStart) + minuteOffset * MINUTE_MS),
  });
  for (const name of photoNames) {
    const content = fs.readFileSync(
      path.join(__dirname, 'photos', `${name}.jpg`),
    );
    await api.upload(`/updates/${update.id}/photos`, {
      id: randomUUID(),
      file: new File([content], `${name}.jpg`),
    });
  }
}

module.exports = async function seedDocuments(context) {
  const {employees, projects} = context;
  const {api} = employees.office;
  const templates = {};
  for (const [key, text] of Object.entries(TEMPLATES)) {
    templates[key] = await api.create('/document-templates', text);
  }
  for (const [projectKey, rows] of Object.entries(DOCUMENTS)) {
    const projectId = projects[projectKey].id;
    for (const [templateKey, ...state] of rows) {
      await seedDocument(context, projectId, templates[templateKey], state);
    }
  }
  for (const row of UPDATES) {
    await seedUpdate(context, row);
  }
  await api.create('/updates', {
    projectId: projects.dana.id,
    text: 'A new drawer front is ordered. It comes with the worktop.',
  });
};

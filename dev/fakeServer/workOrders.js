import {
  deleteRecord,
  findRecord,
  insertRecord,
  paginateRecords,
  updateRecord,
} from '../jest/fakeRoutes';

export const buildWorkOrder = fields => ({
  id: 'work-order',
  projectId: 'project',
  projectName: 'Alder Street kitchen',
  projectStatus: 'active',
  title: 'Fit wall units',
  instructions: '',
  address: '418 Alder St, Portland',
  plannedStart: '2027-01-12T16:00:00Z',
  plannedEnd: '2027-01-12T20:00:00Z',
  estimatedHours: 4,
  status: 'open',
  crew: [],
  assignedSeconds: 0,
  workedSeconds: 0,
  futureAssignmentCount: 0,
  checklist: [],
  version: 1,
  ...fields,
});

export const buildAttachment = ({id = 'attachment', ...fields} = {}) => ({
  id,
  workOrderId: 'work-order',
  fileUrl: `/files/${id}`,
  fileName: 'Elevations.pdf',
  mimeType: 'application/pdf',
  createdAt: '2027-01-08T17:00:00Z',
  ...fields,
});

export const createData = () => ({workOrders: [], attachments: []});

export const routes = {
  'GET /work-orders': ({db, query}) =>
    paginateRecords(
      db.workOrders.filter(
        ({archivedAt, projectId, status}) =>
          Boolean(archivedAt) === (String(query.archived) === 'true') &&
          projectId === (query.projectId ?? projectId) &&
          (query.status ?? status).includes(status),
      ),
      query,
    ),
  'GET /work-orders/:id': ({db, params}) => ({
    ...findRecord(db.workOrders, params.id),
    attachments: db.attachments.filter(
      ({workOrderId}) => workOrderId === params.id,
    ),
  }),
  'POST /work-orders': ({db, body}) =>
    insertRecord(db.workOrders, buildWorkOrder(body)),
  'PATCH /work-orders/:id': ({db, params, body}) =>
    updateRecord(db.workOrders, params.id, body),
  'DELETE /work-orders/:id': ({db, params}) => {
    deleteRecord(db.workOrders, params.id);
    return {outcome: 'deleted'};
  },
  'POST /attachments': ({db, body: {id, workOrderId, fileName}}) =>
    insertRecord(db.attachments, buildAttachment({id, workOrderId, fileName})),
  'DELETE /attachments/:id': ({db, params}) =>
    deleteRecord(db.attachments, params.id),
  'POST /checklist-ticks': () => undefined,
  'GET /files/:id': ({params}) => `content of ${params.id}`,
};

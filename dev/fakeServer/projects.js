import countBy from 'lodash-es/countBy';
import sortBy from 'lodash-es/sortBy';
import {
  deleteRecord,
  findRecord,
  insertRecord,
  paginateRecords,
  updateRecord,
} from '../jest/fakeRoutes';

export const buildProject = ({summary, ...fields} = {}) => ({
  id: 'project',
  contactId: 'client',
  contactName: 'Dana Whitfield',
  name: 'Alder Street kitchen',
  status: 'active',
  workOrderCount: 0,
  doneWorkOrderCount: 0,
  futureAssignmentCount: 0,
  defaultSite: {address: '418 Alder St, Portland'},
  summary: {
    estimatedSeconds: 0,
    assignedSeconds: 0,
    workedSeconds: 0,
    archivedWorkOrderCount: 0,
    ...summary,
  },
  version: 1,
  ...fields,
});

export const buildPhase = fields => ({
  id: 'phase',
  projectId: 'project',
  name: 'Survey',
  start: '2027-01-11',
  end: '2027-01-12',
  done: false,
  version: 1,
  ...fields,
});

export const createData = () => ({projects: [], phases: []});

export const routes = {
  'GET /projects': ({db, query}) => {
    const projects = db.projects.filter(
      ({archivedAt, contactId, name}) =>
        Boolean(archivedAt) === (String(query.archived) === 'true') &&
        contactId === (query.contactId ?? contactId) &&
        name.toLowerCase().includes(query.search ?? ''),
    );
    return {
      ...paginateRecords(
        projects.filter(({status}) => status === (query.status ?? status)),
        query,
      ),
      countsByStatus: countBy(projects, 'status'),
    };
  },
  'GET /projects/:id': ({db, params}) => ({
    ...findRecord(db.projects, params.id),
    phases: db.phases.filter(({projectId}) => projectId === params.id),
  }),
  'POST /projects': ({db, body}) =>
    insertRecord(db.projects, buildProject({...body, status: 'planned'})),
  'PATCH /projects/:id': ({db, params, body}) =>
    updateRecord(db.projects, params.id, body),
  'DELETE /projects/:id': ({db, params}) => {
    deleteRecord(db.projects, params.id);
    return {outcome: 'deleted'};
  },
  'POST /projects/:id/restore': ({db, params}) =>
    Object.assign(findRecord(db.projects, params.id), {archivedAt: undefined}),
  'POST /plan-phases': ({db, body}) =>
    insertRecord(db.phases, buildPhase(body)),
  'PATCH /plan-phases/:id': ({db, params, body}) =>
    updateRecord(db.phases, params.id, body),
  'DELETE /plan-phases/:id': ({db, params}) =>
    deleteRecord(db.phases, params.id),
  'PUT /projects/:id/phase-order': ({db, body}) => {
    db.phases = sortBy(db.phases, ({id}) => body.phaseIds.indexOf(id));
  },
};

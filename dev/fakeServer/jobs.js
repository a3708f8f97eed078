import sortBy from 'lodash-es/sortBy';
import {getStartOfDay, getToday} from '~domain/localDate';
import {createProblem, findRecord, paginateRecords} from '../jest/fakeRoutes';

const RECENT_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns a job of `field`, by default 09:00 to 12:00 on the fake clock's first day. */
export const buildJob = ({id = 'job', workOrder, ...fields} = {}) => ({
  id,
  employeeId: 'field',
  start: '2027-01-11T17:00:00Z',
  end: '2027-01-11T20:00:00Z',
  status: 'acknowledged',
  version: 1,
  workOrder: {
    id: `work-order-of-${id}`,
    title: 'Fit wall units',
    instructions: 'Side gate code 4417.',
    address: '418 Alder St, Portland',
    status: 'scheduled',
    ...workOrder,
  },
  project: {id: 'project', name: 'Alder Street kitchen'},
  client: {
    id: 'client',
    name: 'Dana Whitfield',
    companyName: '',
    phone: '(503) 555-0142',
  },
  crew: [{id: 'field', name: 'Felix Grant', phone: '503-555-0103'}],
  attachments: [],
  checklist: [],
  documents: [],
  updates: [],
  ...fields,
});

export const createData = () => ({jobs: []});

export const routes = {
  'GET /jobs': ({db, me, query}) => {
    const {timeZone} = db.company;
    const todayStart = Date.parse(getStartOfDay(getToday(timeZone), timeZone));
    const jobs = sortBy(db.jobs, 'start').filter(
      job => job.employeeId === me.id && job.status !== 'cancelled',
    );
    return paginateRecords(
      query.earlier
        ? jobs.filter(job => Date.parse(job.start) < todayStart).reverse()
        : jobs.filter(
            job => Date.parse(job.start) >= todayStart - RECENT_PERIOD_MS,
          ),
      query,
    );
  },

  'GET /jobs/:id': ({db, params}) => {
    const job = findRecord(db.jobs, params.id);
    if (job.status === 'cancelled') {
      throw createProblem(404, 'job_cancelled');
    }
    return job;
  },

  'POST /assignments/:id/acknowledge': ({db, params, body}) => {
    const job = findRecord(db.jobs, params.id);
    if (job.status === 'assigned' && job.version === body.version) {
      job.status = 'acknowledged';
    }
  },
};

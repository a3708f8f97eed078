// Helpers for the route files in dev/fakeServer/. A handler receives
// `{db, me, params, query, body}` and returns the response body.

const DEFAULT_PAGE_SIZE = 50;

export class ProblemError extends Error {
  constructor(problem) {
    super(`${problem.status} ${problem.code}`);
    this.status = problem.status;
    this.problem = problem;
  }
}

/** Returns the error that a handler throws to answer with problem details. */
export const createProblem = (status, code, fields) =>
  new ProblemError({...fields, status, code});

/** Returns the record with `id`, or answers 404. */
export const findRecord = (records, id) => {
  const record = records.find(candidate => candidate.id === id);
  if (!record) {
    throw createProblem(404, 'not_found');
  }
  return record;
};

/** Stores `record` unless its id exists, so that a replay changes nothing. */
export const insertRecord = (records, record) => {
  if (!records.some(({id}) => id === record.id)) {
    records.push({version: 1, ...record});
  }
  return findRecord(records, record.id);
};

/** Applies a PATCH body, or answers 409 if its `version` is stale. */
export const updateRecord = (records, id, {version, ...changes}) => {
  const record = findRecord(records, id);
  if (version !== record.version) {
    throw createProblem(409, 'stale_version', {current: {...record}});
  }
  return Object.assign(record, changes, {version: version + 1});
};

export const deleteRecord = (records, id) => {
  const index = records.findIndex(record => record.id === id);
  if (index >= 0) {
    records.splice(index, 1);
  }
};

/** Returns the `{items, nextCursor}` page that `query` asks for. */
export const paginateRecords = (records, query = {}) => {
  const start = Number(query.cursor ?? 0);
  const end = start + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: records.slice(start, end),
    nextCursor: end < records.length ? String(end) : undefined,
  };
};

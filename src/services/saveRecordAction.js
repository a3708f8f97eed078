import pickBy from 'lodash-es/pickBy';
import startCase from 'lodash-es/startCase';

const formatFields = fields =>
  Object.entries(fields)
    .map(([name, value]) => `${startCase(name)}: ${value || '(empty)'}`)
    .join('\n');

/**
 * Returns the members of the action that creates a record in the collection at
 * `url` or, given its `version`, sends the `changes`. An edit holds only those,
 * so that a retry over someone else's version leaves their other fields alone.
 * `parent` has the ids that the record belongs to, such as `{contactId}`.
 */
export const defineSaveRecord = (
  url,
  values,
  {id, version, changes, parent},
) => ({
  requests: [
    version
      ? {method: 'PATCH', url: `${url}/${id}`, data: {...changes, version}}
      : {method: 'POST', url, data: {...values, ...parent, id}},
  ],
  payload: {...values, ...parent, id, version: (version ?? 0) + 1},
  text: formatFields(version ? changes : pickBy(values)),
  canOverwrite: true,
});

import truncate from 'lodash-es/truncate';
import {api} from './api';
import {defineSaveRecord} from './saveRecordAction';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export const SAVE_REQUIREMENT = 'requirement/save';
export const DELETE_REQUIREMENT = 'requirement/delete';

const MAX_LABEL_LENGTH = 80;

const requirementApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['RequirementList']} */
    listRequirements: builder.query({
      query: contactId => ({
        url: '/requirements',
        params: {contactId},
        allPages: true,
      }),
      providesTags: ['requirements'],
    }),
  }),
});

export const {useListRequirementsQuery} = requirementApi;

const formatLabel = (prefix, description) =>
  truncate(`${prefix}: ${description}`, {length: MAX_LABEL_LENGTH});

/** Returns the action that creates the requirement or, given its `version`, changes it. */
export const buildSaveRequirementAction = (values, {contactId, ...target}) => ({
  type: SAVE_REQUIREMENT,
  label: formatLabel('Requirement', values.description),
  topics: ['requirements'],
  ...defineSaveRecord('/requirements', values, {
    ...target,
    parent: {contactId},
  }),
});

/** @param {Schemas['Requirement']} requirement */
export const buildDeleteRequirementAction = ({id, contactId, description}) => ({
  type: DELETE_REQUIREMENT,
  label: formatLabel('Remove requirement', description),
  requests: [{method: 'DELETE', url: `/requirements/${id}`}],
  topics: ['requirements'],
  payload: {id, contactId, isDeleted: true},
});

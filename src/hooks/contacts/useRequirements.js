import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {applyRecordActions} from '~domain/pendingRecords';
import {createActionsSelector} from '~redux/slices/pendingActionsSlice';
import {
  DELETE_REQUIREMENT,
  SAVE_REQUIREMENT,
  useListRequirementsQuery,
} from '~services/requirementService';

const selectRequirementActions = createActionsSelector(
  SAVE_REQUIREMENT,
  DELETE_REQUIREMENT,
);

/** The query of a contact's requirements. Its `items` include unsent changes, even with nothing loaded. */
const useRequirements = contactId => {
  const query = useListRequirementsQuery(contactId ?? skipToken);
  const actions = useSelector(selectRequirementActions);
  const items = useMemo(
    () =>
      applyRecordActions(query.currentData?.items ?? [], actions).filter(
        requirement => requirement.contactId === contactId,
      ),
    [actions, contactId, query.currentData],
  );
  return {...query, items};
};

export default useRequirements;

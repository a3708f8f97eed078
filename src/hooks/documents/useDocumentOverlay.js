import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {applySignActions} from '~domain/documents';
import {createActionsSelector} from '~redux/slices/pendingActionsSlice';
import {SIGN_DOCUMENT} from '~services/documentService';

export const selectSignActions = createActionsSelector(SIGN_DOCUMENT);

/** Returns a project's `documents` with the signatures that are still queued. */
const useDocumentOverlay = (documents, projectId) => {
  const actions = useSelector(selectSignActions);

  return useMemo(
    () =>
      applySignActions(
        documents ?? [],
        actions.filter(({payload}) => payload.document.projectId === projectId),
      ),
    [actions, documents, projectId],
  );
};

export default useDocumentOverlay;

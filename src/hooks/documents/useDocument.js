import {shallowEqual, useSelector} from 'react-redux';
import {applySignActions, findLatestState} from '~domain/documents';
import {selectJobs} from '~redux/slices/jobsSlice';
import {documentApi, useGetDocumentQuery} from '~services/documentService';
import {getQueryData, withCurrentData} from '~utils/queryResult';
import {selectSignActions} from './useDocumentOverlay';

const selectListedDocuments = state => [
  ...selectJobs(state).flatMap(job => job.documents),
  ...documentApi.util
    .selectCachedArgsForQuery(state, 'listDocuments')
    .map(params => documentApi.endpoints.listDocuments.select(params)(state))
    .flatMap(({data}) => data?.items ?? []),
];

/**
 * Returns the query result of one document, with its queued signature. One that
 * a job or a loaded list holds opens offline.
 */
const useDocument = documentId => {
  const query = withCurrentData(useGetDocumentQuery(documentId));
  const actions = useSelector(selectSignActions);
  const listedStates = useSelector(
    state => selectListedDocuments(state).filter(({id}) => id === documentId),
    shallowEqual,
  );

  const stored = findLatestState(
    [getQueryData(query), ...listedStates].filter(Boolean),
  );
  const data = applySignActions(stored ? [stored] : [], actions).find(
    ({id}) => id === documentId,
  );
  return data ? {data, refetch: query.refetch} : query;
};

export default useDocument;

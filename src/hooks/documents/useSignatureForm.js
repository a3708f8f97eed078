import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {buildStrokesSvg} from '~domain/strokes';
import useMe from '~hooks/useMe';
import useSaveForm from '~hooks/useSaveForm';
import {enqueueAction} from '~redux/thunks/queue';
import {buildSignAction} from '~services/documentService';
import {getQueryData} from '~utils/queryResult';
import useDocument from './useDocument';

/**
 * Returns the form and the document's query. The document stops following the
 * server once the signer starts, so the signed text is the one that they read.
 */
const useSignatureForm = documentId => {
  const dispatch = useDispatch();
  const me = useMe();
  const liveQuery = useDocument(documentId);
  const [frozenDocument, setFrozenDocument] = useState();
  const query = frozenDocument ? {data: frozenDocument} : liveQuery;
  const document = getQueryData(query);

  const form = useSaveForm({
    toFormValues: () => ({signerName: '', strokes: []}),
    onSave: ({signerName, strokes}, {id}) => {
      const input = {id, signerName, strokesSvg: buildStrokesSvg(strokes)};
      return dispatch(enqueueAction(buildSignAction(document, input, me)));
    },
  });

  if (form.isDirty && document && !frozenDocument) {
    setFrozenDocument(document);
  }
  return {form, query, document};
};

export default useSignatureForm;

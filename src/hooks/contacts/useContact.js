import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {applyRecordActions} from '~domain/pendingRecords';
import {contactApi, useGetContactQuery} from '~services/contactService';
import {getQueryData} from '~utils/queryResult';
import {selectContactActions} from './useContacts';

const selectContactList = contactApi.endpoints.listContacts.select({});

const findListedContact = (state, contactId) =>
  selectContactList(state)
    .data?.pages.flatMap(page => page.items)
    .find(({id}) => id === contactId);

/** The query of one contact, with unsent changes. Its row in the list stands in until it loads, also offline. */
const useContact = contactId => {
  const query = useGetContactQuery(contactId ?? skipToken);
  const actions = useSelector(selectContactActions);
  const listedContact = useSelector(state =>
    findListedContact(state, contactId),
  );
  const storedContact = getQueryData({
    data: query.currentData ?? listedContact,
    error: query.error,
  });

  const contact = useMemo(
    () =>
      applyRecordActions(storedContact ? [storedContact] : [], actions).find(
        ({id}) => id === contactId,
      ),
    [actions, contactId, storedContact],
  );
  return {
    data: contact,
    error: contact ? undefined : query.error,
    refetch: query.refetch,
  };
};

export default useContact;

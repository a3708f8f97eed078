import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {matchesContact, sortContacts} from '~domain/contacts';
import {applyRecordActions} from '~domain/pendingRecords';
import useIsOffline from '~hooks/useIsOffline';
import usePagedQuery from '~hooks/usePagedQuery';
import {createActionsSelector} from '~redux/slices/pendingActionsSlice';
import {
  SAVE_CONTACT,
  useListContactsInfiniteQuery,
} from '~services/contactService';
import {getQueryData} from '~utils/queryResult';

export const selectContactActions = createActionsSelector(SAVE_CONTACT);

/** The paged query of contacts, with unsent changes. Offline, it filters the list that was last loaded. */
const useContacts = ({search = '', type, archived} = {}) => {
  const isOffline = useIsOffline();
  const actions = useSelector(selectContactActions);
  const serverFilter = isOffline ? {} : {search: search || undefined, type};
  const query = usePagedQuery(useListContactsInfiniteQuery, {
    ...serverFilter,
    archived,
  });
  const hasData = getQueryData(query) !== undefined;

  const items = useMemo(() => {
    const loadedContacts = hasData ? query.items : [];
    if (!isOffline && actions.length === 0) {
      return loadedContacts;
    }
    const serverMatches = new Set(isOffline ? [] : loadedContacts);
    const isMatch = contact =>
      serverMatches.has(contact) ||
      (Boolean(contact.archivedAt) === Boolean(archived) &&
        (!type || contact.type === type) &&
        matchesContact(contact, search));
    return sortContacts(
      applyRecordActions(loadedContacts, actions).filter(isMatch),
    );
  }, [actions, archived, hasData, isOffline, query.items, search, type]);

  // With nothing loaded, the number of contacts is unknown rather than zero.
  const totalCount =
    isOffline && hasData
      ? items.length
      : query.currentData?.pages[0].totalCount;
  return !hasData && items.length > 0
    ? {data: {items}, items, totalCount, refetch: query.refetch}
    : {...query, items, totalCount};
};

export default useContacts;

import {
  AddRow,
  Group,
  ListRow,
  SectionHeader,
  Skeleton,
  Text,
} from '~components';
import {isConnectionError} from '~services/apiError';

const describeMissingData = error =>
  isConnectionError(error)
    ? 'Any earlier ones appear when you’re online.'
    : 'These couldn’t be loaded. Pull down to try again.';

/** The `items` of `query`, on the contact's screen. Its add row stays, whatever the query's state. */
const ContactSection = ({
  contact,
  title,
  action,
  query,
  renderItem,
  addRow,
}) => {
  const {items} = query;
  // The server has nothing on a contact that it has not received yet.
  const isNewContact = contact.isUnsent && contact.version === 1;
  const isLoaded = isNewContact || query.currentData !== undefined;
  const isLoading = !isLoaded && !query.error;

  return (
    <>
      <SectionHeader title={title} action={action} />
      {!isLoaded && query.error && (
        <Text variant="caption">{describeMissingData(query.error)}</Text>
      )}
      {isLoaded && items.length === 0 && !addRow && (
        <Text variant="caption">None</Text>
      )}
      {isLoading && items.length === 0 && !addRow ? (
        <Skeleton variant="rows" count={1} />
      ) : (
        <Group>
          {items.map(renderItem)}
          {query.hasNextPage && (
            <ListRow
              title="Show more"
              titleColor="info"
              onPress={query.loadMore}
            />
          )}
          {addRow && <AddRow {...addRow} />}
        </Group>
      )}
    </>
  );
};

export default ContactSection;

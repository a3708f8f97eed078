import {Button, Card, Row, SectionHeader, Stack, Text} from '~components';
import useSyncQueue from '~hooks/account/useSyncQueue';
import useAction from '~hooks/useAction';
import useConfirm from '~hooks/useConfirm';
import useFormat from '~hooks/useFormat';
import {willOverwrite} from '~redux/slices/pendingActionsSlice';
import {getErrorMessage} from '~utils/errorMessages';
import {showToast} from '~utils/toast';

const OVERWRITE_MESSAGE =
  'Someone else changed this first. Retry saves these fields over theirs and keeps the rest.';

const FailedActionCard = ({action}) => {
  const {retryAction, discardAction} = useSyncQueue();
  const {formatDateTime} = useFormat();
  const askConfirmation = useConfirm();

  const [retryFailedAction] = useAction(() => retryAction(action.id));
  const [discardFailedAction] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Discard this change?',
      message: `“${action.label}” will be deleted from this phone, and the office will never get it.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardAction(action.id);
      showToast('Change discarded');
    }
  });

  return (
    <Card>
      <Stack gap="none">
        <Text variant="subheading">{action.label}</Text>
        <Text variant="caption">{formatDateTime(action.createdAt)}</Text>
      </Stack>
      {Boolean(action.text) && <Text selectable>{action.text}</Text>}
      <Text variant="caption" color="danger">
        {willOverwrite(action)
          ? OVERWRITE_MESSAGE
          : getErrorMessage(action.error)}
      </Text>
      <Row>
        <Button
          fill
          isCompact
          variant="secondary"
          label="Discard"
          aria-label={`Discard ${action.label}`}
          onPress={discardFailedAction}
        />
        <Button
          fill
          isCompact
          label="Retry"
          aria-label={`Retry ${action.label}`}
          onPress={retryFailedAction}
        />
      </Row>
    </Card>
  );
};

const FailedActions = () => {
  const {failedActions} = useSyncQueue();

  if (failedActions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Couldn’t sync" />
      {failedActions.map(action => (
        <FailedActionCard key={action.id} action={action} />
      ))}
    </>
  );
};

export default FailedActions;

import CheckCheck from 'lucide-react-native/icons/check-check';
import Lock from 'lucide-react-native/icons/lock';
import {Button, Text} from '~components';
import {showApprovalToast} from '~hooks/reports/useApproveTime';
import useAction from '~hooks/useAction';
import useConfirm from '~hooks/useConfirm';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import {useApproveUnflaggedTimeMutation} from '~services/timeReviewService';
import {formatMoney, formatNumber} from '~utils/numberFormat';
import {formatEntryCount} from '~utils/timeLabels';
import {showToast} from '~utils/toast';

const getDisabledReason = ({from, totals}, today) => {
  if (today < from) {
    return 'This pay period hasn’t started yet.';
  }
  if (totals.runningEntryCount > 0) {
    return 'Stop the running timers first.';
  }
  return totals.flaggedEntryCount > 0
    ? 'Review the flagged entries first.'
    : null;
};

const describeClosing = ({to, payable, currency}, status, today) => {
  const amount = formatMoney(payable, currency);
  if (status === 'reopened') {
    return `The difference to pay is ${amount}. What you paid before stays as it was.`;
  }
  const lateTimeWarning =
    today <= to
      ? ' The period isn’t over: time recorded from now on is paid only if you reopen it.'
      : '';
  return `This locks its time and stores ${amount} as paid.${lateTimeWarning}`;
};

/** The next step toward closing: approve what has no flag, then close. */
const OpenPeriodFooter = ({period, check, onClose}) => {
  const {formatDateRange} = useFormat();
  const today = useToday();
  const askConfirmation = useConfirm();
  const [approveUnflaggedTime] = useApproveUnflaggedTimeMutation();
  const {from, to, totals} = check;
  const unflaggedCount = totals.unapprovedEntryCount - totals.flaggedEntryCount;
  const disabledReason = getDisabledReason(check, today);

  const [approveUnflagged, isApproving] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Approve ${formatEntryCount(unflaggedCount)}?`,
      message:
        'This approves everyone’s entries that have no flag. Employees can no longer change them.',
      confirmLabel: 'Approve',
    });
    if (isConfirmed) {
      showApprovalToast(await approveUnflaggedTime({from, to}).unwrap());
    }
  });

  const [closePeriod, isClosing] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Close ${formatDateRange(from, to)}?`,
      message: describeClosing(check, period.status, today),
      confirmLabel: 'Close period',
    });
    if (isConfirmed) {
      await onClose(check);
      showToast('Pay period closed');
    }
  });

  if (unflaggedCount > 0) {
    return (
      <Button
        icon={CheckCheck}
        label={`Approve ${formatNumber(unflaggedCount)} unflagged`}
        isLoading={isApproving}
        onPress={approveUnflagged}
      />
    );
  }
  return (
    <>
      {disabledReason && (
        <Text variant="caption" align="center">
          {disabledReason}
        </Text>
      )}
      <Button
        icon={Lock}
        label="Close pay period"
        disabled={Boolean(disabledReason)}
        isLoading={isClosing}
        onPress={closePeriod}
      />
    </>
  );
};

export default OpenPeriodFooter;

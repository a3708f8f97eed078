import LogOut from 'lucide-react-native/icons/log-out';
import {
  Button,
  NotificationBell,
  Screen,
  SectionHeader,
  SegmentedControl,
  Text,
} from '~components';
import ProfileCard from '~components/account/ProfileCard';
import useAppearance from '~hooks/account/useAppearance';
import useSession from '~hooks/account/useSession';
import useSyncQueue from '~hooks/account/useSyncQueue';
import useAction from '~hooks/useAction';
import useCompany from '~hooks/useCompany';
import useConfirm from '~hooks/useConfirm';
import useMe from '~hooks/useMe';
import {useConfig} from '~providers/DeviceProvider';
import {formatCount} from '~utils/numberFormat';
import FailedActions from './components/FailedActions';
import PendingActions from './components/PendingActions';
import Permissions from './components/Permissions';

const APPEARANCE_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

const useSignOut = () => {
  const {signOut} = useSession();
  const {pendingActions, failedActions} = useSyncQueue();
  const askConfirmation = useConfirm();
  const unsentCount = pendingActions.length + failedActions.length;

  return useAction(async () => {
    const canSignOut =
      unsentCount === 0 ||
      (await askConfirmation({
        title: `Sign out with ${formatCount(unsentCount, 'unsent change')}?`,
        message:
          'Unsent work stays on this phone. The office won’t see it until you sign in here again.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (canSignOut) {
      await signOut();
    }
  });
};

const MeScreen = () => {
  const me = useMe();
  const company = useCompany();
  const {appVersion} = useConfig();
  const {appearance, setAppearance} = useAppearance();
  const [signOut] = useSignOut();

  return (
    <Screen title="Me" subtitle={company.name} actions={<NotificationBell />}>
      <ProfileCard employee={me} />
      <FailedActions />
      <PendingActions />
      <SectionHeader title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={setAppearance}
      />
      <Permissions />
      <Button
        variant="secondary"
        icon={LogOut}
        label="Sign out"
        onPress={signOut}
      />
      <Text variant="small" align="center">
        Crewsquare {appVersion}
      </Text>
    </Screen>
  );
};

export default MeScreen;

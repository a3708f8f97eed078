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
import useSignOut from '~hooks/account/useSignOut';
import useCompany from '~hooks/useCompany';
import useMe from '~hooks/useMe';
import {useConfig} from '~providers/DeviceProvider';
import FailedActions from './components/FailedActions';
import PendingActions from './components/PendingActions';
import Permissions from './components/Permissions';

const APPEARANCE_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

const MeScreen = () => {
  const me = useMe();
  const company = useCompany();
  const {appVersion} = useConfig();
  const {appearance, setAppearance} = useAppearance();
  const signOut = useSignOut();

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

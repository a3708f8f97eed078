import CloudOff from 'lucide-react-native/icons/cloud-off';
import useSyncQueue from '~hooks/account/useSyncQueue';
import useIsOffline from '~hooks/useIsOffline';
import {createStyles} from '~theme';
import Banner from '../common/Banner';

const OfflineBanner = () => {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const {pendingActions} = useSyncQueue();

  if (!isOffline) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message="Offline – changes will sync."
      detail={pendingActions.length > 0 && `${pendingActions.length} waiting`}
      style={styles.banner}
    />
  );
};

const useStyles = createStyles(({spacing}) => ({
  banner: {marginTop: spacing.md, marginHorizontal: spacing.lg},
}));

export default OfflineBanner;

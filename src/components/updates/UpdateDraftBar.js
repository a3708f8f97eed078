import {useNavigation} from '@react-navigation/native';
import last from 'lodash-es/last';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useSelector} from 'react-redux';
import {Banner} from '~components';
import {selectDrafts} from '~redux/slices/draftsSlice';
import {createStyles} from '~theme';

/** Leads back to the latest unposted update, above the tabs, even if its job is no longer listed. */
const UpdateDraftBar = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const feed = useSelector(state => last(selectDrafts(state))?.feed);

  if (!feed) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={PencilLine}
      message="Unfinished update"
      onPress={() => navigation.navigate('UpdateForm', feed)}
      style={styles.frame}
    />
  );
};

const useStyles = createStyles(({colors, spacing}) => ({
  frame: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
}));

export default UpdateDraftBar;

import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {ANIMATION_DURATION_MS, createStyles} from '~theme';
import IconCircle from '../common/IconCircle';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

// Above the tab bar with the timer bar, and above a pinned footer.
const BOTTOM_OFFSET = 140;

// The default spring diverges to Infinity if the phone's clock is set back while it runs.
const ANIMATION = {type: 'timing', duration: ANIMATION_DURATION_MS};

const APPEARANCES = {
  success: {icon: CircleCheck, tone: 'success'},
  error: {icon: CircleAlert, tone: 'danger'},
  info: {icon: Bell, tone: 'info'},
};

const ToastMessage = ({type, text1, text2, isVisible, onPress, hide}) => {
  const styles = useStyles();

  useEffect(() => {
    if (isVisible) {
      AccessibilityInfo.announceForAccessibility(text1);
    }
  }, [isVisible, text1]);

  if (!text1) {
    return null;
  }
  return (
    <Touchable
      role="alert"
      aria-hidden={!isVisible}
      onPress={() => {
        hide();
        onPress();
      }}
      style={[styles.toast, !isVisible && styles.hidden]}>
      <IconCircle {...APPEARANCES[type]} size={32} />
      <View style={styles.texts}>
        <Text variant="label" color="onHeader">
          {text1}
        </Text>
        {Boolean(text2) && (
          <Text variant="caption" color="onHeaderSecondary">
            {text2}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

const renderToast = props => <ToastMessage {...props} />;
const CONFIG = {success: renderToast, error: renderToast, info: renderToast};

const ToastHost = () => (
  <Toast
    config={CONFIG}
    animationConfig={ANIMATION}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
    visibilityTime={3500}
  />
);

const useStyles = createStyles(({colors, radii, spacing}) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 440,
    marginHorizontal: spacing.lg,
    padding: 10,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  hidden: {pointerEvents: 'none'},
  texts: {flexShrink: 1},
}));

export default ToastHost;

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {createStyles, useTheme} from '~theme';
import FadeIn from './FadeIn';
import Icon from './Icon';
import LinkButton from './LinkButton';
import Text from './Text';
import Touchable from './Touchable';

const ICONS_BY_TONE = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** Give it `onPress` (the whole banner) or `action` ({label, onPress}), not both. */
const Banner = ({
  message,
  tone = 'info',
  icon = ICONS_BY_TONE[tone],
  detail,
  action,
  onPress,
  style,
}) => {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${tone}Fill`];

  return (
    <FadeIn aria-live="polite" style={style}>
      <Touchable onPress={onPress} style={[styles.banner, {backgroundColor}]}>
        <Icon icon={icon} color={tone} size={18} />
        <View style={styles.body}>
          <Text
            role={tone === 'danger' ? 'alert' : undefined}
            variant="label"
            weight="medium"
            color={tone}
            style={styles.message}>
            {message}
          </Text>
          {action && <LinkButton isUnderlined color={tone} {...action} />}
        </View>
        {Boolean(detail) && (
          <Text variant="label" weight="medium" color={tone}>
            {detail}
          </Text>
        )}
        {onPress && <Icon icon={ChevronRight} color={tone} size={18} />}
      </Touchable>
    </FadeIn>
  );
};

const useStyles = createStyles(({radii, sizes, spacing}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  // The action drops below a message that leaves no room beside it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  message: {flexShrink: 1},
}));

export default Banner;

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {createStyles} from '~theme';
import {isTextLarge, scaleLineLimit} from '~utils/largeText';
import Icon from '../common/Icon';
import IconCircle from '../common/IconCircle';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/**
 * A row of a Group or List. `leading`, `trailing` and `children` (below the
 * subtitle) are part of the row's button, so they hold no controls; controls go
 * in `leadingControl` and `trailingControl`, which sit beside it.
 */
const ListRow = ({
  title,
  titleColor,
  titleWeight,
  titleLines = 2,
  subtitle,
  subtitleLines = 1,
  icon,
  iconTone,
  leading,
  leadingControl,
  value,
  trailing,
  trailingControl,
  hasChevron,
  isSelected,
  children,
  ...props
}) => {
  const styles = useStyles();
  const valueText = Boolean(value) && <Text variant="subheading">{value}</Text>;

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {isSelected && <View style={styles.indicator} />}
      {leadingControl && (
        <View style={styles.leadingControl}>{leadingControl}</View>
      )}
      <Touchable style={styles.content} {...props}>
        {icon ? <IconCircle icon={icon} tone={iconTone} size={40} /> : leading}
        <View style={styles.texts}>
          <Text
            variant="subheading"
            color={titleColor}
            weight={titleWeight}
            numberOfLines={scaleLineLimit(titleLines)}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              numberOfLines={scaleLineLimit(subtitleLines)}>
              {subtitle}
            </Text>
          )}
          {isTextLarge() && valueText}
          {children ? <View style={styles.extra}>{children}</View> : null}
        </View>
        {!isTextLarge() && valueText}
        {trailing}
        {hasChevron && <Icon icon={ChevronRight} size={18} />}
      </Touchable>
      {trailingControl && (
        <View style={styles.trailingControl}>{trailingControl}</View>
      )}
    </View>
  );
};

const useStyles = createStyles(({colors, sizes, spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  selected: {backgroundColor: colors.background},
  indicator: {
    position: 'absolute',
    width: 3,
    height: '100%',
    backgroundColor: colors.indicator,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.button,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 11,
  },
  texts: {flex: 1},
  extra: {marginTop: spacing.xs},
  leadingControl: {marginLeft: sizes.cardPadding},
  trailingControl: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: -spacing.xs,
    marginRight: sizes.cardPadding,
  },
}));

export default ListRow;

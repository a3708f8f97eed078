import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Icon, Row, Stack, Text, Touchable} from '~components';
import {createStyles} from '~theme';

/** A list row whose `children` take the whole width, below its title. */
const SummaryRow = ({
  leading,
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  value,
  isSelected,
  onPress,
  children,
}) => {
  const styles = useStyles();

  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}>
      <Row>
        {leading}
        <Stack fill gap="none">
          <Row spread wrap gap="none">
            <Text variant="subheading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {Boolean(value) && <Text variant="subheading">{value}</Text>}
          </Row>
          {Boolean(subtitle) && (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          )}
        </Stack>
        <Icon icon={ChevronRight} size={18} />
      </Row>
      {children}
    </Touchable>
  );
};

const useStyles = createStyles(({colors, sizes, spacing}) => ({
  row: {
    gap: spacing.sm,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.md,
  },
  title: {flexShrink: 1, paddingRight: spacing.sm},
  selected: {backgroundColor: colors.infoFill},
}));

export default SummaryRow;

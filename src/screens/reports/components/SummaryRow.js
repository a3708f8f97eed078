import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Icon, Row, Stack, Text, Touchable} from '~components';
import {createStyles} from '~theme';

/** A list row whose `children` take the whole width, below its title. */
const SummaryRow = ({
  leading,
  title,
  subtitle,
  subtitleColor,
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
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {Boolean(value) && <Text variant="subheading">{value}</Text>}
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
  selected: {backgroundColor: colors.infoFill},
}));

export default SummaryRow;

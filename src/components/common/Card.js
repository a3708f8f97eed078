import {createStyles, spacing} from '~theme';
import Touchable from './Touchable';

const Card = ({gap = 'sm', isSelected, style, ...props}) => {
  const styles = useStyles();

  return (
    <Touchable
      style={[
        styles.card,
        {gap: spacing[gap]},
        isSelected && styles.selected,
        style,
      ]}
      {...props}
    />
  );
};

const useStyles = createStyles(({colors, radii, sizes}) => ({
  card: {
    padding: sizes.cardPadding,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.info},
}));

export default Card;

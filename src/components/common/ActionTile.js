import {createStyles} from '~theme';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

/** A button with its icon above its label, for a Row of equal actions. */
const ActionTile = ({icon, label, ...props}) => {
  const styles = useStyles();

  return (
    <Card aria-label={label} gap="xs" style={styles.tile} {...props}>
      <Icon icon={icon} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Card>
  );
};

const useStyles = createStyles(({spacing}) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
}));

export default ActionTile;

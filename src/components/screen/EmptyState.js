import {View} from 'react-native';
import {createStyles} from '~theme';
import Button from '../common/Button';
import IconCircle from '../common/IconCircle';
import Text from '../common/Text';

/** `action` holds Button props. `isCompact` suits a section inside a screen. */
const EmptyState = ({icon, tone, title, message, action, isCompact}) => {
  const styles = useStyles();

  return (
    <View style={[styles.container, !isCompact && styles.fill]}>
      {icon && (
        <View style={styles.icon}>
          <IconCircle icon={icon} tone={tone} size={isCompact ? 56 : 96} />
        </View>
      )}
      <Text variant={isCompact ? 'subheading' : 'heading'} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text
          variant={isCompact ? 'caption' : 'body'}
          color="textSecondary"
          align="center"
          style={styles.message}>
          {message}
        </Text>
      )}
      {action && (
        <Button isCompact={isCompact} style={styles.action} {...action} />
      )}
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  fill: {flexGrow: 1, paddingBottom: 2 * spacing.xxl},
  icon: {marginBottom: spacing.sm},
  message: {maxWidth: 320},
  action: {marginTop: spacing.lg, paddingHorizontal: spacing.xxl},
}));

export default EmptyState;

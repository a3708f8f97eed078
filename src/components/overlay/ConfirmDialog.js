import {useContext} from 'react';
import {ScrollView, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {createStyles} from '~theme';
import Button from '../common/Button';
import Row from '../common/Row';
import Text from '../common/Text';
import Backdrop from './Backdrop';
import {OverlayLayerContext} from './overlayContexts';

const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  close,
}) => {
  const styles = useStyles();
  const {progress} = useContext(OverlayLayerContext);
  const cancelDialog = () => close(false);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{scale: 0.95 + 0.05 * progress.value}],
  }));

  return (
    <View style={styles.container}>
      <Backdrop onDismiss={cancelDialog} />
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancelDialog}
        style={[styles.dialog, animatedStyle]}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {Boolean(message) && <Text color="textSecondary">{message}</Text>}
        </ScrollView>
        <Row wrap>
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={cancelDialog}
            style={styles.button}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => close(true)}
            style={styles.button}
          />
        </Row>
      </Animated.View>
    </View>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  dialog: {
    gap: spacing.xl,
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  texts: {gap: spacing.sm},
  // Side by side where both labels fit, otherwise one above the other.
  button: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'},
}));

export default ConfirmDialog;

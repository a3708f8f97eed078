import isEqual from 'lodash-es/isEqual';
import {useImperativeHandle, useState} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Text} from '~components';
import {createStyles} from '~theme';

/** Draws the dragged item under the finger, and outlines and names where it would land. */
const DragPreview = ({ref, pointer}) => {
  const styles = useStyles();
  const [content, setContent] = useState(null);
  const [target, setTarget] = useState(null);

  useImperativeHandle(
    ref,
    () => ({
      showContent: newContent => {
        setContent(newContent);
        setTarget(null);
      },
      showTarget: found => {
        const shown = found ? {frame: found.frame, label: found.label} : null;
        setTarget(current => (isEqual(current, shown) ? current : shown));
      },
    }),
    [],
  );

  const followPointer = useAnimatedStyle(() => ({
    transform: [{translateX: pointer.value.x}, {translateY: pointer.value.y}],
  }));

  if (!content) {
    return null;
  }
  return (
    <View style={styles.layer}>
      {target && <View style={[styles.target, target.frame]} />}
      <Animated.View style={[styles.content, content.frame, followPointer]}>
        {content.element}
      </Animated.View>
      {target && (
        <View style={styles.label}>
          <Text variant="label" color="onPrimary">
            {target.label}
          </Text>
        </View>
      )}
    </View>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  target: {
    position: 'absolute',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.indicator,
    borderRadius: radii.chip,
  },
  content: {
    position: 'absolute',
    borderRadius: radii.chip,
    opacity: 0.92,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  label: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));

export default DragPreview;

import clamp from 'lodash-es/clamp';
import {useMemo, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Svg, {G, Line, Path} from 'react-native-svg';
import {appendPoint, buildPathData, STROKE_WIDTH} from '~domain/strokes';
import {createStyles, useTheme} from '~theme';

const PAD_HEIGHT = 200;
const BASELINE_Y = 148;

/** Holds the stroke in progress itself, so that nothing else renders while it is drawn. */
const SignaturePad = ({strokes, isInvalid, onAddStroke}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const widthRef = useRef(Infinity);
  // Several touch events can arrive between two renders.
  const strokeRef = useRef([]);
  const [activeStroke, setActiveStroke] = useState([]);
  const finishedPaths = useMemo(
    () =>
      strokes.map((stroke, index) => (
        <Path key={index} d={buildPathData(stroke)} />
      )),
    [strokes],
  );

  const extendStroke = ({x, y}) => {
    strokeRef.current = appendPoint(strokeRef.current, {
      x: clamp(x, 0, widthRef.current),
      y: clamp(y, 0, PAD_HEIGHT),
    });
    setActiveStroke(strokeRef.current);
  };

  const finishStroke = () => {
    if (strokeRef.current.length > 0) {
      onAddStroke(strokeRef.current);
    }
    strokeRef.current = [];
    setActiveStroke([]);
    // Earlier, the page would move during the stroke.
    Keyboard.dismiss();
  };

  const panGesture = usePanGesture({
    testID: 'signature-pad',
    runOnJS: true,
    // Activating at once keeps the touch from the page's scroll view.
    minDistance: 0,
    maxPointers: 1,
    onBegin: extendStroke,
    onUpdate: extendStroke,
    onFinalize: finishStroke,
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label="Signature pad"
        onLayout={event => {
          widthRef.current = event.nativeEvent.layout.width;
        }}
        style={[styles.pad, isInvalid && styles.invalid]}>
        <Svg width="100%" height="100%" style={styles.drawing}>
          <Line
            x1="8%"
            x2="92%"
            y1={BASELINE_Y}
            y2={BASELINE_Y}
            stroke={colors.ink}
            strokeOpacity={0.3}
            strokeDasharray="4 4"
          />
          <G
            fill="none"
            stroke={colors.ink}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round">
            {finishedPaths}
            {activeStroke.length > 0 && (
              <Path d={buildPathData(activeStroke)} />
            )}
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
};

const useStyles = createStyles(({colors, radii}) => ({
  pad: {
    height: PAD_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  invalid: {borderColor: colors.danger},
  drawing: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
}));

export default SignaturePad;

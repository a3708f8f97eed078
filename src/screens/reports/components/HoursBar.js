import {useId} from 'react';
import Svg, {ClipPath, Defs, G, Rect} from 'react-native-svg';
import {useTheme} from '~theme';

const HEIGHT = 16;
const TRACK = {y: 3, height: 10};
const MARKER_WIDTH = 2;
// Leaves room after the longest bar, so that its end and marker stay visible.
const SCALE_FILL = 0.92;

/**
 * One bar of a chart: `baseSeconds` in blue, then `extraSeconds` in amber, and a
 * line at `markerSeconds`. Bars with the same `maxSeconds` share a scale.
 */
const HoursBar = ({baseSeconds, extraSeconds, markerSeconds, maxSeconds}) => {
  const {colors} = useTheme();
  const clipId = useId();
  const toPercent = seconds =>
    `${(100 * SCALE_FILL * seconds) / Math.max(maxSeconds, 1)}%`;

  return (
    <Svg width="100%" height={HEIGHT} aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...TRACK} width="100%" rx={TRACK.height / 2} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect {...TRACK} width="100%" fill={colors.muted} />
        <Rect
          {...TRACK}
          width={toPercent(baseSeconds + extraSeconds)}
          fill={colors.accent}
        />
        <Rect {...TRACK} width={toPercent(baseSeconds)} fill={colors.info} />
      </G>
      {markerSeconds > 0 && (
        <Rect
          x={toPercent(markerSeconds)}
          width={MARKER_WIDTH}
          height={HEIGHT}
          rx={MARKER_WIDTH / 2}
          fill={colors.text}
        />
      )}
    </Svg>
  );
};

export default HoursBar;

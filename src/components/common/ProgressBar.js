import clamp from 'lodash-es/clamp';
import {View} from 'react-native';
import {createStyles, useTheme} from '~theme';

const toPercent = fraction => clamp(fraction || 0, 0, 1) * 100;

/** Fills the track from `start` to `value`, both 0–1. Without `label` it is decorative. */
const ProgressBar = ({value, start = 0, color = 'info', label, style}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const fillStyle = {
    left: `${toPercent(start)}%`,
    width: `${toPercent(value) - toPercent(start)}%`,
    backgroundColor: colors[color],
  };

  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(toPercent(value))}
      style={[styles.track, style]}>
      <View style={[styles.fill, fillStyle]} />
    </View>
  );
};

const useStyles = createStyles(({colors, radii}) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  fill: {height: '100%'},
}));

export default ProgressBar;

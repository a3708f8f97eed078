import {StyleSheet, Switch, View} from 'react-native';
import {useTheme} from '~theme';
import ListRow from './ListRow';

/** A ListRow that is one switch: the platform's control alone is too small a touch target. */
const SwitchRow = ({value, onChange, ...props}) => {
  const {colors} = useTheme();

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      subtitleLines={0}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.switchThumb}
            trackColor={{false: colors.borderStrong, true: colors.info}}
            ios_backgroundColor={colors.borderStrong}
          />
        </View>
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});

export default SwitchRow;

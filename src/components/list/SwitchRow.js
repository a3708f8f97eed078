import {Switch} from 'react-native';
import {useTheme} from '~theme';
import ListRow from './ListRow';

const SwitchRow = ({title, value, onChange, disabled, ...props}) => {
  const {colors} = useTheme();

  return (
    <ListRow
      title={title}
      subtitleLines={0}
      trailingControl={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          thumbColor={colors.switchThumb}
          trackColor={{false: colors.borderStrong, true: colors.info}}
          ios_backgroundColor={colors.borderStrong}
        />
      }
      {...props}
    />
  );
};

export default SwitchRow;

import {StyleSheet} from 'react-native';
import Icon from '../common/Icon';
import {useInputFrameStyles} from '../common/Input';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** Looks like an Input and opens a picker. Its accessible name is "`label`, `text`". */
const PickerButton = ({
  label,
  text,
  placeholder = 'Choose',
  icon,
  isInvalid,
  style,
  ...props
}) => {
  const frameStyles = useInputFrameStyles();

  return (
    <Touchable
      aria-label={`${label}, ${text || placeholder}`}
      style={[frameStyles.frame, isInvalid && frameStyles.invalid, style]}
      {...props}>
      <Text
        color={text ? 'text' : 'textSecondary'}
        numberOfLines={2}
        style={styles.text}>
        {text || placeholder}
      </Text>
      {icon && <Icon icon={icon} size={18} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({text: {flex: 1}});

export default PickerButton;

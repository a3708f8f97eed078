import {Pressable, StyleSheet, View} from 'react-native';

/** A button that dims while pressed, or disabled and not busy. Without `onPress` it is a plain view. */
const Touchable = ({onPress, disabled, role = 'button', style, ...props}) => {
  if (!onPress) {
    return <View style={[style, disabled && styles.disabled]} {...props} />;
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});

export default Touchable;

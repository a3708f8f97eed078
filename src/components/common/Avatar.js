import {View} from 'react-native';
import {createStyles, useTheme} from '~theme';
import {getInitials} from '~utils/textFormat';
import Text from './Text';

const TONES = ['info', 'success', 'warning', 'danger'];
const HASH_MODULUS = 65521;

const hashText = text =>
  [...text].reduce(
    (hash, letter) => (hash * 33 + letter.codePointAt(0)) % HASH_MODULUS,
    0,
  );

// Derived from the name, so that a person has one colour on every screen.
const getTone = name => TONES[hashText(name) % TONES.length];

const Avatar = ({
  name,
  size = 40,
  text = getInitials(name),
  tone = getTone(name),
}) => {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${tone}Fill`];
  const fontSize = Math.max(12, Math.round(size * 0.32));

  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size, backgroundColor}]}>
      <Text
        variant="badge"
        color={tone}
        maxFontSizeMultiplier={1}
        style={{fontSize, lineHeight: fontSize * 1.5}}>
        {text}
      </Text>
    </View>
  );
};

const useStyles = createStyles(({radii}) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));

export default Avatar;

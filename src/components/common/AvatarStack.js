import {StyleSheet, View} from 'react-native';
import {formatList} from '~utils/textFormat';
import Avatar from './Avatar';

const AVATAR_SIZE = 28;
const MAX_AVATAR_COUNT = 3;

const AvatarStack = ({names}) => {
  const hiddenCount = names.length - MAX_AVATAR_COUNT;

  return (
    <View role="img" aria-label={formatList(names)} style={styles.stack}>
      {names.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
        <Avatar key={index} name={name} size={AVATAR_SIZE} />
      ))}
      {hiddenCount > 0 && (
        <Avatar text={`+${hiddenCount}`} tone="neutral" size={AVATAR_SIZE} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({stack: {flexDirection: 'row', gap: 3}});

export default AvatarStack;

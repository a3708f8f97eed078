import ImageOff from 'lucide-react-native/icons/image-off';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {Icon, Text} from '~components';
import usePhotoUri from '~hooks/updates/usePhotoUri';
import {spacing, useTheme} from '~theme';

/** Fills its parent with a photo of `listPhotos`, cropped unless `isFullScreen`. */
const Photo = ({photo, isFullScreen}) => {
  const {colors} = useTheme();
  const {uri, hasFailed} = usePhotoUri(photo);
  const color = isFullScreen ? 'onHeaderSecondary' : 'textSecondary';

  if (uri) {
    return (
      <Image
        source={{uri}}
        resizeMode={isFullScreen ? 'contain' : 'cover'}
        // Android decodes a thumbnail at its own size, and keeps every pixel for zooming.
        resizeMethod={isFullScreen ? 'none' : 'resize'}
        accessibilityIgnoresInvertColors
        style={styles.fill}
      />
    );
  }
  return (
    <View style={[styles.fill, styles.placeholder]}>
      {hasFailed ? (
        <Icon icon={ImageOff} color={color} />
      ) : (
        <ActivityIndicator aria-label="Loading photo" color={colors[color]} />
      )}
      {hasFailed && isFullScreen && (
        <Text color={color} align="center">
          This photo isn’t on your phone yet. It loads when you’re online.
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {width: '100%', height: '100%'},
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
});

export default Photo;

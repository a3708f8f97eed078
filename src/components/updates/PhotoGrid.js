import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import {Icon, Touchable} from '~components';
import useIsTablet from '~hooks/useIsTablet';
import useOverlay from '~hooks/useOverlay';
import {createStyles} from '~theme';
import Photo from './Photo';
import PhotoViewer from './PhotoViewer';

const PHONE_COLUMN_COUNT = 3;
const TABLET_COLUMN_COUNT = 4;
const CELL_PADDING = 3;

/** Thumbnails that open the viewer. With `onRemove(photo)`, each has a remove button. */
const PhotoGrid = ({photos, caption, onRemove}) => {
  const styles = useStyles();
  const openOverlay = useOverlay();
  const columnCount = useIsTablet() ? TABLET_COLUMN_COUNT : PHONE_COLUMN_COUNT;
  // Rounded down, since a sum just over 100% would wrap the last column.
  const width = `${Math.floor(10000 / columnCount) / 100}%`;

  if (photos.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={[styles.cell, {width}]}>
          <Touchable
            aria-label={`Photo ${index + 1} of ${photos.length}`}
            style={styles.thumbnail}
            onPress={() =>
              openOverlay(PhotoViewer, {photos, caption, initialIndex: index})
            }>
            <Photo photo={photo} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              style={styles.removeButton}
              onPress={() => onRemove(photo)}>
              <View style={styles.removeMark}>
                <Icon icon={X} size={16} color="onHeader" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
};

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  cell: {padding: CELL_PADDING},
  thumbnail: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.muted,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  removeMark: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.header,
  },
}));

export default PhotoGrid;

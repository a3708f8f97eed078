import {useState} from 'react';
import {BottomSheet, Button} from '~components';
import {SITE_RADIUS_METERS} from '~domain/geofence';
import {useDevice} from '~providers/DeviceProvider';
import {createStyles} from '~theme';

/** Closes with the `{lat, lng}` of a pin, which starts at `initialPin` if there is one. */
const MapPinSheet = ({initialPin, close}) => {
  const styles = useStyles();
  const {WorkSiteMap} = useDevice();
  const [pin, setPin] = useState(initialPin);

  return (
    <BottomSheet
      title="Pin the site"
      subtitle="Tap the map where the crew will work"
      isScrollable={false}
      isFullHeight
      footer={
        <Button
          label="Use this pin"
          disabled={!pin}
          onPress={() => close(pin)}
        />
      }>
      <WorkSiteMap
        {...pin}
        radiusMeters={SITE_RADIUS_METERS}
        onPickLocation={setPin}
        style={styles.map}
      />
    </BottomSheet>
  );
};

const useStyles = createStyles(({radii, spacing}) => ({
  map: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.xl,
    marginBottom: spacing.md,
    borderRadius: radii.card,
  },
}));

export default MapPinSheet;

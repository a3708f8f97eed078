import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useEffect} from 'react';
import {useFormContext, useFormState, useWatch} from 'react-hook-form';
import {Banner, Button, PermissionBanner, Row, TextField} from '~components';
import {formatCoordinates, parseCoordinates} from '~domain/coordinates';
import {SITE_RADIUS_METERS} from '~domain/geofence';
import {MAX_TEXT_LENGTH} from '~domain/limits';
import useAction from '~hooks/useAction';
import useCurrentPosition from '~hooks/useCurrentPosition';
import useOverlay from '~hooks/useOverlay';
import {useDevice} from '~providers/DeviceProvider';
import {createStyles} from '~theme';
import MapPinSheet from './MapPinSheet';

const SET_OPTIONS = {shouldDirty: true, shouldValidate: true};

const validateCoordinates = text =>
  text.trim() !== '' &&
  !parseCoordinates(text) &&
  'Enter latitude and longitude, like 45.5191, -122.6757. Short map links don’t hold them.';

/** The form's `address` and `coordinates`. */
const SiteFields = ({isNew}) => {
  const styles = useStyles();
  const {WorkSiteMap} = useDevice();
  const openOverlay = useOverlay();
  const {findPosition, isDenied} = useCurrentPosition();
  const {setValue} = useFormContext();
  const {dirtyFields} = useFormState();
  const pin = parseCoordinates(useWatch({name: 'coordinates'}));
  const isPinOutdated = Boolean(
    pin && dirtyFields.address && !dirtyFields.coordinates,
  );

  // A pin that was carried over from the project's last site would send the crew there.
  useEffect(() => {
    if (isNew && isPinOutdated) {
      setValue('coordinates', '', SET_OPTIONS);
    }
  }, [isNew, isPinOutdated, setValue]);

  const setPin = position =>
    position &&
    setValue('coordinates', formatCoordinates(position), SET_OPTIONS);
  const [pinMyLocation, isLocating] = useAction(async () =>
    setPin(await findPosition()),
  );
  const pinOnMap = async () =>
    setPin(await openOverlay(MapPinSheet, {initialPin: pin}));
  const clearAction = {
    label: 'Clear',
    'aria-label': 'Clear site location',
    onPress: () => setValue('coordinates', '', SET_OPTIONS),
  };

  return (
    <>
      <TextField
        name="address"
        label="Address"
        type="name"
        maxLength={MAX_TEXT_LENGTH}
      />
      <TextField
        name="coordinates"
        label="Site location"
        type="code"
        placeholder="Paste coordinates or a map link"
        hint={`The crew is asked “Start time?” within ${SITE_RADIUS_METERS} m of it.`}
        maxLength={MAX_TEXT_LENGTH}
        validate={validateCoordinates}
        action={pin && clearAction}
      />
      {isPinOutdated && !isNew && (
        <Banner
          tone="warning"
          message="The address changed. Check that the site location still matches."
        />
      )}
      {pin && WorkSiteMap && (
        <WorkSiteMap
          {...pin}
          radiusMeters={SITE_RADIUS_METERS}
          style={styles.map}
        />
      )}
      <Row wrap>
        <Button
          isCompact
          variant="secondary"
          icon={LocateFixed}
          label="Use my location"
          isLoading={isLocating}
          onPress={pinMyLocation}
          style={styles.button}
        />
        {WorkSiteMap && (
          <Button
            isCompact
            variant="secondary"
            icon={MapPin}
            label="Pin on map"
            onPress={pinOnMap}
            style={styles.button}
          />
        )}
      </Row>
      {isDenied && (
        <PermissionBanner message="Allow location access to use where you are now." />
      )}
    </>
  );
};

const useStyles = createStyles(({radii}) => ({
  map: {height: 120, overflow: 'hidden', borderRadius: radii.card},
  button: {flexGrow: 1},
}));

export default SiteFields;

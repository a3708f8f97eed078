import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Circle, Marker} from 'react-native-maps';
import {useTheme} from '~theme';

const WORLD_REGION = {
  latitude: 20,
  longitude: 0,
  latitudeDelta: 100,
  longitudeDelta: 100,
};
// About 650 m of latitude, which fits the site's radius with a margin.
const SITE_DELTA = 0.006;
const FILL_ALPHA_HEX = '33';

const buildRegion = (lat, lng) => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: SITE_DELTA,
  longitudeDelta: SITE_DELTA,
});

const WorkSiteMap = ({lat, lng, radiusMeters, style, onPickLocation}) => {
  const {colors, isDark} = useTheme();
  const mapRef = useRef(null);
  const shouldKeepCameraRef = useRef(true);
  const hasLocation = Number.isFinite(lat) && Number.isFinite(lng);
  const isEditable = Boolean(onPickLocation);
  const center = {latitude: lat, longitude: lng};

  // The first location and one picked on the map need no camera move.
  useEffect(() => {
    if (hasLocation && !shouldKeepCameraRef.current) {
      mapRef.current.animateToRegion(buildRegion(lat, lng));
    }
    shouldKeepCameraRef.current = false;
  }, [hasLocation, lat, lng]);

  const handlePick = ({nativeEvent: {coordinate}}) => {
    shouldKeepCameraRef.current = true;
    onPickLocation({lat: coordinate.latitude, lng: coordinate.longitude});
  };

  return (
    // A read-only map passes touches to the scroll view that contains it.
    <View style={style} pointerEvents={isEditable ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel="Map of the site"
        initialRegion={hasLocation ? buildRegion(lat, lng) : WORLD_REGION}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onPress={isEditable ? handlePick : undefined}
        onPoiClick={isEditable ? handlePick : undefined}>
        {hasLocation && (
          <Marker
            coordinate={center}
            pinColor={colors.indicator}
            draggable={isEditable}
            onDragEnd={handlePick}
          />
        )}
        {hasLocation && radiusMeters > 0 && (
          <Circle
            center={center}
            radius={radiusMeters}
            strokeColor={colors.indicator}
            fillColor={`${colors.accent}${FILL_ALPHA_HEX}`}
          />
        )}
      </MapView>
    </View>
  );
};

export default WorkSiteMap;

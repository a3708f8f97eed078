import {useId, useState} from 'react';
import {View} from 'react-native';
import './WorkSiteMap.css';

const METERS_PER_PIXEL = 4.6;
const METERS_PER_DEGREE = 111320;
const PIXELS_PER_DEGREE = METERS_PER_DEGREE / METERS_PER_PIXEL;
const CENTER_WITHOUT_SITE = {lat: 45.5152, lng: -122.6784};

const getLongitudeScale = lat =>
  PIXELS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

const StreetPattern = ({id}) => (
  <pattern
    id={id}
    width="420"
    height="260"
    patternUnits="userSpaceOnUse"
    x="-210"
    y="-130">
    <rect width="420" height="260" className="map-ground" />
    <path d="M274 70h130v54H274zM14 160h76v60H14z" className="map-park" />
    <path
      d="M0 146h420M0 236h420M104 0v260M266 0v260"
      className="map-street"
      strokeWidth="9"
    />
    <path
      d="M0 92l266 8M0 22h420M352 146v90M186 146v90"
      className="map-street"
      strokeWidth="6"
    />
  </pattern>
);

/** A drawn street grid, to scale, that stays centred on the site. */
const WorkSiteMap = ({radiusMeters, style, onPickLocation, ...site}) => {
  const hasSite = site.lat !== undefined;
  const {lat, lng} = hasSite ? site : CENTER_WITHOUT_SITE;
  const patternId = useId();
  // The streets stay fixed to the first position, so a new pin pans the map.
  const [origin] = useState({lat, lng});
  const offsetX = (origin.lng - lng) * getLongitudeScale(lat);
  const offsetY = (lat - origin.lat) * PIXELS_PER_DEGREE;

  const pickLocation = ({currentTarget, clientX, clientY}) => {
    const {x, y, width, height} = currentTarget.getBoundingClientRect();
    onPickLocation({
      lat: lat - (clientY - y - height / 2) / PIXELS_PER_DEGREE,
      lng: lng + (clientX - x - width / 2) / getLongitudeScale(lat),
    });
  };

  return (
    <View style={style} testID="work-site-map">
      <svg className="map" onClick={onPickLocation && pickLocation}>
        <svg x="50%" y="50%" overflow="visible">
          <StreetPattern id={patternId} />
          <path
            d="M-1260-1040h2520v2080h-2520z"
            fill={`url(#${patternId})`}
            transform={`translate(${offsetX % 420} ${offsetY % 260})`}
          />
          {hasSite && (
            <g>
              {radiusMeters > 0 && (
                <circle
                  r={radiusMeters / METERS_PER_PIXEL}
                  className="map-area"
                />
              )}
              <path
                d="M0 6C-7-2-12-7-12-14a12 12 0 0 1 24 0C12-7 7-2 0 6z"
                fill="#ea6a12"
              />
              <circle cy="-14" r="4" fill="#fff" />
            </g>
          )}
        </svg>
      </svg>
    </View>
  );
};

export default WorkSiteMap;

import {getStateFromPath} from '@react-navigation/native';
import mapValues from 'lodash-es/mapValues';
import pickBy from 'lodash-es/pickBy';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

/** Returns the path of a deep link URL; a path is returned as it is. */
export const getLinkPath = link => link.replace(SCHEME_PATTERN, '');

/** Returns the {name, params} that `link` opens among `screens`, or undefined. */
export const findLinkedRoute = (link, screens) => {
  const paths = mapValues(pickBy(screens, 'path'), 'path');
  try {
    return getStateFromPath(getLinkPath(link), {screens: paths})?.routes[0];
  } catch {
    // Any app can send a link, and a malformed percent-escape throws.
    return undefined;
  }
};

import moment from 'moment-timezone';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, RESULTS, check, request} from 'react-native-permissions';
import {getExtension, moveToOutbox} from './fileSystem';
import {createPermission} from './permission';

// A quality below 1 also makes iOS re-encode HEIC as JPEG.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
};

// Android delegates to the system camera app, which needs no permission.
const callOnIos = permissionMethod =>
  Platform.OS === 'ios'
    ? permissionMethod(PERMISSIONS.IOS.CAMERA)
    : RESULTS.GRANTED;

const {getPermission, requestPermission} = createPermission({
  name: 'camera',
  checkStatus: () => callOnIos(check),
  requestStatus: () => callOnIos(request),
});

// The library's `fileName` is a UUID, which a list of attachments would show.
const buildFileName = (uri, index) => {
  const timestamp = moment().format('YYYY-MM-DD HH.mm.ss');
  const suffix = index > 0 ? ` (${index + 1})` : '';
  return `Photo ${timestamp}${suffix}${getExtension(uri)}`;
};

const storeAsset = async ({uri, type}, index) => ({
  path: await moveToOutbox(uri),
  name: buildFileName(uri, index),
  // iOS reports JPEG with an unregistered media type.
  type: type === 'image/jpg' ? 'image/jpeg' : type,
});

const toResult = async (response, limit) => {
  const {didCancel, errorCode, errorMessage, assets} = response;
  if (didCancel) {
    return {status: 'cancelled', files: []};
  }
  if (errorCode === 'permission') {
    return {status: 'denied', files: []};
  }
  if (errorCode) {
    throw new Error(
      `Image picker failed with errorCode ${errorCode}: ${errorMessage}`,
    );
  }
  // Android's fallback picker ignores `selectionLimit`.
  const files = await Promise.all(assets.slice(0, limit).map(storeAsset));
  return {status: 'picked', files};
};

const takePhoto = async () => {
  // On iOS, launchCamera shows a black preview instead of reporting a denial.
  if ((await requestPermission()) === 'denied') {
    return {status: 'denied', files: []};
  }
  const options = {...PHOTO_OPTIONS, presentationStyle: 'fullScreen'};
  return toResult(await launchCamera(options), 1);
};

const pickPhotos = async ({limit}) => {
  const options = {...PHOTO_OPTIONS, selectionLimit: limit};
  return toResult(await launchImageLibrary(options), limit);
};

export const photoPicker = {getPermission, takePhoto, pickPhotos};

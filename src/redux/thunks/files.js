import difference from 'lodash-es/difference';
import uuid from 'react-native-uuid';
import {draftsSlice, selectDraftFilePaths} from '../slices/draftsSlice';
import {
  OUTBOX_DIRECTORY,
  pendingActionsSlice,
  selectQueuedFilePaths,
} from '../slices/pendingActionsSlice';

/** Erased at sign-out. */
export const DOWNLOAD_DIRECTORY = 'downloads';

const UNSAFE_FILE_NAME_CHARACTERS = /[^\w.-]+/g;
const MAX_FILE_NAME_LENGTH = 100;

// The end of the name is kept, because viewers choose by its extension.
const buildDownloadPath = (key, name) =>
  `${DOWNLOAD_DIRECTORY}/${key}-${name
    .replace(UNSAFE_FILE_NAME_CHARACTERS, '_')
    .slice(-MAX_FILE_NAME_LENGTH)}`;

/**
 * Returns the LocalFile of a stored file that never changes, such as an
 * attachment or a photo. It is downloaded only the first time, so it opens
 * offline afterwards.
 */
export const fetchCachedFile =
  ({id, url, name, type}) =>
  async (_dispatch, _getState, {device, http}) => {
    const path = buildDownloadPath(id, name);
    if (!(await device.fileStore.hasFile(path))) {
      await http.download({url, path});
    }
    return {path, name, type};
  };

/** Deletes the local copy that `fetchCachedFile` made. */
export const removeCachedFile =
  ({id, name}) =>
  (_dispatch, _getState, {device}) =>
    device.fileStore.remove(buildDownloadPath(id, name));

/** Downloads a generated file, such as a PDF or a CSV, and opens the share sheet. */
export const shareDownload =
  ({url, params, name, type}) =>
  async (_dispatch, _getState, {device, http}) => {
    const path = buildDownloadPath(uuid.v4(), name);
    await http.download({url, params, path});
    try {
      await device.fileSharer.shareFile({path, name, type});
    } finally {
      // The sharer works on a copy of its own.
      await device.fileStore.remove(path);
    }
  };

/**
 * Deletes the picked files that no action or draft holds, which a killed form
 * leaves behind. Call it only at startup, when no form holds any.
 */
export const removeOrphanedFiles =
  () =>
  async (_dispatch, getState, {device, persistence}) => {
    // An unread slice may hold any of them.
    if (
      [pendingActionsSlice.name, draftsSlice.name].some(persistence.isLocked)
    ) {
      return;
    }
    const paths = await device.fileStore.listFiles(OUTBOX_DIRECTORY);
    const orphanedPaths = difference(
      paths,
      selectQueuedFilePaths(getState()),
      selectDraftFilePaths(getState()),
    );
    await Promise.all(orphanedPaths.map(path => device.fileStore.remove(path)));
  };

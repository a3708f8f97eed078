import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import uuid from 'react-native-uuid';

// Persisted paths are relative because the iOS container moves on app updates.
export const resolvePath = path => `${DocumentDirectoryPath}/${path}`;

export const toFileUri = absolutePath =>
  `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;

export const createParentDirectory = absolutePath =>
  mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));

export const removeIfPresent = async absolutePath => {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
};

export const getExtension = path => path.match(/\.\w+$/)?.[0] ?? '';

/** Moves a picker's temporary file to `outbox/` and returns its relative path. */
export const moveToOutbox = async fileUri => {
  const sourcePath = decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
  const path = `outbox/${uuid.v4()}${getExtension(sourcePath)}`;
  await createParentDirectory(resolvePath(path));
  await moveFile(sourcePath, resolvePath(path));
  return path;
};

import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {errorCodes, viewDocument} from '@react-native-documents/viewer';
import Share from 'react-native-share';
import {removeIfPresent, resolvePath, toFileUri} from './fileSystem';

// Android shares only from the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/export`;

/** Copies `file` under its display name, replacing the previous export. */
const exportFile = async file => {
  const fileName = file.name.replace(/[/\\:]|^\./g, '_');
  const exportPath = `${EXPORT_DIRECTORY}/${fileName}`;
  await removeIfPresent(EXPORT_DIRECTORY);
  await mkdir(EXPORT_DIRECTORY);
  await copyFile(resolvePath(file.path), exportPath);
  return toFileUri(exportPath);
};

const openShareSheet = async (uri, type) => {
  await Share.open({url: uri, type, failOnCancel: false});
};

const shareFile = async file =>
  openShareSheet(await exportFile(file), file.type);

const openFile = async file => {
  const uri = await exportFile(file);
  try {
    await viewDocument({uri, mimeType: file.type, headerTitle: file.name});
  } catch (error) {
    if (error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
      throw error;
    }
    // No installed app displays this type, but the user can still send it on.
    await openShareSheet(uri, file.type);
  }
};

export const fileSharer = {shareFile, openFile};

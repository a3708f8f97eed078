import {stat} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {moveToOutbox, resolvePath} from './fileSystem';

const TYPES_BY_KIND = {
  any: [types.allFiles],
  // Android providers label some CSV files as plain text or as Excel.
  csv: [types.csv, types.plainText, types.xls].flat(),
};

const storeDocument = async document => {
  const name = document.name ?? 'File';
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName: name}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = await moveToOutbox(copy.localUri);
  // `document.size` is null for some cloud providers.
  const {size} = await stat(resolvePath(path));
  return {path, name, type: document.type ?? 'application/octet-stream', size};
};

const pickFiles = async ({allowMultiple = false, kind = 'any'} = {}) => {
  try {
    const documents = await pick({
      type: TYPES_BY_KIND[kind],
      allowMultiSelection: allowMultiple,
    });
    const files = await Promise.all(documents.map(storeDocument));
    return {status: 'picked', files};
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return {status: 'cancelled', files: []};
    }
    throw error;
  }
};

export const documentPicker = {pickFiles};

import uuid from 'react-native-uuid';
import {createElement} from './createElement';
import {getPermission, requestPermission} from './permissions';

function chooseFiles({accept, multiple}) {
  return new Promise(resolve => {
    const input = createElement('input', {
      type: 'file',
      accept,
      multiple,
      onchange: () => resolve([...input.files]),
      oncancel: () => resolve([]),
    });
    input.click();
  });
}

async function pickIntoOutbox(writeBlob, {accept, limit}) {
  const chosenFiles = await chooseFiles({accept, multiple: limit > 1});
  const files = await Promise.all(
    chosenFiles.slice(0, limit).map(async file => {
      const path = `outbox/${uuid.v4()}`;
      const type = file.type || 'application/octet-stream';
      await writeBlob(path, new Blob([await file.arrayBuffer()], {type}));
      return {path, name: file.name, type, size: file.size};
    }),
  );
  return {status: files.length > 0 ? 'picked' : 'cancelled', files};
}

export function createPhotoPicker(writeBlob) {
  async function pickImages(permissionName, limit) {
    if (requestPermission(permissionName) === 'denied') {
      return {status: 'denied', files: []};
    }
    return pickIntoOutbox(writeBlob, {accept: 'image/*', limit});
  }

  return {
    getPermission: async () => getPermission('camera'),
    takePhoto: () => pickImages('camera', 1),
    pickPhotos: ({limit}) => pickImages('photos', limit),
  };
}

export function createDocumentPicker(writeBlob) {
  return {
    pickFiles: ({allowMultiple, kind}) =>
      pickIntoOutbox(writeBlob, {
        accept: kind === 'csv' ? '.csv,.tsv,.txt' : '',
        limit: allowMultiple ? Infinity : 1,
      }),
  };
}

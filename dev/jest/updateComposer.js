import {buildJob} from '../fakeServer/jobs';
import {addOutboxFile} from './fakeDevice';
import {renderApp} from './renderApp';
import {pressButton} from './renderScreen';

/** Opens Add update on a field user's job. */
export const openComposer = async phone => {
  phone.server.db.jobs.push(buildJob());
  await renderApp(phone, {signInAs: 'field', link: 'jobs/job'});
  await pressButton('Add update');
};

export const choosePhotos = async ({device}, count) => {
  const files = Array.from({length: count}, (_, index) =>
    addOutboxFile(device, `${index}.jpg`),
  );
  device.photoPicker.pickPhotos.mockResolvedValue({status: 'picked', files});
  await pressButton('Choose photos');
};

export const listOutboxPaths = ({device}) =>
  [...device.fileStore.files.keys()].filter(path => path.startsWith('outbox/'));

import {createElement} from './createElement';

/** Sharing downloads the file; opening shows it in a new tab. */
export function createFileSharer(fileStore) {
  const clickLink = (file, properties) =>
    createElement('a', {
      href: fileStore.getUri(file.path),
      ...properties,
    }).click();

  return {
    shareFile: async file => clickLink(file, {download: file.name}),
    openFile: async file => clickLink(file, {target: '_blank'}),
  };
}

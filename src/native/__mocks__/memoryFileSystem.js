// In-memory replacement for @dr.pogodin/react-native-fs, with the stricter
// platform's rules: a write needs its directory, and a copy never overwrites.
export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';
export const files = new Map();
export const downloadFile = jest.fn();
const directories = new Set();

beforeEach(() => {
  files.clear();
  directories.clear();
  downloadFile.mockReset();
});

const listPaths = path =>
  [...files.keys(), ...directories].filter(
    candidate => candidate === path || candidate.startsWith(`${path}/`),
  );

export const exists = async path => listPaths(path).length > 0;

export const readdir = async path => {
  if (!directories.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return listPaths(path)
    .filter(child => child !== path)
    .map(child => child.slice(path.length + 1));
};

export const stat = async path => ({size: files.get(path).length});

export const mkdir = async path => {
  directories.add(path);
};

export const unlink = async path => {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  listPaths(path).forEach(child => {
    files.delete(child);
    directories.delete(child);
  });
};

export const writeFile = async (path, content) => {
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: parent directory of ${path}`);
  }
  files.set(path, content);
};

export const copyFile = async (source, destination) => {
  if (!files.has(source)) {
    throw new Error(`ENOENT: ${source}`);
  }
  if (files.has(destination)) {
    throw new Error(`EEXIST: ${destination}`);
  }
  await writeFile(destination, files.get(source));
};

export const moveFile = async (source, destination) => {
  await copyFile(source, destination);
  files.delete(source);
};

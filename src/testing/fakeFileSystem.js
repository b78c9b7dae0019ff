// Stands in for react-native-fs, with the refusals that its native code makes.
export const files = new Map();

const under = (path) => [...files.keys()].filter((key) => `${key}/`.startsWith(`${path}/`));

export const CachesDirectoryPath = "/caches";
export const DocumentDirectoryPath = "/documents";

export const exists = async (path) => under(path).length > 0;
export const writeFile = async (path, text) => files.set(path, text);

export async function mkdir() {}

export async function unlink(path) {
  if (!(await exists(path))) throw new Error("File does not exist");
  under(path).forEach((key) => files.delete(key));
}

export async function copyFile(from, to) {
  if (files.has(to) || !files.has(from)) throw new Error(`Cannot copy ${from} to ${to}`);
  files.set(to, files.get(from));
}

export async function moveFile(from, to) {
  await copyFile(from, to);
  files.delete(from);
}

export const downloadFile = jest.fn();

import { Directory, Paths } from 'expo-file-system';

const OWN_DIRECTORY_NAME = 'Rowpad';
/** Ours, and those that expo-camera, expo-image-manipulator and expo-print write to. */
const DIRECTORY_NAMES = [OWN_DIRECTORY_NAME, 'Camera', 'ImageManipulator', 'Print'];

export function createTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, OWN_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

/** Deletes shared PDFs, and the images of a capture that ended with the process. Call at launch. */
export function deleteTemporaryFiles(): void {
  for (const name of DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    try {
      if (directory.exists) directory.delete();
    } catch (error) {
      console.warn(`Could not delete the temporary directory ${name}`, error);
    }
  }
}

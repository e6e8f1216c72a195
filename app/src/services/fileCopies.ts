import { Directory, Paths } from 'expo-file-system';

export const sharedFilesFolder = () => new Directory(Paths.cache, 'Shared');

/** Where expo-document-picker copies what is picked. */
const pickedFilesFolder = () => new Directory(Paths.cache, 'DocumentPicker');

export function deleteFileCopies(): void {
  for (const folder of [sharedFilesFolder(), pickedFilesFolder()]) {
    try {
      if (folder.exists) folder.delete();
    } catch {
      // This must not stop a sign-out, and the system clears its cache folder in time.
    }
  }
}

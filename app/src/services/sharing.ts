import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharedFilesFolder } from './fileCopies';
import { safeFileName, type SharedFile } from './sharingFile';

/** Resolves with whether a share sheet opened, whatever the user then did with it. */
export async function shareText(title: string, text: string): Promise<boolean> {
  return Share.share({ title, message: text }, { subject: title }).then(
    () => true,
    () => false,
  );
}

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  // The other app may read the file after the sheet has closed, so it stays until signing out.
  const file = new File(sharedFilesFolder(), safeFileName(name));
  file.create({ overwrite: true, intermediates: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

import { Share } from 'react-native';
import { safeFileName, type SharedFile } from './sharingFile';

// Safari reads the address only once the user has allowed the download.
const ADDRESS_LIFETIME_MS = 60_000;

export async function shareText(title: string, text: string): Promise<boolean> {
  return Share.share({ title, message: text }).then(
    () => true,
    (error: unknown) => error instanceof DOMException && error.name === 'AbortError',
  );
}

/** A browser downloads the file. */
export function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_LIFETIME_MS);
  return Promise.resolve();
}

import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

export type PickedFile = DocumentPickerAsset;

/** Offers every file: systems disagree on Markdown's type, and the server says what it can't read. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return assets ?? [];
}

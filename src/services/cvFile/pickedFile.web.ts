import type { DocumentPickerAsset } from 'expo-document-picker';

export async function bytesOf({ file }: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array(await (file ?? new Blob()).arrayBuffer());
}

export function base64Of({ file }: DocumentPickerAsset): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',').at(-1) ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file ?? new Blob());
  });
}

import { Asset } from 'expo-asset';

/** A bundled file as base64. */
export async function readAsset(module: number): Promise<string> {
  const response = await fetch(Asset.fromModule(module).uri, { cache: 'force-cache' });
  if (!response.ok) throw new Error(`A bundled file could not be read: status ${response.status}.`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

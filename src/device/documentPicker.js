import { getDocumentAsync } from 'expo-document-picker';

/**
 * Resolves to `{ name, size, readBytes }`, or to null if the traveller cancels.
 * `openAsset` returns the Blob of one of the picker's assets.
 */
export async function pickDocument(openAsset) {
  // A GPX type filter leaves .gpx files unselectable on both platforms.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (canceled) return null;
  const blob = openAsset(assets[0]);
  return {
    name: assets[0].name,
    size: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
  };
}

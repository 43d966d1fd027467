export async function readBlobFromUri(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

// Bounded by the engine's limit on the argument count of `String.fromCharCode`.
const CHUNK_BYTE_COUNT = 0x8000;

export async function readBlobBase64(blob: Blob): Promise<string> {
  const bytes = await readBlobBytes(blob);
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    binary += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return btoa(binary);
}

/** Keeps a call below the engine's limit on argument count. */
const CHUNK_LENGTH = 0x4000;

export function createJpegDataUri(jpegBytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < jpegBytes.length; offset += CHUNK_LENGTH) {
    binary += String.fromCharCode(...jpegBytes.subarray(offset, offset + CHUNK_LENGTH));
  }
  return `data:image/jpeg;base64,${btoa(binary)}`;
}

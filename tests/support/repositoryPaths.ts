import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** `name` is a file of dev/sample-photos without its extension, such as `pancakes-1`. */
export function getSamplePhotoPath(name: string) {
  return path.join(REPOSITORY_DIRECTORY, 'dev/sample-photos', `${name}.jpg`);
}

import { toPhotoError } from '@adapters/device/fileErrors';

it.each([
  ['java.io.IOException: write failed: ENOSPC (No space left on device)', 'storage_full'],
  ['You can’t save the file “a.jpg” because the volume “Data” is out of space.', 'storage_full'],
  ['Error Domain=NSCocoaErrorDomain Code=640', 'storage_full'],
  ['Failed to load an image', 'photo_unreadable'],
])('classifies "%s" as %s', (message, expectedCode) => {
  expect(toPhotoError(new Error(message)).code).toBe(expectedCode);
});

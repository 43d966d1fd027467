import sharp from 'sharp';

import { getMediaPath } from '@services/kitchenPaths';

import {
  createTransformedRemakes,
  findPinDot,
  getDistance,
  readPhotoPointUnderDot,
} from '../../support/coordinatePhoto';
import { buildPin } from '../../support/logFixtures';
import { createJpeg, createQuadrantImage, decodeImage } from '../../support/images';
import { POSITION_TOLERANCE, setUpComparison } from '../../support/imageComparison';

describe('pinned photo', () => {
  it('draws a pin on its point of the photo under a crop and a rotation', async () => {
    const pin = buildPin({ x: 0.42, y: 0.47 });
    const { savePhoto } = await setUpComparison(await createTransformedRemakes([pin]));

    const image = await decodeImage(await savePhoto());

    const photoPoint = readPhotoPointUnderDot(image, findPinDot(image));
    expect(getDistance(photoPoint, pin)).toBeLessThan(POSITION_TOLERANCE);
  });

  it.each([
    { cropSize: 1, width: 1920, height: 2560 },
    { cropSize: 0.75, width: 1440, height: 1920 },
    { cropSize: 0.2, width: 1080, height: 1440 },
  ])('is $width pixels wide under a crop of $cropSize', async ({ cropSize, width, height }) => {
    const jpeg = await createJpeg({ width: 1920, height: 2560 });
    const crop = { x: 0, y: 0, w: cropSize, h: cropSize };
    const { savePhoto } = await setUpComparison([{ jpeg, crop }]);

    expect(await sharp(await savePhoto()).metadata()).toMatchObject({ width, height });
  });

  it('carries no EXIF or XMP, even when the stored photo does', async () => {
    const { kitchen, comparison, savePhoto } = await setUpComparison([{}]);
    const taggedJpeg = await createQuadrantImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    const path = getMediaPath(kitchen.id, comparison.remake.photo.fileName);
    await kitchen.adapters.files.writeBytes(path, taggedJpeg);

    const { exif, xmp } = await sharp(await savePhoto()).metadata();

    expect([exif, xmp]).toEqual([undefined, undefined]);
  });

  it('leaves no temporary file', async () => {
    const { phone, savePhoto } = await setUpComparison([{}]);
    const pathsBefore = [...phone.device.storage.files.keys()];

    await savePhoto();

    expect([...phone.device.storage.files.keys()]).toEqual(pathsBefore);
  });

  it('rejects with storage_full on a full disk', async () => {
    const { phone, savePhoto } = await setUpComparison([{}]);
    phone.device.setSwitches({ isStorageFull: true });

    await expect(savePhoto()).rejects.toMatchObject({ code: 'storage_full' });
  });
});

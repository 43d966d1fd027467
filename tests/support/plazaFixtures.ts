import { loadComparison } from '@services/log/comparisonService';
import { publishPost } from '@services/plaza/postingService';

import { createTestPhone } from './createTestPhone';
import { addDishWithRemakes } from './logRecords';
import { createJpeg } from './images';

/** A post of a new dish. A generated square stands in for the composite, which is slower to draw. */
export async function createPost(kitchen, { dishName = 'Rye', caption = '' } = {}) {
  const { remakeId } = await addDishWithRemakes(kitchen, dishName, [{}]);
  const jpegBytes = await createJpeg({ width: 1080, height: 1080 });
  return { comparison: await loadComparison(kitchen, remakeId), caption, jpegBytes };
}

/** Publishes a post for each caption, in order, from as few new cooks as the daily limit allows. */
export async function publishAsOtherCooks(server, captions: string[], dishName = 'Rye') {
  const snapshots = [];
  for (let offset = 0; offset < captions.length; offset += 10) {
    const phone = await createTestPhone({ server });
    const post = await createPost(phone.kitchen, { dishName });
    for (const caption of captions.slice(offset, offset + 10)) {
      snapshots.push(await publishPost(phone.kitchen, { ...post, caption }));
    }
    await phone.close();
  }
  return snapshots;
}

export function createCaptions(count: number) {
  return Array.from({ length: count }, (_, index) => `Loaf number ${index + 1}.`);
}

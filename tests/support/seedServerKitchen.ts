import { randomUUID } from 'node:crypto';

import { createApiClient, unwrapResponse } from '@api/ApiClient';
import { addCalendarDays } from '@domain/calendarDates';
import { DEFAULT_ALIGNMENT, FULL_CROP } from '@domain/geometry';
import { requestCredentials } from '@services/session/credentialRequests';

import { createTestAdapters } from './createTestAdapters';
import { createUniqueEmail } from './emails';
import { createJpeg } from './images';
import type { TestServer } from './startTestServer';

const REMAKES_PER_DISH = 10;
const PIN_LABELS = ['Crisp', 'Blistered', 'Juicy'];
const CREATED_AT = '2027-01-09T18:00:00.000Z';
const TIMESTAMPS = { createdAt: CREATED_AT, updatedAt: CREATED_AT };

/**
 * Fills a new kitchen through the API and returns its address. Each remake has three notes and
 * three pins. With `hasOwnPhotos` each also has its own photo and thumbnail; otherwise all share one.
 */
export async function seedServerKitchen(
  server: TestServer,
  remakeCount: number,
  { hasOwnPhotos = false } = {}
) {
  const email = createUniqueEmail();
  const adapters = await createTestAdapters({}, { apiUrl: server.url });
  const token = await server.createSignInToken(email);
  const api = createApiClient(adapters, await requestCredentials(adapters, { token }));
  const form = new FormData();
  form.append('file', new Blob([await createJpeg({ width: 30, height: 40 })]), 'photo.jpg');

  async function uploadPhoto() {
    const request = { body: { file: 'photo.jpg' }, bodySerializer: () => form };
    return (await unwrapResponse(api.POST('/media', request))).key;
  }
  const sharedKey = await uploadPhoto();

  async function uploadRemake(dishId: string, index: number) {
    const pinFields = { x: Math.random(), y: Math.random(), note: 'Hot side of the stone' };
    const body = {
      ...TIMESTAMPS,
      baseRevision: 0,
      dishId,
      cookedOn: addCalendarDays('2027-01-09', -index),
      photoRemoteKey: hasOwnPhotos ? await uploadPhoto() : sharedKey,
      thumbnailRemoteKey: hasOwnPhotos ? await uploadPhoto() : sharedKey,
      photoWidth: 30,
      photoHeight: 40,
      pantryNote: `500 g flour\n${300 + (index % 80)} g water\n10 g salt\nCrème fraîche to finish`,
      methodNote:
        'Cold ferment for 48 hours. Steel on the top rack, broiler on for the last minute.',
      vsLastNote: 'Better color on the rim, and the center stayed juicy.',
      referenceRemakeId: null,
      crop: FULL_CROP,
      alignment: DEFAULT_ALIGNMENT,
      qualityRatings: null,
      pins: PIN_LABELS.map(label => ({
        ...pinFields,
        id: randomUUID(),
        label,
        voiceRemoteKey: null,
        createdAt: CREATED_AT,
      })),
    };
    await unwrapResponse(
      api.PUT('/remakes/{id}', { params: { path: { id: randomUUID() } }, body })
    );
  }

  for (let firstIndex = 0; firstIndex < remakeCount; firstIndex += REMAKES_PER_DISH) {
    const id = randomUUID();
    const body = {
      ...TIMESTAMPS,
      baseRevision: 0,
      name: `Dish ${firstIndex / REMAKES_PER_DISH + 1}`,
      coverPhotoRemoteKey: null,
      coverThumbnailRemoteKey: null,
      referenceRemakeId: null,
      bestRemakeId: null,
    };
    await unwrapResponse(api.PUT('/dishes/{id}', { params: { path: { id } }, body }));
    const length = Math.min(REMAKES_PER_DISH, remakeCount - firstIndex);
    await Promise.all(Array.from({ length }, (_, offset) => uploadRemake(id, firstIndex + offset)));
  }
  return email;
}

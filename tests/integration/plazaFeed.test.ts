import { randomUUID } from 'node:crypto';

import { publishPost } from '@services/plaza/postingService';
import {
  blockSnapshotAuthor,
  deleteSnapshot,
  reportSnapshot,
  unblockAuthors,
} from '@services/plaza/snapshotActions';
import { loadSnapshotImageUri, MAX_RECENT_IMAGE_COUNT } from '@services/plaza/snapshotImageCache';
import { loadSnapshotPage } from '@services/plaza/snapshotListService';

import { createTestPhone } from '../support/createTestPhone';
import { decodeImage, readUriBytes } from '../support/images';
import { createCaptions, createPost, publishAsOtherCooks } from '../support/plazaFixtures';
import { startTestServer } from '../support/startTestServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.setFault('none'));

async function listFeedIds(kitchen) {
  return (await loadSnapshotPage(kitchen, 'feed', null)).items.map(snapshot => snapshot.id);
}

async function setUpViewer() {
  const [snapshot] = await publishAsOtherCooks(server, ['']);
  const phone = await createTestPhone({ server });
  return { snapshot, phone, kitchen: phone.kitchen };
}

describe('paging', () => {
  it('continues without a repeat or a gap while others post', async () => {
    const captions = createCaptions(21);
    await publishAsOtherCooks(server, captions);
    const { kitchen } = await createTestPhone({ server });
    const firstPage = await loadSnapshotPage(kitchen, 'feed', null);
    await publishAsOtherCooks(server, ['Newer']);

    const secondPage = await loadSnapshotPage(kitchen, 'feed', firstPage.nextCursor);

    const snapshots = [...firstPage.items, secondPage.items[0]];
    expect(snapshots.map(snapshot => snapshot.caption)).toEqual(captions.toReversed());
  });
});

describe('offline', () => {
  it('returns the last first page after a restart', async () => {
    const { phone } = await setUpViewer();
    const { items } = await loadSnapshotPage(phone.kitchen, 'feed', null);

    const { kitchen } = await phone.restart({ switches: { isOffline: true } });

    expect(await loadSnapshotPage(kitchen, 'feed', null)).toEqual({
      items,
      nextCursor: null,
      isStored: true,
    });
  });

  it('returns a cached image after a restart', async () => {
    const { phone, snapshot } = await setUpViewer();
    await loadSnapshotImageUri(phone.kitchen, snapshot);

    const { kitchen } = await phone.restart({ switches: { isOffline: true } });

    const uri = await loadSnapshotImageUri(kitchen, snapshot);
    expect((await decodeImage(await readUriBytes(uri))).width).toBe(1080);
  });

  it('rejects when no page has ever loaded', async () => {
    const { kitchen } = await createTestPhone();

    await expect(listFeedIds(kitchen)).rejects.toMatchObject({ code: 'network_unreachable' });
  });

  it('does not take a server error for being offline', async () => {
    const { kitchen } = await setUpViewer();
    await listFeedIds(kitchen);
    await server.setFault('serverError', '/plaza');

    await expect(listFeedIds(kitchen)).rejects.toMatchObject({ status: 500 });
  });

  it('leaves a reported post out of the stored page', async () => {
    const { phone, kitchen, snapshot } = await setUpViewer();
    await listFeedIds(kitchen);

    await reportSnapshot(kitchen, snapshot.id, 'spam');

    phone.device.setSwitches({ isOffline: true });
    expect(await listFeedIds(kitchen)).not.toContain(snapshot.id);
  });
});

describe('image cache', () => {
  async function overfillCache(kitchen, snapshot) {
    for (let index = 0; index < MAX_RECENT_IMAGE_COUNT + 5; index++) {
      await loadSnapshotImageUri(kitchen, { ...snapshot, id: randomUUID() });
    }
  }

  it('holds a bounded number of files', async () => {
    const { phone, kitchen, snapshot } = await setUpViewer();

    await overfillCache(kitchen, snapshot);

    expect(phone.device.storage.files.size).toBe(MAX_RECENT_IMAGE_COUNT);
  });

  it('never evicts an image of the stored page', async () => {
    const { phone, kitchen, snapshot } = await setUpViewer();
    await listFeedIds(kitchen);
    const uri = await loadSnapshotImageUri(kitchen, snapshot);

    await overfillCache(kitchen, snapshot);

    phone.device.setSwitches({ isOffline: true });
    expect(await loadSnapshotImageUri(kitchen, snapshot)).toBe(uri);
  });

  it('downloads from the configured server whatever host imageUrl names', async () => {
    const { kitchen, snapshot } = await setUpViewer();
    const imageUrl = `https://server.invalid${new URL(snapshot.imageUrl).pathname}`;

    const uri = await loadSnapshotImageUri(kitchen, { ...snapshot, imageUrl });

    expect((await decodeImage(await readUriBytes(uri))).width).toBe(1080);
  });
});

describe('actions', () => {
  it('removes a blocked author’s other posts from the feed', async () => {
    const [first, second] = await publishAsOtherCooks(server, createCaptions(2));
    const { kitchen } = await createTestPhone({ server });

    await blockSnapshotAuthor(kitchen, first.id);

    expect(await listFeedIds(kitchen)).not.toContain(second.id);
  });

  it('shows a blocked author’s post again after unblocking', async () => {
    const { kitchen, snapshot } = await setUpViewer();
    await blockSnapshotAuthor(kitchen, snapshot.id);

    await unblockAuthors(kitchen);

    expect(await listFeedIds(kitchen)).toContain(snapshot.id);
  });

  it('removes a deleted post from other cooks’ feeds', async () => {
    const author = await createTestPhone({ server });
    const viewer = await createTestPhone({ server });
    const snapshot = await publishPost(author.kitchen, await createPost(author.kitchen));

    await deleteSnapshot(author.kitchen, snapshot.id);

    expect(await listFeedIds(viewer.kitchen)).not.toContain(snapshot.id);
  });
});

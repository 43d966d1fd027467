import { PLAZA_COMPOSITE_OPTIONS, renderCompositeJpeg } from '@services/imageService';
import { loadComparison } from '@services/log/comparisonService';
import { confirmRemakeDeletion, deleteRemake } from '@services/log/remakeService';
import {
  acceptPlazaRules,
  loadPostDraft,
  publishPost,
  saveCaptionDraft,
} from '@services/plaza/postingService';
import { deleteSnapshot } from '@services/plaza/snapshotActions';
import { loadSnapshotPage } from '@services/plaza/snapshotListService';

import { createTestPhone, launchTestPhone } from '../support/createTestPhone';
import { addDishWithRemakes } from '../support/logRecords';
import { createPost } from '../support/plazaFixtures';
import { startTestServer } from '../support/startTestServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});

async function listOwnSnapshots(kitchen) {
  return (await loadSnapshotPage(kitchen, 'account', null)).items;
}

/** The server publishes `post`, and the phone never receives the reply. */
async function publishWithLostReply(kitchen, post) {
  const middleware = {
    onResponse({ schemaPath }) {
      if (schemaPath === '/plaza') throw new TypeError('Network request failed');
    },
  };
  kitchen.api.use(middleware);
  await expect(publishPost(kitchen, post)).rejects.toMatchObject({ code: 'network_unreachable' });
  kitchen.api.eject(middleware);
}

/** Delays the phone's media requests until the returned function is called. */
function holdMediaDownloads({ adapters: { network } }) {
  const { fetch } = network;
  let releaseDownloads;
  const release = new Promise(resolve => (releaseDownloads = resolve));
  network.fetch = async (request, init) => {
    if (request.url.includes('/media/')) await release;
    return fetch(request, init);
  };
  return releaseDownloads;
}

it('publishes a composite whose photos are first downloaded from another phone’s backup', async () => {
  const firstPhone = await createTestPhone({ server });
  const { remakeId } = await addDishWithRemakes(firstPhone.kitchen, 'Rye');
  await firstPhone.kitchen.sync.runSync();
  const phone = await launchTestPhone({ server });
  const releaseDownloads = holdMediaDownloads(phone);
  await phone.services.session.signInWithToken(await server.createSignInToken(firstPhone.email));
  const { kitchen } = phone;
  await kitchen.sync.runSync();
  const comparison = await loadComparison(kitchen, remakeId);

  const rendering = renderCompositeJpeg(kitchen, comparison, PLAZA_COMPOSITE_OPTIONS);
  releaseDownloads();
  const jpegBytes = await rendering;
  const snapshot = await publishPost(kitchen, { comparison, caption: 'Taller', jpegBytes });

  expect(snapshot).toMatchObject({ dishName: 'Rye', caption: 'Taller', status: 'visible' });
});

it.each(['Chicken breast', 'Pork butt', 'Shiitake risotto'])(
  'publishes "%s" unchanged',
  async text => {
    const { kitchen } = await createTestPhone({ server });

    await publishPost(kitchen, await createPost(kitchen, { dishName: text, caption: text }));

    expect(await listOwnSnapshots(kitchen)).toMatchObject([{ dishName: text, caption: text }]);
  }
);

it('rejects an obscenity and names the word', async () => {
  const { kitchen } = await createTestPhone({ server });
  const post = await createPost(kitchen, { caption: 'This one is shit' });

  await expect(publishPost(kitchen, post)).rejects.toMatchObject({
    body: { code: 'prohibited_word', word: 'shit' },
  });
});

it('rejects the eleventh post in 24 hours with the time of the next', async () => {
  const { kitchen } = await createTestPhone({ server });
  const post = await createPost(kitchen);
  const firstSnapshot = await publishPost(kitchen, post);
  for (let postCount = 1; postCount < 10; postCount++) await publishPost(kitchen, post);

  const error = await publishPost(kitchen, post).catch(reason => reason);

  expect(error.body).toMatchObject({
    code: 'daily_post_limit',
    retryAt: firstSnapshot.createdAt + 24 * 60 * 60 * 1000,
  });
});

it('posts once when a retry follows a lost reply', async () => {
  const { kitchen } = await createTestPhone({ server });
  const post = await createPost(kitchen);
  await publishWithLostReply(kitchen, post);

  await publishPost(kitchen, post);

  expect(await listOwnSnapshots(kitchen)).toHaveLength(1);
});

it('posts once when the app restarts between a lost reply and the retry', async () => {
  const phone = await createTestPhone({ server });
  const post = await createPost(phone.kitchen);
  await publishWithLostReply(phone.kitchen, post);
  const { kitchen } = await phone.restart();

  await publishPost(kitchen, post);

  expect(await listOwnSnapshots(kitchen)).toHaveLength(1);
});

it('posts anew after the post whose reply was lost has been deleted', async () => {
  const { kitchen } = await createTestPhone({ server });
  const post = await createPost(kitchen);
  await publishWithLostReply(kitchen, post);
  const [unconfirmedSnapshot] = await listOwnSnapshots(kitchen);
  await deleteSnapshot(kitchen, unconfirmedSnapshot.id);

  await publishPost(kitchen, { ...post, caption: 'Again' });

  expect(await listOwnSnapshots(kitchen)).toMatchObject([{ caption: 'Again' }]);
});

it('keeps a post when its remake is deleted', async () => {
  const { kitchen } = await createTestPhone({ server });
  const post = await createPost(kitchen);
  await publishPost(kitchen, post);
  await kitchen.sync.runSync();

  await deleteRemake(kitchen, post.comparison.remake.id);
  await confirmRemakeDeletion(kitchen, post.comparison.remake.id);
  await kitchen.sync.runSync();

  expect(await listOwnSnapshots(kitchen)).toHaveLength(1);
});

it('emits the plaza and account topics after a post', async () => {
  const { kitchen } = await createTestPhone({ server });
  const post = await createPost(kitchen);
  const topics = [];
  kitchen.changes.subscribe(change => topics.push(change.topic));

  await publishPost(kitchen, post);

  expect(topics).toEqual(expect.arrayContaining(['plaza', 'account']));
});

it('keeps the caption and the acceptance of the rules across a restart', async () => {
  const phone = await createTestPhone();
  await saveCaptionDraft(phone.kitchen, 'remake-1', 'Half typed');
  await acceptPlazaRules(phone.kitchen);

  const { kitchen } = await phone.restart();

  expect(await loadPostDraft(kitchen, 'remake-1')).toEqual({
    caption: 'Half typed',
    hasAcceptedRules: true,
  });
});

it('clears the caption draft once the post is published', async () => {
  const { kitchen } = await createTestPhone({ server });
  const post = await createPost(kitchen, { caption: 'Taller' });
  const remakeId = post.comparison.remake.id;
  await saveCaptionDraft(kitchen, remakeId, post.caption);

  await publishPost(kitchen, post);

  expect((await loadPostDraft(kitchen, remakeId)).caption).toBe('');
});

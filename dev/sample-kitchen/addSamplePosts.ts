import { createApiClient } from '@api/ApiClient';
import { createJobQueue } from '@domain/jobQueue';
import { loadAccount } from '@services/accountService';
import { PLAZA_COMPOSITE_OPTIONS, renderCompositeJpeg } from '@services/imageService';
import type { Kitchen } from '@services/Kitchen';
import { loadAttemptPage, loadComparison } from '@services/log/comparisonService';
import { loadDishPage } from '@services/log/dishListService';
import { publishPost } from '@services/plaza/postingService';
import { requestCredentials } from '@services/session/credentialRequests';

import { createDevServerClient } from '../devServerClient';

interface SamplePost {
  dishName: string;
  attemptNumber: number;
  caption: string;
}

const OWN_POSTS: SamplePost[] = [
  {
    dishName: 'Margherita',
    attemptNumber: 4,
    caption: 'Two days in the fridge. Leopard spots at last.',
  },
];

const POSTS_BY_EMAIL: Record<string, SamplePost[]> = {
  'plaza-1@example.com': [
    {
      dishName: 'Pancakes',
      attemptNumber: 3,
      caption: 'Rest the batter. That is the whole trick.',
    },
    {
      dishName: 'Country sourdough',
      attemptNumber: 4,
      caption: 'Lid off ten minutes earlier, and the ears stood up.',
    },
  ],
  'plaza-2@example.com': [
    { dishName: 'Charred leeks', attemptNumber: 3, caption: 'Dry pan first, oil after.' },
  ],
  'plaza-3@example.com': [
    {
      dishName: 'Shakshuka',
      attemptNumber: 3,
      caption: 'Lid on for three minutes, not six. Runny yolks!',
    },
  ],
};

/** Two overlapping runs would each find a post missing. */
const enqueueJob = createJobQueue();

/** Returns `kitchen` with the API session of `email`: the same log and photos, another author. */
async function createAuthor(kitchen: Kitchen, email: string): Promise<Kitchen> {
  const { adapters } = kitchen;
  const token = await createDevServerClient(adapters.configuration.apiUrl).createSignInToken(email);
  const { sessionToken } = await requestCredentials(adapters, { token });
  return { ...kitchen, sessionToken, api: createApiClient(adapters, { sessionToken }) };
}

/** Does nothing when the sample's remake or its reference has been deleted. */
async function addPost(author: Kitchen, sample: SamplePost): Promise<void> {
  const [dish] = await loadDishPage(author, { searchText: sample.dishName, sortOrder: 'name' }, 0);
  const attempts = dish ? await loadAttemptPage(author, dish.id, null) : [];
  const remake = attempts.find(attempt => attempt.attemptNumber === sample.attemptNumber);
  const comparison = remake && (await loadComparison(author, remake.id));
  if (comparison?.reference) {
    const jpegBytes = await renderCompositeJpeg(author, comparison, PLAZA_COMPOSITE_OPTIONS);
    await publishPost(author, { comparison, caption: sample.caption, jpegBytes });
  }
}

async function addMissingPosts(author: Kitchen, samples: SamplePost[]): Promise<void> {
  const { snapshotCount } = await loadAccount(author);
  for (const sample of samples.slice(snapshotCount)) await addPost(author, sample);
}

/** Posts the sample kitchen's remakes, as its cook and as three other test logins, once each. */
export function addSamplePosts(kitchen: Kitchen): Promise<void> {
  return enqueueJob(async () => {
    await addMissingPosts(kitchen, OWN_POSTS);
    for (const [email, samples] of Object.entries(POSTS_BY_EMAIL)) {
      await addMissingPosts(await createAuthor(kitchen, email), samples);
    }
  });
}

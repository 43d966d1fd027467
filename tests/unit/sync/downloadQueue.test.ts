import { setImmediate } from 'node:timers/promises';

import { createDownloadQueue } from '@services/sync/downloadQueue';

/** A queue whose four slots are taken by `a` to `d`, with `e` and `f` waiting. */
function createBusyQueue() {
  const finishers = new Map<string, () => void>();
  const startedFileNames: string[] = [];
  const queue = createDownloadQueue(fileName => {
    startedFileNames.push(fileName);
    return new Promise(resolve => finishers.set(fileName, resolve));
  });
  queue.setBackgroundFiles([...'abcdef']);
  async function finishDownloads(fileNames: string) {
    for (const fileName of fileNames) finishers.get(fileName)!();
    await setImmediate();
  }
  return { queue, startedFileNames, finishDownloads };
}

it('runs four downloads at a time', () => {
  expect(createBusyQueue().startedFileNames).toEqual([...'abcd']);
});

it('starts the latest request first, then earlier ones, then background files', async () => {
  const { queue, startedFileNames, finishDownloads } = createBusyQueue();
  void queue.request('x');
  void queue.request('y');
  await finishDownloads('abc');
  expect(startedFileNames.slice(4)).toEqual([...'yxe']);
});

it('downloads a file once however often it is requested', async () => {
  const { queue, startedFileNames, finishDownloads } = createBusyQueue();
  const requests = [queue.request('f'), queue.request('f'), queue.request('a')];
  await finishDownloads('abcd');
  await finishDownloads('ef');
  await Promise.all(requests);
  expect(startedFileNames).toEqual([...'abcdfe']);
});

it('rejects a waiting request when it closes', async () => {
  const { queue } = createBusyQueue();
  const request = queue.request('x');
  void queue.close();
  await expect(request).rejects.toThrow('closed');
});

const MAX_ACTIVE_COUNT = 4;

export interface DownloadQueue {
  /** Replaces the files to download when nothing is requested, first to last. */
  setBackgroundFiles(fileNames: string[]): void;
  /** The latest request goes first: after a fast scroll, it is the one on screen. */
  request(fileName: string): Promise<void>;
  /** Rejects the waiting requests and later ones, and waits for the active downloads. */
  close(): Promise<void>;
}

interface Request {
  fileName: string;
  resolve(download: Promise<void>): void;
}

/** Runs a few downloads at a time. `download` reports its own failures. */
export function createDownloadQueue(download: (fileName: string) => Promise<void>): DownloadQueue {
  const activeDownloads = new Map<string, Promise<void>>();
  let backgroundFileNames = new Set<string>();
  let requests: Request[] = [];
  let isClosed = false;

  function startDownload(fileName: string): void {
    const result = download(fileName);
    activeDownloads.set(fileName, result);
    backgroundFileNames.delete(fileName);
    requests
      .filter(request => request.fileName === fileName)
      .forEach(({ resolve }) => resolve(result));
    requests = requests.filter(request => request.fileName !== fileName);
    void Promise.allSettled([result]).then(() => {
      activeDownloads.delete(fileName);
      startDownloads();
    });
  }

  function startDownloads(): void {
    while (!isClosed && activeDownloads.size < MAX_ACTIVE_COUNT) {
      const [backgroundFileName] = backgroundFileNames;
      const fileName = requests.at(-1)?.fileName ?? backgroundFileName;
      if (fileName === undefined) {
        return;
      }
      startDownload(fileName);
    }
  }

  const rejectRequest = (fileName: string): Promise<void> =>
    Promise.reject(new Error(`the queue closed before file ${fileName} was downloaded`));

  return {
    setBackgroundFiles(fileNames) {
      backgroundFileNames = new Set(fileNames.filter(fileName => !activeDownloads.has(fileName)));
      startDownloads();
    },
    request(fileName) {
      if (isClosed) {
        return rejectRequest(fileName);
      }
      return (
        activeDownloads.get(fileName) ??
        new Promise(resolve => {
          requests.push({ fileName, resolve });
          startDownloads();
        })
      );
    },
    async close() {
      isClosed = true;
      requests.splice(0).forEach(({ fileName, resolve }) => resolve(rejectRequest(fileName)));
      await Promise.allSettled(activeDownloads.values());
    },
  };
}

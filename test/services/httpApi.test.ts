import { NetworkError } from '../../src/services/api/Api';
import { createHttpApi } from '../../src/services/api/httpApi';

const PHOTO_INPUT = { params: { id: 'd331db18-b755-540c-b266-d1527876d673' } };

/** As with Expo's fetch on Android, `arrayBuffer()` resolves even if the body stream fails. */
function stubDownload(chunks: number[][], streamError?: Error) {
  const pendingChunks = [...chunks];
  const body = new ReadableStream({
    pull(controller) {
      const chunk = pendingChunks.shift();
      if (chunk) controller.enqueue(Uint8Array.from(chunk));
      else if (streamError) controller.error(streamError);
      else controller.close();
    },
  });
  const response = new Response(body);
  jest.spyOn(response, 'arrayBuffer').mockResolvedValue(Uint8Array.from(chunks.flat()).buffer);
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
}

function downloadPhoto() {
  return createHttpApi('http://127.0.0.1').callRoute('getPhoto', PHOTO_INPUT);
}

/** Sends the byte 1 after each of `delaysMs`, and fails the stream when the request is aborted. */
function stubDelayedDownload(delaysMs: number[]) {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, request) => {
    const body = new ReadableStream({
      async start(controller) {
        request.signal.addEventListener('abort', () => controller.error(request.signal.reason));
        for (const delayMs of delaysMs) {
          await new Promise((resolve) => setTimeout(resolve, delayMs));
          controller.enqueue(Uint8Array.of(1));
        }
        controller.close();
      },
    });
    return new Response(body);
  });
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('joins the chunks of a download', async () => {
  stubDownload([[1, 2], [3]]);

  expect([...(await downloadPhoto())]).toEqual([1, 2, 3]);
});

test('rejects a download whose connection fails after the first chunk', async () => {
  stubDownload([[1, 2]], new Error('Connection reset'));

  await expect(downloadPhoto()).rejects.toBeInstanceOf(NetworkError);
});

test('completes a download of 300 s whose chunks arrive 100 s apart', async () => {
  stubDelayedDownload([100_000, 100_000, 100_000]);

  const [bytes] = await Promise.all([downloadPhoto(), jest.runAllTimersAsync()]);

  expect([...bytes]).toEqual([1, 1, 1]);
});

test('rejects a download that receives nothing for over 120 s', async () => {
  stubDelayedDownload([1_000, 121_000]);

  const download = Promise.all([downloadPhoto(), jest.runAllTimersAsync()]);

  await expect(download).rejects.toBeInstanceOf(NetworkError);
});

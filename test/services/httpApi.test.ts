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

afterEach(() => jest.restoreAllMocks());

test('joins the chunks of a download', async () => {
  stubDownload([[1, 2], [3]]);

  expect([...(await downloadPhoto())]).toEqual([1, 2, 3]);
});

test('rejects a download whose connection fails after the first chunk', async () => {
  stubDownload([[1, 2]], new Error('Connection reset'));

  await expect(downloadPhoto()).rejects.toBeInstanceOf(NetworkError);
});

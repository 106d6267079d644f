import { records } from '../../server/src/database/schema';
import { readKeysetPages } from '../../server/src/reports/keysetPages';

/** Each call of `readPage` gives the next of `results`, in pages of 2 entries. */
function createPages(...results: (number[] | Error)[]) {
  const readPage = jest.fn(async () => {
    const result = results.shift() ?? [];
    if (result instanceof Error) throw result;
    return result;
  });
  const pages = readKeysetPages<number>({
    span: { startsAt: 0, endsAt: 10 },
    keyColumns: [records.at],
    getKey: (at) => [at],
    readPage,
    pageSize: 2,
  });
  return { pages, readPage };
}

async function collectPages(pages: AsyncIterable<number[]>): Promise<number[][]> {
  const collectedPages = [];
  for await (const page of pages) collectedPages.push(page);
  return collectedPages;
}

test.each([[[]], [[[1]]], [[[1, 2]]], [[[1, 2], [3]]]])(
  'yields the pages %j once each, and no empty page',
  async (expectedPages: number[][]) => {
    expect(await collectPages(createPages(...expectedPages).pages)).toEqual(expectedPages);
  },
);

test('reads exactly one page ahead of the caller', async () => {
  const { pages, readPage } = createPages([1, 2], [3, 4], [5, 6]);

  await pages[Symbol.asyncIterator]().next();

  expect(readPage).toHaveBeenCalledTimes(2);
});

test('throws the error of a page that was read ahead', async () => {
  const { pages } = createPages([1, 2], new Error('Connection terminated'));

  await expect(collectPages(pages)).rejects.toThrow('Connection terminated');
});

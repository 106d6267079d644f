import { createRowMaps, putRows, type PullResponse } from '@lidmark/domain';
import type { TestUser } from './testAccounts';

/** Pulls every page of the user's first site after `since`. */
export async function pullAllRows(user: TestUser, since?: string) {
  const rows = createRowMaps();
  const pages: PullResponse[] = [];
  let page: PullResponse | undefined;
  do {
    page = await user.callRoute('pullChanges', {
      query: { siteId: user.siteIds[0], since: page?.cursor ?? since },
    });
    pages.push(page);
    putRows(rows, page.rows);
  } while (page.hasMore);
  return { rows, pages, cursor: page.cursor };
}

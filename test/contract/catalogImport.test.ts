import { generateId, LIMITS, type Site } from '@lidmark/domain';
import { MAX_ROWS_PER_VERSION } from '../../server/src/sync/versionLock';
import { createTestBatch, createTestItem } from '../support/domain';
import { describeContract, type ContractUser } from './support/describeContract';

const HEADER = 'Name,Shelf life,Allergens,Storage,Unit';
const FILE = `${HEADER}\nChicken stock,2 days,"celery, milk",fridge,kg\nCrème,1 day,dairy,fridge,l`;

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

describeContract('catalog import', (contract) => {
  let site: Site;
  let manager: ContractUser;

  beforeEach(async () => {
    site = await contract.createSite();
    manager = await contract.createUser(site, { role: 'manager' });
  });

  function reviewFile(body: Uint8Array, user = manager) {
    return user.callRoute('reviewCatalogImport', { query: { siteId: site.id }, body });
  }

  function applyFile(body: Uint8Array, digest: string, user = manager) {
    return user.callRoute('applyCatalogImport', { query: { siteId: site.id, digest }, body });
  }

  function exportCatalog(user = manager) {
    return user.callRoute('exportCatalog', { query: { siteId: site.id } });
  }

  async function importText(text: string) {
    return applyFile(encodeText(text), (await reviewFile(encodeText(text))).digest);
  }

  async function seedItem(fields: Parameters<typeof createTestItem>[0] = {}) {
    const item = createTestItem({ siteId: site.id, ...fields });
    await contract.backend.seedRows(site.orgId, { items: [item] });
    return item;
  }

  async function pullItems() {
    return (await manager.pullChanges()).rows.items;
  }

  test('writes nothing for a review', async () => {
    await reviewFile(encodeText(FILE));
    expect(await pullItems()).toEqual([]);
  });

  test('adds and changes items, and skips refused rows', async () => {
    const { id } = await seedItem();
    await importText(`${FILE}\nSoup,1 day,,fridge,l`);
    const items = (await pullItems()).sort((left, right) => left.name.localeCompare(right.name));
    expect(items).toMatchObject([
      { id, allergens: ['celery', 'milk'], unit: 'kg', category: 'Sauces' },
      { name: 'Crème', allergens: ['milk'] },
    ]);
  });

  test('changes nothing when a file is imported twice', async () => {
    await importText(FILE);
    expect(await importText(FILE)).toEqual({ itemCount: 0 });
  });

  test('imports more rows than one sync version holds', async () => {
    const rows = Array.from(
      { length: MAX_ROWS_PER_VERSION + 1 },
      (_, index) => `Item ${index},1 day,none,dry,kg`,
    );
    expect(await importText([HEADER, ...rows].join('\n'))).toEqual({ itemCount: rows.length });
  });

  test('applies only one of two concurrent imports', async () => {
    const { digest } = await reviewFile(encodeText(FILE));
    await Promise.allSettled([1, 2].map(() => applyFile(encodeText(FILE), digest)));
    expect(await pullItems()).toHaveLength(2);
  });

  test('refuses an import whose outcome changed after the review', async () => {
    const { digest } = await reviewFile(encodeText(FILE));
    const item = await seedItem({ allergens: ['fish'] });
    await expect(applyFile(encodeText(FILE), digest)).rejects.toMatchObject({
      code: 'catalog_changed',
    });
    expect(await pullItems()).toEqual([item]);
  });

  test('applies an import after an edit to an item that the file lacks', async () => {
    const { digest } = await reviewFile(encodeText(FILE));
    await seedItem({ name: 'Butter' });
    expect(await applyFile(encodeText(FILE), digest)).toEqual({ itemCount: 2 });
  });

  test('refuses an unconvertible unit while the item has an open batch', async () => {
    const batch = createTestBatch(await seedItem(), { createdBy: manager.id });
    await contract.backend.seedRows(site.orgId, { batches: [batch] });
    expect((await reviewFile(encodeText(FILE))).refused).toMatchObject([{ rowNumber: 2 }]);
  });

  test('reads its own export as unchanged', async () => {
    for (const name of ['=1+1', '+Extra', '-18 sorbet', '@home', 'Crème "fraîche", 40%']) {
      await seedItem({ name, lowStockThreshold: 1.125, thawedShelfLifeMinutes: 90 });
    }
    expect((await reviewFile(await exportCatalog())).unchanged).toHaveLength(5);
  });

  test('names the cause for an empty file', async () => {
    expect((await reviewFile(new Uint8Array())).fileError).toBe('The file is empty.');
  });

  test('refuses to apply a file that cannot be read', async () => {
    await expect(importText('Not a catalog')).rejects.toMatchObject({ code: 'invalid_file' });
  });

  test('refuses a file above the size limit', async () => {
    await expect(reviewFile(new Uint8Array(LIMITS.catalogCsvBytes + 1))).rejects.toMatchObject({
      code: 'payload_too_large',
    });
  });

  describe.each<[string, (user: ContractUser) => Promise<unknown>]>([
    ['review', (user) => reviewFile(encodeText(FILE), user)],
    ['apply', (user) => applyFile(encodeText(FILE), generateId(), user)],
    ['export', (user) => exportCatalog(user)],
  ])('%s', (_name, callAs) => {
    test('is forbidden without the editCatalog permission', async () => {
      await expect(callAs(await contract.createUser(site))).rejects.toMatchObject({
        code: 'forbidden',
      });
    });

    test('is forbidden to another organization', async () => {
      const outsider = await contract.createUser(await contract.createSite(), { role: 'admin' });
      await expect(callAs(outsider)).rejects.toMatchObject({ code: 'site_forbidden' });
    });
  });
});

import { generateId, HOUR_MS, LIMITS, type Site } from '@lidmark/domain';
import { buildCreateRecordIntent, buildCreateScheduleIntent, TEST_NOW } from '../support/domain';
import { describeContract, type ContractUser } from './support/describeContract';

/** The start of a JPEG: an empty application segment, then the frame header. */
function createJpeg(width: number, height: number, byteCount = 32): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  bytes.set([0xff, 0xd8, 0xff, 0xe0, 0, 2, 0xff, 0xc0, 0, 17, 8]);
  const view = new DataView(bytes.buffer);
  view.setUint16(11, height);
  view.setUint16(13, width);
  return bytes;
}

describeContract('record routes', (contract) => {
  let site: Site;
  let cook: ContractUser;

  beforeEach(async () => {
    site = await contract.createSite();
    cook = await contract.createUser(site);
  });

  async function createOtherSiteCook() {
    const otherSite = await contract.createSite({ orgId: site.orgId });
    return { otherSite, otherCook: await contract.createUser(otherSite) };
  }

  describe('record.create', () => {
    async function createSchedule(): Promise<string> {
      const manager = await contract.createUser(site, { role: 'manager' });
      const intent = buildCreateScheduleIntent();
      await manager.pushMutations(intent);
      return intent.payload.scheduleId;
    }

    test('refuses a failing reading without a note, although the payload says pass', async () => {
      const intent = buildCreateRecordIntent({ scheduleId: await createSchedule(), value: 8 });

      expect(await cook.pushMutations(intent)).toMatchObject([{ code: 'note_required' }]);
    });

    test("applies the limits of the target's schedule when the payload names none", async () => {
      await createSchedule();

      await cook.pushMutations(buildCreateRecordIntent({ value: 8, note: 'Moved it' }));

      expect((await cook.pullChanges()).rows.records).toMatchObject([{ maxC: 5, result: 'fail' }]);
    });

    test('stores the result that the limits give', async () => {
      const scheduleId = await createSchedule();

      await cook.pushMutations(buildCreateRecordIntent({ scheduleId, value: 8, note: 'Moved it' }));

      expect((await cook.pullChanges()).rows.records).toMatchObject([{ result: 'fail' }]);
    });

    test('stores a record as unscheduled when scheduledAt is no occurrence of the schedule', async () => {
      const intent = buildCreateRecordIntent({
        scheduleId: await createSchedule(),
        scheduledAt: TEST_NOW,
      });

      await cook.pushMutations(intent);

      expect((await cook.pullChanges()).rows.records).toMatchObject([{ scheduledAt: null }]);
    });
  });

  describe('history', () => {
    const range = { from: TEST_NOW - HOUR_MS, to: TEST_NOW };

    async function addRecord(occurredAt: number): Promise<string> {
      const intent = buildCreateRecordIntent();
      await cook.pushMutations({ ...intent, occurredAt });
      return intent.payload.recordId;
    }

    async function addCorrection(correctsId: string): Promise<string> {
      const payload = {
        ...buildCreateRecordIntent().payload,
        correctsId,
        correctionReason: 'Typo',
      };
      await cook.pushMutations({ type: 'record.correct', payload });
      return payload.recordId;
    }

    test('pages through records of one instant without a gap or a repeat', async () => {
      const recordIds = await Promise.all([1, 2, 3].map(() => addRecord(range.from)));
      const query = { siteId: site.id, ...range, limit: 2 };

      const firstPage = await cook.callRoute('listRecords', { query });
      const lastPage = await cook.callRoute('listRecords', {
        query: { ...query, ...firstPage.nextPage },
      });

      expect([...firstPage.records, ...lastPage.records].map(({ id }) => id)).toEqual(
        recordIds.sort(),
      );
      expect(lastPage.nextPage).toBeNull();
    });

    test('lists the originals in the range with their later corrections', async () => {
      await addRecord(range.to);
      const originalId = await addRecord(range.from);
      const correctionId = await addCorrection(originalId);

      const { records } = await cook.callRoute('listRecords', {
        query: { siteId: site.id, ...range },
      });

      expect(records.map(({ id }) => id)).toEqual([originalId, correctionId]);
    });

    test('getRecord returns the original for the id of a correction', async () => {
      const originalId = await addRecord(range.from);
      const id = await addCorrection(originalId);

      const { records } = await cook.callRoute('getRecord', {
        params: { id },
        query: { siteId: site.id },
      });

      expect(records.map((record) => record.id)).toEqual([originalId, id]);
    });

    test('listRecords refuses a user of another site', async () => {
      const { otherCook } = await createOtherSiteCook();

      await expect(
        otherCook.callRoute('listRecords', { query: { siteId: site.id, ...range } }),
      ).rejects.toMatchObject({ code: 'site_forbidden' });
    });

    test("getRecord does not find another site's record", async () => {
      const id = await addRecord(range.from);
      const { otherSite, otherCook } = await createOtherSiteCook();

      await expect(
        otherCook.callRoute('getRecord', { params: { id }, query: { siteId: otherSite.id } }),
      ).rejects.toMatchObject({ code: 'not_found' });
    });
  });

  describe('photos', () => {
    const photo = createJpeg(LIMITS.photoPixels, 1200);
    let id: string;

    beforeEach(() => {
      id = generateId();
    });

    function uploadPhoto(body: Uint8Array, user = cook, siteId = site.id) {
      return user.callRoute('uploadPhoto', { query: { id, siteId }, body });
    }

    test('serves a photo to a colleague at the site', async () => {
      await uploadPhoto(photo);
      const colleague = await contract.createUser(site);

      expect(await colleague.callRoute('getPhoto', { params: { id } })).toEqual(photo);
    });

    test('accepts a repeated upload and keeps the first', async () => {
      await uploadPhoto(photo);

      await uploadPhoto(createJpeg(10, 10));

      expect(await cook.callRoute('getPhoto', { params: { id } })).toEqual(photo);
    });

    test('does not serve a photo to a user of another site', async () => {
      await uploadPhoto(photo);
      const { otherCook } = await createOtherSiteCook();

      await expect(otherCook.callRoute('getPhoto', { params: { id } })).rejects.toMatchObject({
        code: 'not_found',
      });
    });

    test("refuses the id of another site's photo", async () => {
      await uploadPhoto(photo);
      const { otherSite, otherCook } = await createOtherSiteCook();

      await expect(uploadPhoto(photo, otherCook, otherSite.id)).rejects.toMatchObject({
        code: 'already_exists',
      });
    });

    test('refuses an upload to a site that the user cannot access', async () => {
      const { otherCook } = await createOtherSiteCook();

      await expect(uploadPhoto(photo, otherCook)).rejects.toMatchObject({ code: 'site_forbidden' });
    });

    test.each([
      ['a PNG', Uint8Array.of(0x89, 0x50, 0x4e, 0x47), 'invalid_file'],
      ['a truncated JPEG', photo.slice(0, 12), 'invalid_file'],
      ['a JPEG of 1601 px', createJpeg(1200, LIMITS.photoPixels + 1), 'payload_too_large'],
      ['a JPEG over 5 MB', createJpeg(10, 10, LIMITS.photoBytes + 1), 'payload_too_large'],
    ])('refuses %s', async (_name, bytes, code) => {
      await expect(uploadPhoto(bytes)).rejects.toMatchObject({ code });
    });
  });
});

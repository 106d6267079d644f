import { assertPhotoSite, assertValidPhoto, DomainError } from '@lidmark/domain';
import { and, eq, inArray } from 'drizzle-orm';
import { photos } from '../database/schema';
import type { UserContext } from '../http/routeTypes';
import { listAccessibleSites } from '../sites/siteAccess';

/** The first upload of an id is final, so the evidence of a record cannot be replaced. */
export async function insertPhoto(
  { database, user, now }: UserContext,
  { id, siteId, bytes }: { id: string; siteId: string; bytes: Uint8Array },
): Promise<void> {
  assertValidPhoto(bytes);
  await database
    .insert(photos)
    .values({ id, siteId, uploadedBy: user.id, uploadedAt: now, content: Buffer.from(bytes) })
    .onConflictDoNothing();
  const [stored] = await database
    .select({ siteId: photos.siteId })
    .from(photos)
    .where(eq(photos.id, id));
  assertPhotoSite(id, stored?.siteId, siteId);
}

/** A photo of a site that the user cannot access is `not_found`, like one that does not exist. */
export async function readPhoto(context: UserContext, id: string): Promise<Uint8Array> {
  const siteIds = (await listAccessibleSites(context)).map((site) => site.id);
  const [photo] = await context.database
    .select({ content: photos.content })
    .from(photos)
    .where(and(eq(photos.id, id), inArray(photos.siteId, siteIds)));
  if (!photo) throw new DomainError('not_found', `Photo ${id} does not exist`);
  return photo.content;
}

import {
  addCalendarDays,
  applyMutation,
  createRowMaps,
  getSiteDate,
  MINUTE_MS,
  putRows,
  requireRow,
  toInstant,
  type CatalogItem,
  type MutationIntent,
  type Site,
  type User,
} from '@lidmark/domain';
import { SeededRandom } from './SeededRandom';

export const HISTORY_DAY_COUNT = 30;
export const CLOSED_DAYS_AGO = 16;

/** One site's rows, built by applying real mutations at times up to `now`. */
export class DemoKitchen {
  readonly rows = createRowMaps();
  readonly random: SeededRandom;
  readonly site: Site;
  readonly manager: User;
  readonly now: number;
  private readonly cooks: User[];

  constructor(site: Site, users: User[], now: number) {
    const team = users.filter(
      (user) =>
        user.siteIds.includes(site.id) && user.status === 'active' && !user.mustChangePassword,
    );
    const manager = team.find((user) => user.role === 'manager');
    if (!manager) throw new Error(`Site ${site.name} has no manager`);
    this.random = new SeededRandom(parseInt(site.id.slice(0, 8), 16));
    this.site = site;
    this.manager = manager;
    this.now = now;
    this.cooks = team.filter((user) => user.role !== 'admin');
  }

  applyIntent(actor: User, at: number, intent: MutationIntent): void {
    if (at > this.now) throw new Error(`${intent.type} at ${at} is later than now ${this.now}`);
    const { rows, site } = this;
    const context = { actor, zone: site, rows, now: at, claimLabelCode: (code: string) => code };
    const mutation = { ...intent, id: this.random.drawId(), siteId: site.id, occurredAt: at };
    putRows(rows, applyMutation(context, mutation));
  }

  drawCook(): User {
    return this.random.drawElement(this.cooks);
  }

  getDate(daysAgo: number): string {
    return addCalendarDays(getSiteDate(this.now, this.site), -daysAgo);
  }

  getInstant(daysAgo: number, timeOfDay: string): number {
    return toInstant(this.getDate(daysAgo), timeOfDay, this.site);
  }

  /** Returns a time from 07:00 to 11:30, when the kitchen prepares food and takes deliveries. */
  drawMorningInstant(daysAgo: number): number {
    return this.getInstant(daysAgo, '07:00') + this.random.drawInteger(0, 54) * 5 * MINUTE_MS;
  }

  /** The days before today on which the kitchen was open, as days ago, oldest first. */
  listPastOpenDays(): number[] {
    return Array.from(
      { length: HISTORY_DAY_COUNT },
      (_, index) => HISTORY_DAY_COUNT - index,
    ).filter((daysAgo) => daysAgo !== CLOSED_DAYS_AGO);
  }

  getItem(name: string): CatalogItem {
    const item = [...this.rows.items.values()].find((candidate) => candidate.name === name);
    if (!item) throw new Error(`Site ${this.site.name} has no item named ${name}`);
    return item;
  }

  getBatch(batchId: string) {
    return requireRow(this, 'batches', batchId);
  }
}

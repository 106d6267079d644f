import type { DateRange, ReportType, RowChanges, Site } from '@lidmark/domain';
import { parseCsvRows } from '../../support/reports/parseCsvRows';
import type { RowOwner } from '../../support/reports/reportRows';
import type { SiteFields } from './ContractBackend';
import type { Contract, ContractUser } from './describeContract';

/** A new site with a manager who reads its reports for `range`. */
export class ReportFixture {
  readonly owner: RowOwner;

  private constructor(
    private readonly contract: Contract,
    readonly site: Site,
    readonly manager: ContractUser,
    readonly range: DateRange,
  ) {
    this.owner = { siteId: site.id, userId: manager.id };
  }

  static async createFixture(contract: Contract, range: DateRange, siteFields?: SiteFields) {
    const site = await contract.createSite(siteFields);
    const manager = await contract.createUser(site, { role: 'manager', displayName: 'Mia Kaur' });
    return new ReportFixture(contract, site, manager, range);
  }

  get query() {
    return { siteId: this.site.id, ...this.range };
  }

  seedRows(rows: RowChanges) {
    return this.contract.backend.seedRows(this.site.orgId, rows);
  }

  readPreview(type: ReportType) {
    return this.manager.callRoute('previewReport', { params: { type }, query: this.query });
  }

  /** Returns each headline figure's value, keyed by its label. */
  async readFigures(type: ReportType) {
    const { figures } = await this.readPreview(type);
    return Object.fromEntries(figures.map(({ label, value }) => [label, value]));
  }

  readCsvBytes(type: ReportType) {
    return this.manager.callRoute('exportReport', { params: { type }, query: this.query });
  }

  async readCsvRows(type: ReportType) {
    return parseCsvRows(await this.readCsvBytes(type));
  }
}

import type { BatchLookup, SiteZone } from '@lidmark/domain';
import { BatchHistory } from './BatchHistory';
import { BatchFacts, BatchSummary } from './BatchSummary';
import { LabelBanners } from './LabelBanners';
import { StatusBanner } from './StatusBanner';

interface BatchBodyProps extends BatchLookup {
  zone: SiteZone;
  canPrint: boolean;
}

export function BatchBody({ batch, item, isCoolingFailed, zone, canPrint }: BatchBodyProps) {
  return (
    <>
      <StatusBanner batch={batch} item={item} isCoolingFailed={isCoolingFailed} zone={zone} />
      <LabelBanners batch={batch} item={item} canPrint={canPrint} />
      <BatchSummary batch={batch} item={item} zone={zone} />
      <BatchHistory batch={batch} zone={zone} />
      <BatchFacts batch={batch} zone={zone} />
    </>
  );
}

import { calculateExpiry, getSiteDate } from '@lidmark/domain';
import { useNow } from '../../hooks/useNow';
import { useDatingRules } from '../../hooks/useRows';
import { DayDot } from '../ui';

/** The use-by day of a batch that is prepared now. */
export function UseByDot({ shelfLifeMinutes }: { shelfLifeMinutes: number }) {
  const now = useNow();
  const rules = useDatingRules();
  const expiresAt = calculateExpiry(now, shelfLifeMinutes, rules);
  return <DayDot date={getSiteDate(expiresAt, rules.zone)} today={getSiteDate(now, rules.zone)} />;
}

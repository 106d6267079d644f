import { summarizeChecks } from '@lidmark/domain';
import { useCurrentDayLog } from './useDayLog';

export function useOverdueCheckCount(): number {
  return summarizeChecks(useCurrentDayLog().checks).overdue;
}

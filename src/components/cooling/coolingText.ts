import {
  formatTemperatureLimit,
  getSiteTimeOfDay,
  isCoolingOverdue,
  MINUTE_MS,
  type CoolingProgress,
  type CoolingRule,
  type Site,
} from '@lidmark/domain';
import { formatDuration } from '../../utils/formatTime';

export const COOLING_RULE_NAMES: Record<CoolingRule, string> = {
  singleStage: 'One stage',
  twoStage: 'Two stages',
};

/** Formats as `8 °C by 11:47`. */
export function describeCoolingTarget({ target, deadline }: CoolingProgress, site: Site): string {
  const limit = formatTemperatureLimit(target.maxC, site.temperatureUnit);
  return `${limit} by ${getSiteTimeOfDay(deadline, site)}`;
}

/** Formats as `1 h 5 min left` or `12 min overdue`. */
export function describeCountdown(progress: CoolingProgress, now: number): string {
  const { log, deadline } = progress;
  if (isCoolingOverdue(progress, now)) return `${formatDuration(now - deadline)} overdue`;
  // `now` is the last minute tick, which can be earlier than the start.
  const currentMinute = Math.floor(Math.max(now, log.startedAt) / MINUTE_MS);
  const minuteCount = Math.floor(deadline / MINUTE_MS) - currentMinute;
  if (minuteCount < 60) return `${minuteCount} min left`;
  const hours = `${Math.floor(minuteCount / 60)} h`;
  return minuteCount % 60 === 0 ? `${hours} left` : `${hours} ${minuteCount % 60} min left`;
}

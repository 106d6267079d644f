import { getSiteTimeOfDay, type SiteZone } from '@lidmark/domain';

function getDayPeriod(timeOfDay: string): string {
  if (timeOfDay < '04:00' || timeOfDay >= '18:00') return 'evening';
  return timeOfDay < '12:00' ? 'morning' : 'afternoon';
}

/** Formats as `Good morning, Mia`, by the site's clock. */
export function formatGreeting(displayName: string, now: number, zone: SiteZone): string {
  const [firstName] = displayName.trim().split(/\s+/);
  return `Good ${getDayPeriod(getSiteTimeOfDay(now, zone))}, ${firstName}`;
}

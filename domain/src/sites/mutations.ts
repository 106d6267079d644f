import { z } from 'zod';
import { assertManager } from '../accounts/permissions';
import { dateSchema } from '../common';
import { defineMutation, getSiteSettings } from '../mutations/defineMutation';
import { changeWorkingDayEnd, getWorkingDayRules } from '../records/workingDay';
import { siteSettingsSchema } from './schema';

export const siteMutations = {
  'site.updateSettings': defineMutation({
    payload: siteSettingsSchema
      .pick({ datingMode: true, coolingRule: true, workingDayEnd: true })
      .partial(),
    listWrittenRows: (_payload, siteId) => [{ table: 'siteSettings', id: siteId }],
    apply({ actor, rows, siteId, zone, occurredAt, now }, changes) {
      assertManager(actor);
      const previous = getSiteSettings(rows, siteId);
      const settings = { ...previous, ...changes, updatedAt: now };
      const dayEnds = changeWorkingDayEnd(
        getWorkingDayRules(previous, zone),
        settings.workingDayEnd,
        // A change from an offline phone must not reach the days that ended before it arrived.
        Math.max(occurredAt, now),
      );
      const previousCoolingRule =
        settings.coolingRule === previous.coolingRule
          ? previous.previousCoolingRule
          : { rule: previous.coolingRule, replacedAt: occurredAt };
      return { siteSettings: [{ ...settings, ...dayEnds, previousCoolingRule }] };
    },
  }),

  'site.setClosedDates': defineMutation({
    payload: z.object({ dates: z.array(dateSchema).min(1).max(366), isClosed: z.boolean() }),
    listWrittenRows: (_payload, siteId) => [{ table: 'siteSettings', id: siteId }],
    apply({ actor, rows, siteId, now }, { dates, isClosed }) {
      assertManager(actor);
      const settings = getSiteSettings(rows, siteId);
      const closedDates = isClosed
        ? [...new Set([...settings.closedDates, ...dates])].sort()
        : settings.closedDates.filter((date) => !dates.includes(date));
      return { siteSettings: [{ ...settings, closedDates, updatedAt: now }] };
    },
  }),
};

import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  timeOfDaySchema,
  timestampSchema,
  utcOffsetsSchema,
} from '../common';

export const organizationSchema = z.object({
  id: idSchema,
  name: z.string(),
  licenceNumber: z.string(),
  createdAt: timestampSchema,
});
export type Organization = z.infer<typeof organizationSchema>;

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const siteSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  /** IANA time zone name. */
  timezone: z.string(),
  /** Before a change of `timezone`, these are the offsets of the zone that applied then. */
  utcOffsets: utcOffsetsSchema,
  /** ISO 4217 code. */
  currency: z.string(),
  /** For display and entry only: temperatures are stored in °C. */
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
});
export type Site = z.infer<typeof siteSchema>;

export const DATING_MODES = ['elapsed', 'dayCount'] as const;
export type DatingMode = (typeof DATING_MODES)[number];

export const COOLING_RULES = ['singleStage', 'twoStage'] as const;
export type CoolingRule = (typeof COOLING_RULES)[number];

/** The settings that a manager can change offline. `id` equals `siteId`. */
export const siteSettingsSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  datingMode: z.enum(DATING_MODES),
  coolingRule: z.enum(COOLING_RULES),
  /** Lets a phone that has not synced since the change start a log under the rule it shows. */
  previousCoolingRule: z
    .object({ rule: z.enum(COOLING_RULES), replacedAt: timestampSchema })
    .nullable(),
  workingDayEnd: timeOfDaySchema,
  /** Each applies up to and including `lastDate`, ascending, so a change never moves past days. */
  earlierDayEnds: z.array(z.object({ lastDate: dateSchema, workingDayEnd: timeOfDaySchema })),
  /** Working days without checks, in ascending order. */
  closedDates: z.array(dateSchema),
  updatedAt: timestampSchema,
});
export type SiteSettings = z.infer<typeof siteSettingsSchema>;

/** The settings of a site that has no stored settings row. */
export function createDefaultSiteSettings(siteId: string): SiteSettings {
  return {
    id: siteId,
    siteId,
    datingMode: 'elapsed',
    coolingRule: 'singleStage',
    previousCoolingRule: null,
    workingDayEnd: '04:00',
    earlierDayEnds: [],
    closedDates: [],
    updatedAt: 0,
  };
}

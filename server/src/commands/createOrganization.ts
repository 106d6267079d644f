import { parseArgs } from 'node:util';
import { emailSchema, nameSchema, shortTextSchema, TEMPERATURE_UNITS } from '@lidmark/domain';
import { z } from 'zod';
import { createOrganization, type NewOrganization } from '../accounts/createOrganization';
import { isTimezone } from '../sites/utcOffsets';
import { exitWithError } from './exitWithError';
import { runWithDatabase } from './runWithDatabase';

const USAGE = `Usage: npm run create-organization -- --name NAME --site-name NAME --timezone ZONE
  --currency CODE --admin-name NAME --admin-email ADDRESS
  [--licence-number TEXT] [--temperature-unit C|F]`;

const optionsSchema = z.object({
  name: nameSchema,
  'licence-number': shortTextSchema.default(''),
  'site-name': nameSchema,
  timezone: z.string().refine(isTimezone, 'Expected an IANA time zone, such as Europe/London'),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code, such as GBP'),
  'temperature-unit': z.enum(TEMPERATURE_UNITS).default('C'),
  'admin-name': nameSchema,
  'admin-email': emailSchema,
});

function parseOptions(): NewOrganization {
  const { values } = parseArgs({
    options: Object.fromEntries(
      optionsSchema.keyof().options.map((name) => [name, { type: 'string' as const }]),
    ),
  });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(`${z.prettifyError(error)}\n\n${USAGE}`);
  return {
    organization: { name: options.name, licenceNumber: options['licence-number'] },
    site: {
      name: options['site-name'],
      timezone: options.timezone,
      currency: options.currency,
      temperatureUnit: options['temperature-unit'],
    },
    administrator: { displayName: options['admin-name'], email: options['admin-email'] },
  };
}

async function runCommand(): Promise<void> {
  const fields = parseOptions();
  const { temporaryPassword } = await runWithDatabase((database) =>
    createOrganization(database, fields, Date.now()),
  );
  process.stdout.write(
    `Created ${fields.organization.name} with the site ${fields.site.name}.\n` +
      `Administrator: ${fields.administrator.email}\n` +
      `Temporary password: ${temporaryPassword}\n`,
  );
}

runCommand().catch(exitWithError);

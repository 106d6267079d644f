import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@lidmark/domain';
import { z } from 'zod';
import type { AuditEvent } from '../audit/auditEvents';
import { readAuditEvents } from '../audit/readAuditEvents';
import { finishRestore } from '../restore/finishRestore';
import { exitWithError } from './exitWithError';
import { runWithDatabase } from './runWithDatabase';

const USAGE = `Usage: npm run finish-restore -- --backup-time TIME --log-file FILE [--log-file FILE]...
       npm run finish-restore -- --backup-time TIME --without-logs`;

/** Covers a difference between the clocks of the backup host and the instances. */
const CLOCK_MARGIN_MS = MINUTE_MS;

const EVENT_DESCRIPTIONS: Record<AuditEvent['type'], string> = {
  accessChanged: 'status, role, permissions and sites reapplied',
  passwordChanged: 'replaced password removed; needs a password reset',
  emailChanged: 'disabled until an administrator enters the new e-mail address',
  anonymised: 'anonymised again',
};

const optionsSchema = z
  .object({
    'backup-time': z.iso
      .datetime({
        offset: true,
        error: 'Expected a time with a zone, such as 2027-01-10T02:00:00Z',
      })
      .transform(Date.parse)
      .refine((time) => time <= Date.now(), 'Expected a time in the past'),
    'log-file': z.array(z.string()).default([]),
    'without-logs': z.boolean().default(false),
  })
  .refine((options) => options['without-logs'] === (options['log-file'].length === 0), {
    message: 'Expected either --log-file or --without-logs',
  });

function parseOptions() {
  const { values } = parseArgs({
    options: {
      'backup-time': { type: 'string' },
      'log-file': { type: 'string', multiple: true },
      'without-logs': { type: 'boolean' },
    },
  });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(`${z.prettifyError(error)}\n\n${USAGE}`);
  return { backupTime: options['backup-time'], logFiles: options['log-file'] };
}

async function runCommand(): Promise<void> {
  const { backupTime, logFiles } = parseOptions();
  const events = await readAuditEvents(logFiles, backupTime - CLOCK_MARGIN_MS);
  const result = await runWithDatabase((database) => finishRestore(database, events, Date.now()));

  const lines = [
    'Changed the epoch of every organization and ended every session.',
    logFiles.length === 0
      ? 'No log was read: administrators must repeat the account changes made after the backup.'
      : `Account changes reapplied: ${result.reappliedEvents.length}`,
    ...result.reappliedEvents.map(
      ({ userId, type }) => `User ${userId}: ${EVENT_DESCRIPTIONS[type]}`,
    ),
    ...result.missingUserIds.map((userId) => `User ${userId}: not in the backup`),
    ...result.organizationsWithoutAdministrator.map(
      ({ id, name }) => `Organization ${id} (${name}) has no active administrator`,
    ),
  ];
  process.stdout.write(`${lines.join('\n')}\n`);
}

runCommand().catch(exitWithError);

import { open } from 'node:fs/promises';
import { z } from 'zod';
import { auditEventSchema, type AuditEvent } from './auditEvents';

const auditLineSchema = z.object({ time: z.number(), audit: auditEventSchema });

function parseAuditLine(line: string, location: string) {
  try {
    return auditLineSchema.parse(JSON.parse(line));
  } catch (cause) {
    throw new Error(`${location} is not a complete audit line in the server's format`, { cause });
  }
}

async function readAuditLines(logFile: string) {
  const auditLines = [];
  let lineNumber = 0;
  let isServerLog = false;
  for await (const line of (await open(logFile)).readLines()) {
    lineNumber += 1;
    isServerLog ||= line.startsWith('{"level":');
    if (line.includes('"audit":'))
      auditLines.push(parseAuditLine(line, `${logFile}:${lineNumber}`));
  }
  // A compressed or reformatted log would otherwise pass for one without account changes.
  if (!isServerLog) throw new Error(`${logFile} holds no JSON line of a server log`);
  return auditLines;
}

/** Reads the events from `startTime` on out of the logs of all instances, oldest first. */
export async function readAuditEvents(
  logFiles: string[],
  startTime: number,
): Promise<AuditEvent[]> {
  return (await Promise.all(logFiles.map(readAuditLines)))
    .flat()
    .filter(({ time }) => time >= startTime)
    .sort((left, right) => left.time - right.time)
    .map(({ audit }) => audit);
}

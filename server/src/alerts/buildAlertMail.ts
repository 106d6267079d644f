import { formatCount, formatSiteTime, type Site } from '@lidmark/domain';
import type { Mail } from '../mail/mailer';
import type { CheckAlert } from './checkAlerts';

const KIND_NAMES = { failed: 'Failed', missed: 'Missed' };

function buildSubject(alerts: CheckAlert[], site: Site): string {
  const [firstAlert] = alerts;
  if (firstAlert && alerts.length === 1) {
    return `${KIND_NAMES[firstAlert.kind]} check at ${site.name}: ${firstAlert.target}`;
  }
  const countTexts = Object.keys(KIND_NAMES).flatMap((kind) => {
    const count = alerts.filter((alert) => alert.kind === kind).length;
    return count === 0 ? [] : [formatCount(count, `${kind} check`)];
  });
  return `${countTexts.join(' and ')} at ${site.name}`;
}

function describeAlert({ kind, target, at, details }: CheckAlert, site: Site): string {
  const timeText = formatSiteTime(at, site, 'EEE d MMM, HH:mm');
  return [`${KIND_NAMES[kind]}: ${target}, ${timeText}`, ...details].join('\n');
}

/** Builds one mail for all of `alerts`. */
export function buildAlertMail(to: string, site: Site, alerts: CheckAlert[]): Mail {
  const hasMissedCheck = alerts.some(({ kind }) => kind === 'missed');
  const paragraphs = [
    `This needs a look at ${site.name}.`,
    ...alerts.map((alert) => describeAlert(alert, site)),
    ...(hasMissedCheck
      ? ['A check that was logged on an offline phone shows as missed until that phone syncs.']
      : []),
    'Open Records in Lidmark for the details. You can turn these e-mails off in Settings.',
  ];
  return { to, subject: buildSubject(alerts, site), text: `${paragraphs.join('\n\n')}\n` };
}

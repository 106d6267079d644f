import { isCheckOpen, summarizeChecks, type Check } from '@lidmark/domain';
import { router } from 'expo-router';
import { useCurrentDayLog } from '../../hooks/useDayLog';
import { useSite } from '../../hooks/useSession';
import { Button, ListGroup, ListItem, SectionHeader } from '../ui';
import { describeDueCheck, RECORD_TYPE_TEXT } from './recordText';
import { useCheckRound } from './useCheckRound';

const VISIBLE_CHECK_COUNT = 3;

function openRecords(check?: Check): void {
  router.navigate(check ? `/records?tab=${check.type}` : '/records');
}

/** Shown when no check is open: what was missed, or else what comes next. */
function IdleChecklistRow({ checks }: { checks: Check[] }) {
  const site = useSite();
  const missedChecks = checks.filter(({ status }) => status === 'missed');
  const nextCheck = checks.find(({ status }) => status === 'upcoming');
  const idleTitle = nextCheck ? 'Nothing due right now' : 'All done for today';
  return (
    <ListItem
      icon={missedChecks.length > 0 ? 'alert-circle-outline' : 'checkmark-done-outline'}
      title={missedChecks.length > 0 ? `${missedChecks.length} missed today` : idleTitle}
      subtitle={nextCheck && `Next: ${nextCheck.target} · ${describeDueCheck(nextCheck, site)}`}
      onPress={() => openRecords(missedChecks[0] ?? nextCheck)}
    />
  );
}

/** Home's overdue checks, or the due ones when none is overdue. Empty on a day without checks. */
export function OverdueChecksSection() {
  const site = useSite();
  const { checks } = useCurrentDayLog();
  const { checkSheet, openCheck } = useCheckRound(checks);
  const { done, total, overdue } = summarizeChecks(checks);
  const openChecks = checks.filter(
    overdue > 0 ? ({ status }) => status === 'overdue' : isCheckOpen,
  );
  const hiddenChecks = openChecks.slice(VISIBLE_CHECK_COUNT);

  return (
    <>
      {total > 0 && (
        <>
          <SectionHeader
            title={overdue > 0 ? 'Overdue checks' : 'Checks'}
            detail={`${done} of ${total} done today`}
          />
          <ListGroup>
            {openChecks.slice(0, VISIBLE_CHECK_COUNT).map((check) => (
              <ListItem
                key={check.key}
                icon={RECORD_TYPE_TEXT[check.type].icon}
                title={check.target}
                subtitle={describeDueCheck(check, site)}
                subtitleColor={overdue > 0 ? 'danger' : 'textSecondary'}
                onPress={() => openRecords(check)}
                action={
                  <Button
                    label="Log"
                    accessibilityLabel={`Log ${check.target}`}
                    isCompact
                    onPress={() => openCheck(check)}
                  />
                }
              />
            ))}
            {hiddenChecks.length > 0 && (
              <ListItem
                title={`${hiddenChecks.length} more ${overdue > 0 ? 'overdue' : 'due'}`}
                onPress={() => openRecords(hiddenChecks[0])}
              />
            )}
            {openChecks.length === 0 && <IdleChecklistRow checks={checks} />}
          </ListGroup>
        </>
      )}
      {checkSheet}
    </>
  );
}

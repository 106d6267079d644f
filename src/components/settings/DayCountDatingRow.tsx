import { calculateExpiry, MINUTES_PER_DAY, type DatingMode } from '@lidmark/domain';
import { useState } from 'react';
import { useDispatch } from '../../hooks/useDispatch';
import { useNow } from '../../hooks/useNow';
import { useSiteSettings } from '../../hooks/useRows';
import { useSite } from '../../hooks/useSession';
import { formatDayAndTime } from '../../utils/formatTime';
import { showToast } from '../../utils/showToast';
import { AppText, ConfirmSheet, ListGroup, ListItem, SwitchRow } from '../ui';

const EXAMPLE_DAY_COUNT = 7;

const TEXT_BY_MODE: Record<DatingMode, { state: string; rule: string }> = {
  dayCount: {
    state: 'on',
    rule: 'For shelf lives in whole days, the prep day is day 1 and the food lasts to the end of the last day.',
  },
  elapsed: { state: 'off', rule: 'Shelf lives count exact time, so 3 days is 72 hours from prep.' },
};

/** For managers. It changes the dates on every new label, so it asks first, with an example. */
export function DayCountDatingRow() {
  const site = useSite();
  const now = useNow();
  const dispatchMutations = useDispatch();
  const { datingMode } = useSiteSettings();
  const [nextMode, setNextMode] = useState<DatingMode | null>(null);

  function formatExample(mode: DatingMode): string {
    const rules = { datingMode: mode, zone: site };
    return formatDayAndTime(
      calculateExpiry(now, EXAMPLE_DAY_COUNT * MINUTES_PER_DAY, rules),
      now,
      site,
    );
  }

  async function saveMode(mode: DatingMode) {
    if (!(await dispatchMutations({ type: 'site.updateSettings', payload: { datingMode: mode } })))
      return;
    setNextMode(null);
    showToast({ message: `Day-count dating is ${TEXT_BY_MODE[mode].state}` });
  }

  return (
    <>
      <SwitchRow
        title="Day-count dating"
        subtitle={`At ${site.name}, the prep day counts as day 1, as in the US Food Code`}
        value={datingMode === 'dayCount'}
        onChange={(isOn) => setNextMode(isOn ? 'dayCount' : 'elapsed')}
      />
      {nextMode && (
        <ConfirmSheet
          isOpen
          onClose={() => setNextMode(null)}
          title={`Turn ${TEXT_BY_MODE[nextMode].state} day-count dating?`}
          message={TEXT_BY_MODE[nextMode].rule}
          confirmLabel={`Turn ${TEXT_BY_MODE[nextMode].state}`}
          onConfirm={() => saveMode(nextMode)}
        >
          <AppText variant="subheading">Use-by of a {EXAMPLE_DAY_COUNT}-day item made now</AppText>
          <ListGroup>
            <ListItem
              title="Before"
              value={formatExample(nextMode === 'dayCount' ? 'elapsed' : 'dayCount')}
            />
            <ListItem title="After" value={formatExample(nextMode)} />
          </ListGroup>
          <AppText variant="caption" color="textSecondary">
            This applies to new labels at {site.name}. Printed labels keep their dates.
          </AppText>
        </ConfirmSheet>
      )}
    </>
  );
}

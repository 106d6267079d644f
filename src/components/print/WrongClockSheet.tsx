import { formatSiteTime, getSiteTimeOfDay } from '@lidmark/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSession';
import { runAction } from '../../utils/runAction';
import { showToast } from '../../utils/showToast';
import { AlertBanner, AppText, Button, Card, FormSheet } from '../ui';

/** Closes by itself once the clock agrees with the server's or, offline, is confirmed. */
export function WrongClockSheet({ onClose }: { onClose: () => void }) {
  const { isClockWrong, sync, syncNow } = useAppRuntime();
  const site = useSite();
  const now = useNow();
  const { value: isWrong, updateValue } = useStore(isClockWrong);
  const isOffline = useStore(sync, (state) => state.failure === 'offline');
  const [hasChecked, setHasChecked] = useState(false);

  useEffect(() => {
    if (isWrong) return;
    onClose();
    showToast({ message: 'You can print again' });
  }, [isWrong, onClose]);

  async function checkClock() {
    await syncNow();
    setHasChecked(true);
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title="This phone’s clock is wrong"
      footer={
        isOffline ? (
          <Button
            label="This date and time are right"
            onPress={() => runAction(() => updateValue(() => false))}
          />
        ) : (
          <Button label="Check again" onPress={checkClock} />
        )
      }
    >
      <Card>
        <AppText color="textSecondary" align="center">
          {`This phone’s time at ${site.name}`}
        </AppText>
        <AppText variant="figure" align="center">
          {getSiteTimeOfDay(now, site)}
        </AppText>
        <AppText variant="subheading" align="center">
          {formatSiteTime(now, site, 'EEEE d MMMM yyyy')}
        </AppText>
      </Card>
      <AppText align="center">
        Labels would show the wrong dates, so nothing was printed. Turn on automatic date and time
        in the phone’s settings.
      </AppText>
      {isOffline && (
        <AlertBanner
          tone="warning"
          title="Can’t check while offline"
          message="Compare the date and time above with the kitchen clock."
        />
      )}
      {!isOffline && hasChecked && <AlertBanner title="Still more than 5 minutes out" />}
    </FormSheet>
  );
}

import {
  getBatchStatus,
  getFinalState,
  getSiteDate,
  getSiteTimeOfDay,
  listMissingAllergens,
  type Batch,
  type BatchLookup,
  type FinalState,
  type SiteZone,
} from '@lidmark/domain';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import { usePersonNames } from '../../hooks/useSession';
import { formatDayAndTime, formatDuration } from '../../utils/formatTime';
import { AlertBanner } from '../ui';
import { openBatch } from './BatchRow';
import { describeUseBy, REASON_NAMES } from './batchText';

interface FinalStateBannerProps {
  batch: Batch;
  finalState: FinalState;
  zone: SiteZone;
}

function FinalStateBanner({ batch, finalState, zone }: FinalStateBannerProps) {
  const { status, discardReason, replacedById, userId, at } = finalState;
  const closure = `${formatDayAndTime(at, useNow(), zone)} by ${usePersonNames()(userId)}`;
  const conflictNote = batch.inheritedState ? ' That was before this label was made.' : '';

  if (replacedById !== null && batch.inheritedState) {
    return (
      <AlertBanner
        title="This food was labelled twice"
        message={`It had already been relabelled ${closure}. Compare both labels and go by the earlier use-by.`}
        action={{ label: 'Open the other batch', onPress: () => openBatch(replacedById) }}
      />
    );
  }
  if (replacedById !== null) {
    return (
      <AlertBanner
        tone="warning"
        icon="swap-horizontal"
        title="Replaced by a newer label"
        message={`Relabelled ${closure}. Don’t go by this one.`}
        action={{ label: 'Open the new batch', onPress: () => openBatch(replacedById) }}
      />
    );
  }
  if (status === 'used' || discardReason === 'alreadyUsed') {
    return (
      <AlertBanner
        tone="neutral"
        icon="checkmark-done"
        title="Used up"
        message={`Marked ${closure}.${conflictNote}`}
      />
    );
  }
  return (
    <AlertBanner
      isSolid={discardReason === 'recalled'}
      icon="trash"
      title={`Discarded: ${REASON_NAMES[discardReason ?? 'other'].toLowerCase()}`}
      message={`Do not use. Marked ${closure}.${conflictNote}`}
    />
  );
}

/** Says at a glance whether the food may be used. */
export function StatusBanner({
  batch,
  item,
  isCoolingFailed,
  zone,
}: BatchLookup & { zone: SiteZone }) {
  const now = useNow();
  const isClockWrong = useStore(useAppRuntime().isClockWrong, (state) => state.value);
  const { expiresAt } = batch;
  const finalState = getFinalState(batch);
  if (finalState) return <FinalStateBanner batch={batch} finalState={finalState} zone={zone} />;

  const useBy = describeUseBy(expiresAt, now, zone);
  if (getBatchStatus(batch, now) === 'expired') {
    return <AlertBanner isSolid title={useBy} message="Do not use. Discard it now." />;
  }
  if (isCoolingFailed) {
    return (
      <AlertBanner
        isSolid
        icon="thermometer"
        title="Failed its cooling check"
        message="Ask a manager before you use it."
      />
    );
  }
  if (isClockWrong) {
    return (
      <AlertBanner
        tone="warning"
        icon="time"
        title="This phone’s clock is wrong"
        message="It can’t tell if this is in date. Check the use-by against the kitchen clock."
      />
    );
  }
  // A reassuring banner must not sit beside the warning for a missing allergen.
  if (listMissingAllergens(batch, item).length > 0) return null;

  return getSiteDate(expiresAt, zone) === getSiteDate(now, zone) ? (
    <AlertBanner
      tone="warning"
      icon="time"
      title="Use today"
      message={`${formatDuration(expiresAt - now)} left, until ${getSiteTimeOfDay(expiresAt, zone)}`}
    />
  ) : (
    <AlertBanner tone="success" title="In date" message={useBy} />
  );
}

import {
  formatLabelCode,
  formatQuantity,
  type Batch,
  type BatchEvent,
  type BatchEventType,
  type FinalState,
  type Notice,
  type SiteZone,
} from '@lidmark/domain';
import { formatDayAndTime } from '../../utils/formatTime';

interface TextContext {
  userId: string;
  now: number;
  zone: SiteZone;
  getPersonName(userId: string): string;
}

const EVENT_NAMES: Record<BatchEventType, string> = {
  printed: 'print',
  received: 'delivery',
  used: 'use',
  partialUse: 'use',
  discarded: 'discard',
  partialDiscard: 'discard',
  adjusted: 'count',
  reprinted: 'reprint',
  opened: 'OPENED label',
  frozen: 'FROZEN label',
  thawed: 'THAWED label',
};

const FINAL_STATE_PHRASES: Record<FinalState['status'], string> = {
  used: 'used it up',
  discarded: 'discarded it',
  replaced: 'given it a new label',
};

/** Formats as `use of 2 L`, or `reprint`. */
function describeEvent({ unit }: Batch, { type, quantity, successorId }: BatchEvent): string {
  const hasAmount = quantity !== undefined && successorId === undefined;
  return hasAmount
    ? `${EVENT_NAMES[type]} of ${formatQuantity(quantity, unit)}`
    : EVENT_NAMES[type];
}

export function describeNotice(notice: Notice, context: TextContext) {
  const { batch, event } = notice;
  const formatInstant = (instant: number) => formatDayAndTime(instant, context.now, context.zone);
  const name = batch.itemNameSnapshot;

  switch (notice.kind) {
    case 'superseded': {
      const { userId, status, at } = notice.finalState;
      const person = userId === context.userId ? 'You' : context.getPersonName(userId);
      const labelAdvice = event.successorId ? ' Take off the label you printed.' : '';
      return {
        title: `${name}: your ${describeEvent(batch, event)} didn’t count`,
        message: `${person} had already ${FINAL_STATE_PHRASES[status]} (${formatInstant(at)}).${labelAdvice}`,
      };
    }
    case 'missingFromSuccessor': {
      const { labelCode, remaining, unit } = notice.successor;
      return {
        title: `${name}: the new label is missing your ${describeEvent(batch, event)}`,
        message: `It was relabelled on another phone. The new batch, ${formatLabelCode(labelCode)}, still shows ${formatQuantity(remaining, unit)}.`,
      };
    }
    case 'wrongLabelCode':
      return {
        title: `${name}: reprint the label`,
        message: `Another batch already had the code you printed, so yours is now ${formatLabelCode(batch.labelCode)}. The old label scans as the wrong food.`,
      };
    case 'lateLabelExpiry':
      return {
        title: `${name}: reprint the label`,
        message: `The use-by on your label is too late. It should be ${formatInstant(batch.expiresAt)}.`,
      };
  }
}

import {
  formatAllergens,
  formatCount,
  formatQuantity,
  type Batch,
  type BatchEvent,
  type BatchEventType,
} from '@lidmark/domain';
import type { IconName } from '../ui';
import { REASON_NAMES } from './batchText';

export const EVENT_ICONS: Record<BatchEventType, IconName> = {
  printed: 'print-outline',
  received: 'cube-outline',
  used: 'restaurant-outline',
  partialUse: 'restaurant-outline',
  discarded: 'trash-outline',
  partialDiscard: 'trash-outline',
  adjusted: 'clipboard-outline',
  reprinted: 'refresh-outline',
  opened: 'open-outline',
  frozen: 'snow-outline',
  thawed: 'water-outline',
};

export function describeEvent(event: BatchEvent, { unit }: Batch): string {
  const { type, copies = 0, correctedAllergens, reason = 'other', quantity } = event;
  // A superseded event took nothing, so it is described by what its author asked for.
  const takenQuantity = event.isSuperseded ? quantity : event.appliedQuantity;
  const amount = takenQuantity === undefined ? 'All' : formatQuantity(takenQuantity, unit);

  switch (type) {
    case 'printed':
      return correctedAllergens
        ? `${formatCount(copies, 'corrected label')} printed: ${formatAllergens(correctedAllergens)}`
        : `${formatCount(copies, 'label')} printed`;
    case 'received':
      return `${formatQuantity(quantity ?? 0, unit)} received`;
    case 'adjusted':
      return `Counted: ${formatQuantity(quantity ?? 0, unit)} left`;
    case 'used':
    case 'partialUse':
      return `${amount} used`;
    case 'discarded':
    case 'partialDiscard':
      if (reason === 'alreadyUsed') return `${amount} already used up`;
      return `${amount} discarded: ${REASON_NAMES[reason].toLowerCase()}`;
    case 'reprinted':
      return 'Reprinted with fresh expiry';
    case 'opened':
    case 'frozen':
    case 'thawed':
      return `${amount} ${type}`;
  }
}

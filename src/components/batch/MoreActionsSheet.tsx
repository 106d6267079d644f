import {
  BATCH_STAGES,
  canStartCooling,
  formatShelfLife,
  getStageShelfLife,
  type BatchAction,
  type BatchStage,
  type BatchWithItem,
} from '@lidmark/domain';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useBatchLabels } from '../../hooks/useBatchLabels';
import { useNow } from '../../hooks/useNow';
import { useRows } from '../../hooks/useRows';
import { FormSheet, OptionTiles, type IconName } from '../ui';
import { describeRemaining, STAGE_VERBS } from './batchText';
import { EVENT_ICONS } from './describeHistory';

interface ActionTile {
  value: BatchStage | 'printCopy' | 'startCooling';
  label: string;
  icon: IconName;
  detail?: string;
}

const COOLING_TILE: ActionTile = {
  value: 'startCooling',
  label: 'Start cooling',
  icon: 'thermometer-outline',
  detail: 'Log a reading',
};

interface MoreActionsSheetProps extends BatchWithItem {
  actions: readonly BatchAction[];
  onSelectStage: (stage: BatchStage) => void;
  onClose: () => void;
}

export function MoreActionsSheet(props: MoreActionsSheetProps) {
  const { batch, item, actions, onSelectStage, onClose } = props;
  const { printCopies } = useBatchLabels();
  const isCoolingOffered = canStartCooling(batch, useRows('coolingLogs').values(), useNow());
  // Every tile closes this sheet, but a second tap can arrive before that render.
  const hasSelectedRef = useRef(false);

  const stageTiles = BATCH_STAGES.filter((stage) => actions.includes(stage)).map((stage) => {
    const shelfLife = getStageShelfLife(item, stage);
    return {
      value: stage,
      label: STAGE_VERBS[stage],
      icon: EVENT_ICONS[stage],
      detail: shelfLife === null ? undefined : `Up to ${formatShelfLife(shelfLife)}`,
    };
  });
  const copyTile: ActionTile = {
    value: 'printCopy',
    label: batch.printCount > 0 ? 'Print another copy' : 'Print a label',
    icon: 'copy-outline',
    detail: 'Same dates and code',
  };

  function handleSelect(value: ActionTile['value']) {
    if (hasSelectedRef.current) return;
    hasSelectedRef.current = true;
    onClose();
    if (value === 'printCopy') void printCopies(batch, 1);
    else if (value === 'startCooling') router.navigate(`/cooling/start?batchId=${batch.id}`);
    else onSelectStage(value);
  }

  return (
    <FormSheet isOpen onClose={onClose} title="More actions" subtitle={describeRemaining(batch)}>
      {stageTiles.length > 0 && (
        <OptionTiles accessibilityLabel="Storage" options={stageTiles} onSelect={handleSelect} />
      )}
      <OptionTiles
        accessibilityLabel="Other actions"
        options={isCoolingOffered ? [copyTile, COOLING_TILE] : [copyTile]}
        onSelect={handleSelect}
      />
    </FormSheet>
  );
}

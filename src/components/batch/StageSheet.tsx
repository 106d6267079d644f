import {
  countContainers,
  formatCount,
  LIMITS,
  type BatchStage,
  type BatchWithItem,
} from '@lidmark/domain';
import { useState } from 'react';
import type { SuccessorChoice } from '../../hooks/useBatchActions';
import { AppText, Button, FormSheet, ListGroup, ListItem, NumberStepper } from '../ui';
import { AmountPicker, useAmountForm } from './amountForm';
import { describeRemaining, STAGE_VERBS } from './batchText';
import { UseByChange } from './UseByChange';

const STAGE_RULES: Record<BatchStage, string> = {
  opened: 'The label says OPENED. Opening never extends the use-by.',
  frozen: 'The label says FROZEN. Once thawed, it has at most the time that is left now.',
  thawed: 'The label says THAWED. Keep it chilled, and don’t freeze it again.',
};

interface StageSheetProps extends BatchWithItem {
  stage: BatchStage;
  onConfirm: (choice: SuccessorChoice) => Promise<void>;
  onClose: () => void;
}

export function StageSheet({ batch, item, stage, onConfirm, onClose }: StageSheetProps) {
  const form = useAmountForm(batch, stage === 'frozen' ? 'all' : 'container');
  const [chosenLabelCount, setChosenLabelCount] = useState<number | null>(null);
  const containerCount = chosenLabelCount ?? countContainers(batch, form.quantity ?? 0);

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={form.isDirty}
      title={STAGE_VERBS[stage]}
      subtitle={describeRemaining(batch)}
      footer={
        <Button
          label={`${STAGE_VERBS[stage]} and print ${formatCount(containerCount, 'label')}`}
          icon="print-outline"
          onPress={() =>
            form.submitAmount((quantity) => onConfirm({ action: stage, quantity, containerCount }))
          }
        />
      }
    >
      <UseByChange batch={batch} item={item} action={stage} />
      <AmountPicker form={form} />
      <ListGroup>
        <ListItem
          title="Labels"
          subtitle="One per container"
          action={
            <NumberStepper
              label="Labels"
              value={containerCount}
              min={1}
              max={LIMITS.copies}
              onChange={setChosenLabelCount}
            />
          }
        />
      </ListGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        {STAGE_RULES[stage]}
      </AppText>
    </FormSheet>
  );
}

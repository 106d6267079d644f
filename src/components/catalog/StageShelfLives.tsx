import {
  BATCH_STAGES,
  formatShelfLife,
  getStageShelfLife,
  type BatchStage,
  type CatalogItem,
} from '@lidmark/domain';
import { useState } from 'react';
import { AppText, Button, Card, ListGroup, ListItem } from '../ui';
import { ShelfLifeField, type ItemFormControl } from './ItemFormFields';

const TITLE = 'Opened, frozen or thawed life';

const STAGE_LABELS: Record<BatchStage, string> = {
  opened: 'After opening',
  frozen: 'In the freezer',
  thawed: 'After thawing',
};

function summarizeStageShelfLives(item: CatalogItem): string {
  return BATCH_STAGES.flatMap((stage) => {
    const minutes = getStageShelfLife(item, stage);
    return minutes === null ? [] : `${formatShelfLife(minutes)} ${stage}`;
  }).join(' · ');
}

interface StageShelfLivesProps {
  control: ItemFormControl;
  original: CatalogItem | undefined;
}

/** The optional shelf lives, collapsed to one row until the user opens it. */
export function StageShelfLives({ control, original }: StageShelfLivesProps) {
  const [isOpen, setIsOpen] = useState(false);
  const summary = original && summarizeStageShelfLives(original);

  if (!isOpen && summary) {
    return (
      <ListGroup>
        <ListItem title={TITLE} subtitle={summary} onPress={() => setIsOpen(true)} />
      </ListGroup>
    );
  }
  if (!isOpen) {
    return (
      <Button label={TITLE} icon="add" variant="dashed" isCompact onPress={() => setIsOpen(true)} />
    );
  }
  return (
    <Card>
      <AppText variant="caption" color="textSecondary">
        For new labels when a batch is opened, frozen or thawed. Leave blank what doesn’t apply.
      </AppText>
      {BATCH_STAGES.map((stage) => (
        <ShelfLifeField
          key={stage}
          control={control}
          name={`${stage}ShelfLifeMinutes`}
          label={STAGE_LABELS[stage]}
        />
      ))}
    </Card>
  );
}

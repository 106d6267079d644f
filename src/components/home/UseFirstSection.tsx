import { listUseFirstBatches, type StockSummary } from '@lidmark/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { BatchRow } from '../batch/BatchRow';
import { Button, ListGroup, ListItem, SectionHeader } from '../ui';

export function UseFirstSection({ summary, limit }: { summary: StockSummary; limit: number }) {
  const batches = useMemo(() => listUseFirstBatches(summary, limit), [summary, limit]);
  return (
    <>
      <SectionHeader title="Use first" />
      <ListGroup>
        {batches.map((batch) => (
          <BatchRow key={batch.id} batch={batch} />
        ))}
        {batches.length === 0 && (
          <ListItem
            icon="pricetag-outline"
            title="Nothing to use up yet"
            subtitle="Print a label, and whatever runs out of date first shows here."
            onPress={() => router.navigate('/print')}
          />
        )}
      </ListGroup>
      {batches.length === limit && (
        <Button
          label="See all stock"
          variant="text"
          isCompact
          onPress={() => router.navigate('/stock?filter=all')}
        />
      )}
    </>
  );
}

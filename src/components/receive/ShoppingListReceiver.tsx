import { listReceivableLines } from '@lidmark/domain';
import { useState } from 'react';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useRow, useRows } from '../../hooks/useRows';
import { UnavailableScreen } from '../ui';
import { buildLineValues } from './prefill';
import { ReceiveForm } from './ReceiveForm';
import type { ReceiveFormValues } from './receiveSchema';

/** Goes through the bought lines of a list that are not in stock yet. */
export function ShoppingListReceiver({ listId }: { listId: string }) {
  const list = useRow('shoppingLists', listId);
  const items = useRows('items');
  const pendingLines = list && !list.deleted ? listReceivableLines(list, items) : [];
  // The order is fixed on opening, so that a sync never replaces the form that is being filled in.
  const [lines] = useState(pendingLines);
  const [index, setIndex] = useState(0);
  const [carriedValues, setCarriedValues] = useState<Partial<ReceiveFormValues>>({});
  const { acceptTap: acceptSkipTap } = useDoubleTapGuard();
  const current = lines[index];

  if (!list || !current) {
    return (
      <UnavailableScreen
        screenTitle="Receive stock"
        illustration={list ? 'done' : 'shopping'}
        title={list ? 'Nothing left to add' : 'That list isn’t on this phone'}
        message={
          list
            ? 'Every catalog item that was bought on this list is already in stock.'
            : 'It may belong to another site, or be more than 90 days old.'
        }
      />
    );
  }

  const { line } = current;
  const pendingLineIds = new Set(pendingLines.map((pending) => pending.line.id));
  const nextIndex = lines.findIndex(
    (candidate, candidateIndex) => candidateIndex > index && pendingLineIds.has(candidate.line.id),
  );

  function handleNext(values = carriedValues) {
    setCarriedValues(values);
    setIndex(nextIndex);
  }

  return (
    <ReceiveForm
      key={line.id}
      initialValues={{ ...carriedValues, ...buildLineValues(current) }}
      shopping={{
        line: { listId, lineId: line.id },
        progressText: `${index + 1} of ${lines.length} · ${list.title}`,
        isLastLine: nextIndex === -1,
        acceptSkipTap,
      }}
      onNext={handleNext}
    />
  );
}

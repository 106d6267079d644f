import { formatCount, type Batch } from '@lidmark/domain';
import { useAccount } from '../../hooks/useSession';
import { AlertBanner, ConfirmSheet, ListGroup, ListItem } from '../ui';

const MAX_LISTED_GROUP_COUNT = 30;

interface RecallDiscardSheetProps {
  batches: readonly Batch[];
  /** True when the server could not be searched, so that `batches` may be incomplete. */
  isIncomplete: boolean;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Names every item and supplier code, since a short search can match more than was meant. */
export function RecallDiscardSheet({ batches, isIncomplete, ...props }: RecallDiscardSheetProps) {
  const { sites } = useAccount();
  const groupsByKey = new Map<string, { title: string; subtitle: string; batchCount: number }>();
  for (const { itemNameSnapshot: title, siteId, supplierCode } of batches) {
    const siteName = sites.find(({ id }) => id === siteId)?.name;
    const subtitle = [siteName, supplierCode].filter(Boolean).join(' · ');
    const key = `${title}\n${subtitle}`;
    const batchCount = (groupsByKey.get(key)?.batchCount ?? 0) + 1;
    groupsByKey.set(key, { title, subtitle, batchCount });
  }
  const unlistedCount = groupsByKey.size - MAX_LISTED_GROUP_COUNT;

  return (
    <ConfirmSheet
      {...props}
      isOpen
      isDestructive
      title={`Discard ${formatCount(batches.length, 'batch', 'batches')}?`}
      message="Their labels will scan as recalled. This can’t be undone."
      confirmLabel="Discard as recalled"
    >
      {isIncomplete && (
        <AlertBanner
          tone="warning"
          title="There may be more"
          message="Search again when you have a connection."
        />
      )}
      <ListGroup>
        {[...groupsByKey].slice(0, MAX_LISTED_GROUP_COUNT).map(([key, { batchCount, ...text }]) => (
          <ListItem key={key} {...text} value={formatCount(batchCount, 'batch', 'batches')} />
        ))}
        {unlistedCount > 0 && <ListItem title={`And ${unlistedCount} more`} />}
      </ListGroup>
    </ConfirmSheet>
  );
}

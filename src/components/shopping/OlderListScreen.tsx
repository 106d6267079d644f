import { hasErrorCode, type ShoppingLine } from '@lidmark/domain';
import { useRouteQuery } from '../../hooks/useApi';
import { useSite } from '../../hooks/useSession';
import { QueryView } from '../app/QueryView';
import { AppText, ScreenLayout, UnavailableScreen } from '../ui';
import { CompletedLineRow, LineList } from './LineRows';
import { ShareListButton } from './ListHeaderActions';
import { CompletedSummary } from './ListSummary';

function renderLine(line: ShoppingLine) {
  return <CompletedLineRow line={line} />;
}

export function MissingListScreen() {
  return (
    <UnavailableScreen
      screenTitle="Shopping list"
      illustration="shopping"
      title="This list isn’t here"
      message="It has been deleted, or it belongs to another site."
    />
  );
}

/** A list that the replica no longer holds. It is read from the server and cannot be edited. */
export function OlderListScreen({ listId }: { listId: string }) {
  const siteId = useSite().id;
  const query = useRouteQuery('getShoppingList', { params: { listId }, query: { siteId } });
  if (hasErrorCode(query.error, 'not_found', 'invalid_request')) return <MissingListScreen />;

  return (
    <ScreenLayout
      title={query.data?.title ?? 'Shopping list'}
      headerAction={query.data && <ShareListButton list={query.data} />}
      isScrollable={false}
    >
      <QueryView query={query} offlineTitle="Older lists need a connection">
        {(list) => (
          <LineList
            lines={list.lines}
            renderItem={renderLine}
            header={
              list.completedAt === null ? undefined : (
                <CompletedSummary list={list} completedAt={list.completedAt} />
              )
            }
            footer={
              <AppText variant="caption" color="textSecondary" align="center">
                A list can be edited for 90 days after its last change.
              </AppText>
            }
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}

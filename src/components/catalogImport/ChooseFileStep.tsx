import { buildExportFileName, formatCount } from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCatalogIndex } from '../../hooks/useCatalogSearch';
import type { ImportProblem } from '../../hooks/useCatalogImport';
import { useToday } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSession';
import { useShareDownload } from '../../hooks/useShareDownload';
import { spacing } from '../../theme';
import {
  AlertBanner,
  AppText,
  Button,
  Card,
  IconTile,
  ListGroup,
  ListItem,
  ScreenLayout,
  SectionHeader,
} from '../ui';

const COLUMN_EXAMPLES = [
  { title: 'Name', example: 'An item with the same name is updated' },
  { title: 'Shelf life', example: '3 days, 72h or 2 weeks' },
  { title: 'Allergens', example: 'Milk, eggs – or “none”, never blank' },
  { title: 'Storage', example: 'Ambient, chilled or frozen' },
  { title: 'Unit', example: 'g, kg, ml, L, portion or each' },
  {
    title: 'Optional',
    example: 'Category, Low-stock threshold, and Opened, Frozen and Thawed shelf life',
  },
];

interface ChooseFileStepProps {
  problem: ImportProblem | null;
  onChooseFile: () => Promise<void>;
}

export function ChooseFileStep({ problem, onChooseFile }: ChooseFileStepProps) {
  const { syncNow } = useAppRuntime();
  const site = useSite();
  const today = useToday();
  const shareDownload = useShareDownload();
  const itemCount = useCatalogIndex().active.length;

  async function exportCatalog() {
    // A file without this phone's pending edits would undo them when it is imported again.
    await syncNow();
    const fileName = buildExportFileName(['catalog', site.name, today], 'csv');
    await shareDownload('exportCatalog', { query: { siteId: site.id } }, fileName);
  }

  return (
    <ScreenLayout
      title="Import and export"
      footer={
        <>
          {problem && <AlertBanner {...problem} />}
          <Button label="Choose a CSV file" icon="document-text-outline" onPress={onChooseFile} />
        </>
      }
    >
      <Card>
        <View style={styles.intro}>
          <IconTile name="grid-outline" />
          <View style={styles.introText}>
            <AppText variant="subheading">Bring your spreadsheet</AppText>
            <AppText color="textSecondary">
              Save it as CSV, one item a row. You see every change before anything is saved.
            </AppText>
          </View>
        </View>
        <Button
          label={
            itemCount === 0 ? 'Get an empty template' : `Export ${formatCount(itemCount, 'item')}`
          }
          icon="share-outline"
          variant="secondary"
          isCompact
          onPress={exportCatalog}
        />
      </Card>
      <SectionHeader title="Columns" detail="In any order" />
      <ListGroup>
        {COLUMN_EXAMPLES.map(({ title, example }) => (
          <ListItem key={title} title={title} subtitle={example} />
        ))}
      </ListGroup>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', gap: spacing.md },
  introText: { flex: 1, gap: spacing.xs },
});

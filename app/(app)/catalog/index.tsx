import { router } from 'expo-router';
import { CatalogGuard } from '../../../src/components/catalog/CatalogGuard';
import { CatalogList } from '../../../src/components/catalog/CatalogList';
import { Button, ScreenLayout } from '../../../src/components/ui';

export default function CatalogScreen() {
  return (
    <CatalogGuard>
      <ScreenLayout
        title="Catalog"
        isScrollable={false}
        headerAction={
          <Button
            label="Import"
            icon="download-outline"
            variant="secondary"
            isCompact
            onPress={() => router.navigate('/catalog/import')}
          />
        }
        footer={
          <Button label="Add item" icon="add" onPress={() => router.navigate('/catalog/new')} />
        }
      >
        <CatalogList />
      </ScreenLayout>
    </CatalogGuard>
  );
}

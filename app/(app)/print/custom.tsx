import { customItemSchema, type CustomItem } from '@lidmark/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { MissingItemScreen } from '../../../src/components/catalog/MissingItemScreen';
import { EditCustomItemButton } from '../../../src/components/print/CustomItemSheet';
import { PrintFormScreen } from '../../../src/components/print/PrintFormScreen';

/** `text` is the JSON of the Custom Item sheet's result, but a deep link can hold anything. */
function parseCustomItem(text: string | undefined): CustomItem | null {
  try {
    return customItemSchema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

export default function PrintCustomItemScreen() {
  const { item } = useLocalSearchParams<{ item?: string }>();
  const [customItem, setCustomItem] = useState(() => parseCustomItem(item));
  if (!customItem) return <MissingItemScreen />;
  return (
    <PrintFormScreen
      key={customItem.fields.unit}
      subject={{ customItem }}
      headerAction={<EditCustomItemButton customItem={customItem} onChange={setCustomItem} />}
    />
  );
}

import { useEffect, useState } from 'react';
import { MissingItemScreen } from '../../../src/components/catalog/MissingItemScreen';
import { EditCustomItemButton } from '../../../src/components/print/CustomItemSheet';
import { PrintFormScreen } from '../../../src/components/print/PrintFormScreen';
import { useAppRuntime } from '../../../src/hooks/useAppRuntime';

export default function PrintCustomItemScreen() {
  const { print } = useAppRuntime();
  const [customItem, setCustomItem] = useState(print.getState().customItem);
  useEffect(() => print.getState().setCustomItem(null), [print]);

  if (!customItem) return <MissingItemScreen />;
  return (
    <PrintFormScreen
      key={customItem.fields.unit}
      subject={{ customItem }}
      headerAction={<EditCustomItemButton customItem={customItem} onChange={setCustomItem} />}
    />
  );
}

import { useFlashListContext } from '@shopify/flash-list';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
}

/**
 * FlashList's cell container. Layout events are asynchronous, and FlashList throws when one arrives
 * for an `index` that shorter `data` has removed: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps) {
  const list = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent) {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

import { zodResolver } from '@hookform/resolvers/zod';
import { recallSearchSchema, type RecallSearch } from '@lidmark/domain';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { useAccount } from '../../hooks/useSession';
import {
  Button,
  ChipGroup,
  EmptyView,
  FormField,
  FormTextField,
  ScreenLayout,
  type ChoiceOption,
} from '../ui';

export const RECALL_FIELD_NAMES: Record<RecallSearch['field'], string> = {
  supplierCode: 'Supplier batch code',
  supplierName: 'Supplier name',
  item: 'Item name',
};

const FIELD_OPTIONS: ChoiceOption<RecallSearch['field']>[] = [
  { value: 'supplierCode', label: 'Batch code' },
  { value: 'supplierName', label: 'Supplier' },
  { value: 'item', label: 'Item' },
];

function openResults(search: RecallSearch): void {
  router.navigate({ pathname: '/recall/results', params: search });
}

export function RecallSearchScreen() {
  const { sites } = useAccount();
  const { control, handleSubmit } = useForm<RecallSearch>({
    resolver: zodResolver(recallSearchSchema),
    defaultValues: { field: 'supplierCode', text: '' },
  });
  const field = useWatch({ control, name: 'field' });
  const submitSearch = handleSubmit(openResults);
  const scope = sites.length > 1 ? ' at all your sites' : '';

  return (
    <ScreenLayout
      title="Recall search"
      footer={<Button label="Search" icon="search-outline" onPress={submitSearch} />}
    >
      <FormField control={control} name="field" label="Search by">
        {(input) => <ChipGroup accessibilityLabel="Search by" options={FIELD_OPTIONS} {...input} />}
      </FormField>
      <FormTextField
        control={control}
        name="text"
        label={RECALL_FIELD_NAMES[field]}
        hint="Part of it is enough."
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => void submitSearch()}
      />
      <EmptyView
        illustration="search"
        title="Had a recall notice?"
        message={`Find every batch${scope}, see what became of it, and discard what is left in one step.`}
      />
    </ScreenLayout>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { listDeliveries, type AcceptedDelivery } from '@lidmark/domain';
import { useMemo, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useToday } from '../../hooks/useNow';
import { spacing } from '../../theme';
import {
  AppText,
  Button,
  DiscardChangesSheet,
  ScreenLayout,
  useLeaveScreen,
  useUnsavedChangesGuard,
} from '../ui';
import { DeliveryCheckFields } from './DeliveryCheckFields';
import { ItemFields } from './ItemFields';
import { LabelFields } from './LabelFields';
import {
  BLANK_VALUES,
  createReceiveSchema,
  getCarriedValues,
  type ReceiveFormValues,
} from './receiveSchema';
import { SupplierFields } from './SupplierFields';
import { UseByField } from './UseByField';
import { useSaveDelivery } from './useSaveDelivery';

/** Above this font scale, the labels of the two save buttons do not fit side by side. */
const MAX_ACTION_ROW_FONT_SCALE = 1.2;

interface ReceiveFormProps {
  initialValues: Partial<ReceiveFormValues>;
  /** Present when the form adds a line of a shopping list to stock. */
  shopping?: {
    line: NonNullable<AcceptedDelivery['shoppingLine']>;
    progressText: string;
    isLastLine: boolean;
    /** False for the second half of a double tap, which would land on the next line's form. */
    acceptSkipTap: () => boolean;
  };
  /** The caller mounts a new form. `carriedValues` is absent when a line was skipped. */
  onNext: (carriedValues?: Partial<ReceiveFormValues>) => void;
}

export function ReceiveForm({ initialValues, shopping, onNext }: ReceiveFormProps) {
  const { replica } = useAppRuntime();
  const leaveScreen = useLeaveScreen();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const schema = useMemo(() => createReceiveSchema(today), [today]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...BLANK_VALUES, ...initialValues },
  });
  const { isDirty } = form.formState;
  const isRejected = useWatch({ control: form.control, name: 'outcome' }) === 'rejected';
  // Read once, so that a sync does not reorder the suggestions under the user's finger.
  const [deliveries] = useState(() => listDeliveries(replica.getState().rows.batches));
  const saveDelivery = useSaveDelivery(shopping?.line);
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(isDirty);
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  const hasSubmittedRef = useRef(false);

  function leaveForm() {
    allowLeaving();
    leaveScreen();
  }

  function submitForm(afterSave: 'leave' | 'next') {
    return form.handleSubmit(async (values) => {
      // There are two save buttons, and the form can be tapped while the screen slides away.
      if (hasSubmittedRef.current) return;
      hasSubmittedRef.current = true;
      if (!(await saveDelivery(values))) hasSubmittedRef.current = false;
      else if (afterSave === 'leave') leaveForm();
      else onNext(getCarriedValues(values));
    })();
  }

  function skipLine() {
    setIsConfirmingSkip(false);
    if (shopping?.isLastLine) leaveForm();
    else onNext();
  }

  function handleSkip() {
    if (!shopping?.acceptSkipTap()) return;
    if (isDirty) setIsConfirmingSkip(true);
    else skipLine();
  }

  const hasNextLine = shopping !== undefined && !shopping.isLastLine;
  const saveLabel = isRejected ? 'Save rejection' : 'Add to stock';

  return (
    <ScreenLayout
      title="Receive stock"
      subtitle={
        shopping && (
          <AppText color="textSecondary" numberOfLines={1}>
            {shopping.progressText}
          </AppText>
        )
      }
      headerAction={
        shopping && <Button label="Skip" variant="text" isCompact onPress={handleSkip} />
      }
      footer={
        <View style={[styles.actions, fontScale <= MAX_ACTION_ROW_FONT_SCALE && styles.actionRow]}>
          {!shopping && (
            <Button
              label="Save and add another"
              variant="secondary"
              isCompact
              onPress={() => submitForm('next')}
              style={styles.secondaryAction}
            />
          )}
          <Button
            label={hasNextLine ? 'Save and next' : saveLabel}
            onPress={() => submitForm(hasNextLine ? 'next' : 'leave')}
            style={styles.primaryAction}
          />
        </View>
      }
    >
      <ItemFields form={form} deliveries={deliveries} isItemFixed={shopping !== undefined} />
      <UseByField form={form} />
      <SupplierFields form={form} deliveries={deliveries} />
      <DeliveryCheckFields form={form} />
      {!isRejected && <LabelFields form={form} />}
      {discardSheet}
      <DiscardChangesSheet
        isOpen={isConfirmingSkip}
        onClose={() => setIsConfirmingSkip(false)}
        onConfirm={skipLine}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  // One row, so that the form keeps some room above the keyboard on a small phone.
  actionRow: { flexDirection: 'row' },
  primaryAction: { flexGrow: 1 },
  secondaryAction: { flexShrink: 1 },
});

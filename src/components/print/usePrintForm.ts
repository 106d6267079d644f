import { zodResolver } from '@hookform/resolvers/zod';
import {
  findDateProblem,
  generateLabelCode,
  getSubjectFields,
  prepRunLineSchema,
  quantitySchema,
  resolveBatchDates,
  type PrintSubject,
} from '@lidmark/domain';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import { usePrintNewBatches } from '../../hooks/usePrintNewBatches';
import { useUsualAmount } from '../../hooks/useRecentItems';
import { useDatingRules } from '../../hooks/useRows';
import { useUser } from '../../hooks/useSession';
import { decimalText } from '../ui';

const printFormSchema = prepRunLineSchema.pick({ unit: true, copies: true }).extend({
  quantity: decimalText.pipe(quantitySchema),
  preparedAt: z.number().nullable(),
  expiresAt: z.number().nullable(),
});

export type PrintForm = ReturnType<typeof usePrintForm>;

/** The state of one print form. It makes at most one batch, and then calls `onSaved`. */
export function usePrintForm(subject: PrintSubject, onSaved: () => void) {
  const { services } = useAppRuntime();
  const user = useUser();
  const rules = useDatingRules();
  const printNewBatches = usePrintNewBatches();
  const fields = getSubjectFields(subject);
  const usualAmount = useUsualAmount(fields);
  // Drawn once, so that the preview shows the code that is printed.
  const [labelCode] = useState(() => generateLabelCode(services.getRandomBytes));
  const isSavedRef = useRef(false);

  const form = useForm({
    resolver: zodResolver(printFormSchema),
    defaultValues: {
      ...usualAmount,
      quantity: String(usualAmount.quantity),
      preparedAt: null,
      expiresAt: null,
    },
  });
  const values = form.watch();

  // The tick re-renders the form each minute, but a time picked since then is later than it.
  const now = Math.max(useNow(), services.getCurrentTime());
  const dates = resolveBatchDates(fields.shelfLifeMinutes, values, now, rules);
  const dateProblem = findDateProblem(dates, user, now);

  const submitForm = form.handleSubmit(async (draft) => {
    const tappedAt = services.getCurrentTime();
    const tappedDates = resolveBatchDates(fields.shelfLifeMinutes, draft, tappedAt, rules);
    if (findDateProblem(tappedDates, user, tappedAt)) {
      services.haptics.playFeedback('error');
      return;
    }
    // The screen still takes taps while it slides away.
    if (isSavedRef.current) return;
    if (!(await printNewBatches([{ ...draft, subject, labelCode }]))) return;
    isSavedRef.current = true;
    onSaved();
  });

  const { isDirty, isSubmitting } = form.formState;
  const hasUnsavedInput = (isDirty || 'customItem' in subject) && !isSubmitting;

  return { form, values, fields, labelCode, now, dates, dateProblem, hasUnsavedInput, submitForm };
}

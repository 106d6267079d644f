import {
  convertQuantity,
  DEFAULT_LABEL_FORMAT,
  divideQuantity,
  formatCount,
  formatQuantity,
  getDraftLabelContent,
  listConvertibleUnits,
  parseDecimal,
  roundQuantity,
  type Unit,
} from '@lidmark/domain';
import { usePrinterConfig } from '../../hooks/usePrinterStatus';
import { useSite, useUser } from '../../hooks/useSession';
import { LabelPreview } from '../label/LabelPreview';
import { AllergenChips, Button, FormQuantityField, ListGroup, ListItem, UnitRow } from '../ui';
import { CopiesRow } from './CopiesRow';
import { PreparedRow, UseByRow } from './PrintDateRows';
import type { PrintForm } from './usePrintForm';

/** The label as it will print, and the rows that change it. */
export function PrintFormFields({ printForm }: { printForm: PrintForm }) {
  const { form, values, fields, dates, labelCode } = printForm;
  const { unit, copies } = values;
  const zone = useSite();
  const creatorName = useUser().displayName;
  const format = usePrinterConfig() ?? DEFAULT_LABEL_FORMAT;
  const quantity = parseDecimal(values.quantity) ?? 0;
  const units = listConvertibleUnits(fields.unit);

  // A figure that the user typed is meant in the unit chosen next; an untouched one converts.
  function changeUnit(nextUnit: Unit) {
    if (!form.getFieldState('quantity').isDirty) {
      const converted = roundQuantity(convertQuantity(quantity, unit, nextUnit));
      form.resetField('quantity', { defaultValue: String(converted) });
    }
    form.setValue('unit', nextUnit);
  }

  return (
    <>
      <LabelPreview
        content={getDraftLabelContent(fields, dates, { labelCode, creatorName, zone })}
        format={format}
      />
      <ListGroup>
        <PreparedRow printForm={printForm} />
        <UseByRow printForm={printForm} />
        <ListItem
          title="Allergens"
          trailing={<AllergenChips allergens={fields.allergens} align="flex-end" />}
        />
        <FormQuantityField
          control={form.control}
          name="quantity"
          label="Quantity"
          unit={unit}
          layout="row"
        />
        <CopiesRow
          value={copies}
          onChange={(count) => form.setValue('copies', count)}
          subtitle={
            copies > 1 && quantity > 0
              ? `${formatQuantity(divideQuantity(quantity, copies), unit)} in each`
              : undefined
          }
        />
        {units.length > 1 && <UnitRow units={units} value={unit} onChange={changeUnit} />}
      </ListGroup>
    </>
  );
}

export function PrintButton({ printForm }: { printForm: PrintForm }) {
  return (
    <Button
      label={`Print ${formatCount(printForm.values.copies, 'label')}`}
      icon="print-outline"
      isDisabled={printForm.dateProblem !== null}
      onPress={() => printForm.submitForm()}
    />
  );
}

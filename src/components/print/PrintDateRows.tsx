import {
  formatShelfLife,
  getSiteDate,
  getSiteTimeOfDay,
  hasPermission,
  isManager,
  toInstant,
  type ChosenDates,
  type SiteZone,
} from '@lidmark/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSite, useUser } from '../../hooks/useSession';
import type { WallClock } from '../../services/device/interfaces';
import { spacing } from '../../theme';
import { formatDayAndTime } from '../../utils/formatTime';
import { DateTimeRow } from '../pickers/DateTimeRow';
import { Button, Field, Icon, ListItem } from '../ui';
import type { PrintForm } from './usePrintForm';

interface DateRowProps {
  printForm: PrintForm;
}

function toWallClock(instant: number, zone: SiteZone): WallClock {
  return { date: getSiteDate(instant, zone), time: getSiteTimeOfDay(instant, zone) };
}

/** Returns null when `picked` is the minute of `defaultInstant`, which then keeps applying. */
function toChosenInstant(picked: WallClock, defaultInstant: number, zone: SiteZone): number | null {
  const { date, time } = toWallClock(defaultInstant, zone);
  if (picked.date === date && picked.time === time) return null;
  return toInstant(picked.date, picked.time, zone);
}

interface ChosenDateFrameProps extends DateRowProps {
  name: keyof ChosenDates;
  resetLabel: string;
  hint?: string;
  children: ReactNode;
}

/** Below a date that the user chose: its problem, and the way back to the default. */
function ChosenDateFrame({ printForm, name, resetLabel, hint, children }: ChosenDateFrameProps) {
  const { form, values, dateProblem } = printForm;
  return (
    <View>
      {children}
      {values[name] !== null && (
        <View style={styles.below}>
          <Field hint={hint} error={dateProblem?.field === name ? dateProblem.message : undefined}>
            <Button
              label={resetLabel}
              icon="refresh"
              variant="secondary"
              isCompact
              onPress={() => form.setValue(name, null, { shouldDirty: true })}
            />
          </Field>
        </View>
      )}
    </View>
  );
}

export function PreparedRow({ printForm }: DateRowProps) {
  const { form, values, dates, now } = printForm;
  const site = useSite();
  return (
    <ChosenDateFrame printForm={printForm} name="preparedAt" resetLabel="Set back to now">
      <DateTimeRow
        title="Prepared"
        mode="datetime"
        value={toWallClock(dates.preparedAt, site)}
        valueText={
          values.preparedAt === null
            ? `Now, ${getSiteTimeOfDay(now, site)}`
            : formatDayAndTime(values.preparedAt, now, site)
        }
        maxDate={getSiteDate(now, site)}
        onChange={(picked) =>
          form.setValue('preparedAt', toChosenInstant(picked, now, site), { shouldDirty: true })
        }
      />
    </ChosenDateFrame>
  );
}

export function UseByRow({ printForm }: DateRowProps) {
  const { form, values, fields, dates, now } = printForm;
  const { expiresAt, calculatedExpiresAt } = dates;
  const site = useSite();
  const user = useUser();
  const shelfLife = formatShelfLife(fields.shelfLifeMinutes);
  const valueText = formatDayAndTime(expiresAt, now, site);

  if (!hasPermission(user, 'overrideExpiry')) {
    return (
      <ListItem
        title="Use by"
        subtitle={shelfLife}
        value={valueText}
        trailing={<Icon name="lock-closed-outline" size={20} color="textSecondary" />}
      />
    );
  }

  function handleChange(picked: WallClock) {
    const chosen = toChosenInstant(picked, calculatedExpiresAt, site);
    form.setValue('expiresAt', chosen, { shouldDirty: true });
  }

  return (
    <ChosenDateFrame
      printForm={printForm}
      name="expiresAt"
      resetLabel={`Set back to ${shelfLife}`}
      hint={
        expiresAt > calculatedExpiresAt ? 'This is later than the shelf life allows.' : undefined
      }
    >
      <DateTimeRow
        title="Use by"
        subtitle={values.expiresAt === null ? shelfLife : 'Changed'}
        mode="datetime"
        value={toWallClock(expiresAt, site)}
        valueText={valueText}
        minDate={getSiteDate(now, site)}
        maxDate={isManager(user) ? undefined : getSiteDate(calculatedExpiresAt, site)}
        onChange={handleChange}
      />
    </ChosenDateFrame>
  );
}

const styles = StyleSheet.create({
  below: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

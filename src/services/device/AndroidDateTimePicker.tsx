import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimePickerProps } from './interfaces';
import {
  convertCalendarDateToLocalNoon,
  convertLocalDateToCalendarDate,
  convertUtcDateToWallClock,
  convertWallClockToUtcDate,
} from './wallClock';

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minDate, maxDate, onConfirm, onCancel } = props;
  const [chosenDate, setChosenDate] = useState(mode === 'time' ? value.date : null);

  const openDateDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: convertCalendarDateToLocalNoon(value.date),
      minimumDate: minDate ? convertCalendarDateToLocalNoon(minDate) : undefined,
      maximumDate: maxDate ? convertCalendarDateToLocalNoon(maxDate) : undefined,
      onValueChange(_event, localDate) {
        const date = convertLocalDateToCalendarDate(localDate);
        if (mode === 'date') onConfirm({ date, time: value.time });
        else setChosenDate(date);
      },
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  const openTimeDialog = useEffectEvent((date: string) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      timeZoneName: 'UTC',
      value: convertWallClockToUtcDate({ date, time: value.time }),
      onValueChange: (_event, utcDate) =>
        onConfirm({ date, time: convertUtcDateToWallClock(utcDate).time }),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    if (chosenDate === null) openDateDialog();
    else openTimeDialog(chosenDate);
  }, [chosenDate]);

  return null;
}

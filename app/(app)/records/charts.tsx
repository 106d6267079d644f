import { DAY_MS, listTemperatureSeries } from '@lidmark/domain';
import { useMemo, useState } from 'react';
import { TemperatureChart } from '../../../src/components/records/TemperatureChart';
import { ChipGroup, EmptyView, navigateBack, ScreenLayout } from '../../../src/components/ui';
import { useNow } from '../../../src/hooks/useNow';
import { useRows } from '../../../src/hooks/useRows';

const RANGE_OPTIONS = [7, 30, 90].map((value) => ({ value, label: `${value} days` }));

export default function TemperatureChartsScreen() {
  const schedules = useRows('schedules');
  const records = useRows('records');
  const now = useNow();
  const [dayCount, setDayCount] = useState(30);
  const from = now - dayCount * DAY_MS;
  const seriesList = useMemo(
    () => listTemperatureSeries(schedules, records.values(), from),
    [schedules, records, from],
  );

  return (
    <ScreenLayout title="Temperature charts">
      <ChipGroup
        accessibilityLabel="Period"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      {seriesList.map((series) => (
        <TemperatureChart
          key={series.target}
          series={series}
          title={series.target}
          from={from}
          to={now}
        />
      ))}
      {seriesList.length === 0 && (
        <EmptyView
          illustration="reports"
          title={`No readings in the last ${dayCount} days`}
          message="Each fridge, freezer and hot cupboard gets a chart once it has a reading."
          action={{ label: 'Back to Records', onPress: navigateBack }}
        />
      )}
    </ScreenLayout>
  );
}

import {
  countElapsedMinutes,
  describeCoolingLogRule,
  formatTemperature,
  getSiteTimeOfDay,
  type CoolingLog,
} from '@lidmark/domain';
import { usePersonNames, useSite } from '../../hooks/useSession';
import { joinDetails } from '../records/recordText';
import { AppText, ListGroup, ListItem, SectionHeader } from '../ui';

export function CoolingReadings({ log }: { log: CoolingLog }) {
  const site = useSite();
  const getPersonName = usePersonNames();
  return (
    <>
      <SectionHeader title="Readings" />
      <ListGroup>
        {log.readings.map((reading, index) => (
          <ListItem
            key={reading.id}
            title={index === 0 ? 'Start' : `After ${countElapsedMinutes(log, reading)} min`}
            subtitle={joinDetails(
              getSiteTimeOfDay(reading.at, site),
              getPersonName(reading.userId),
              reading.note,
            )}
            trailing={
              <AppText variant="subheading">
                {formatTemperature(reading.valueC, site.temperatureUnit)}
              </AppText>
            }
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        To pass: {describeCoolingLogRule(log, site.temperatureUnit)}.
      </AppText>
    </>
  );
}

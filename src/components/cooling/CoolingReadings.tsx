import { formatTemperature, getSiteTimeOfDay, MINUTE_MS, type CoolingLog } from '@lidmark/domain';
import { usePersonNames, useSite } from '../../hooks/useSession';
import { joinDetails } from '../records/recordText';
import { AppText, ListGroup, ListItem, SectionHeader } from '../ui';
import { describeCoolingRule } from './coolingText';

export function CoolingReadings({ log }: { log: CoolingLog }) {
  const site = useSite();
  const getPersonName = usePersonNames();
  return (
    <>
      <SectionHeader title="Readings" />
      <ListGroup>
        {log.readings.map(({ id, valueC, at, userId, note }, index) => (
          <ListItem
            key={id}
            title={
              index === 0 ? 'Start' : `After ${Math.floor((at - log.startedAt) / MINUTE_MS)} min`
            }
            subtitle={joinDetails(getSiteTimeOfDay(at, site), getPersonName(userId), note)}
            trailing={
              <AppText variant="subheading">
                {formatTemperature(valueC, site.temperatureUnit)}
              </AppText>
            }
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        To pass: {describeCoolingRule(log.rule, site.temperatureUnit)}.
      </AppText>
    </>
  );
}

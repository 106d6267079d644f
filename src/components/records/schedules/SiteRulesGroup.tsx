import { COOLING_RULES, describeCoolingRule, type MutationPayload } from '@lidmark/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWorkingDate } from '../../../hooks/useDayLog';
import { useDispatch } from '../../../hooks/useDispatch';
import { useSiteSettings } from '../../../hooks/useRows';
import { useSite } from '../../../hooks/useSession';
import { showToast } from '../../../utils/showToast';
import { COOLING_RULE_NAMES } from '../../cooling/coolingText';
import { DateTimeRow } from '../../pickers/DateTimeRow';
import { FormSheet, ListGroup, ListItem, OptionTiles } from '../../ui';
import { formatWorkingDate } from '../recordText';

/** The site settings that shape the checklist and the cooling log. */
export function SiteRulesGroup() {
  const dispatch = useDispatch();
  const unit = useSite().temperatureUnit;
  const currentDate = useWorkingDate();
  const { workingDayEnd, closedDates, coolingRule } = useSiteSettings();
  const [isChoosingRule, setIsChoosingRule] = useState(false);
  const nextClosedDate = closedDates.find((date) => date >= currentDate);

  async function saveSettings(payload: MutationPayload<'site.updateSettings'>, message: string) {
    if (!(await dispatch({ type: 'site.updateSettings', payload }))) return;
    setIsChoosingRule(false);
    showToast({ message });
  }

  return (
    <>
      <ListGroup>
        <ListItem
          icon="moon-outline"
          title="Closed days"
          subtitle={
            nextClosedDate
              ? `Next: ${formatWorkingDate(nextClosedDate, currentDate)}`
              : 'None coming up'
          }
          onPress={() => router.navigate('/records/schedules/closed-days')}
        />
        <DateTimeRow
          icon="time-outline"
          title="Working day ends"
          subtitle="Open checks become missed"
          mode="time"
          value={{ date: currentDate, time: workingDayEnd }}
          valueText={workingDayEnd}
          onChange={({ time }) =>
            void saveSettings({ workingDayEnd: time }, `The working day now ends at ${time}`)
          }
        />
        <ListItem
          icon="snow-outline"
          title="Cooling rule"
          subtitle={describeCoolingRule(coolingRule, unit)}
          onPress={() => setIsChoosingRule(true)}
        />
      </ListGroup>
      <FormSheet
        isOpen={isChoosingRule}
        onClose={() => setIsChoosingRule(false)}
        title="Cooling rule"
        subtitle="For logs started from now on"
      >
        <OptionTiles
          accessibilityLabel="Cooling rule"
          options={COOLING_RULES.map((rule) => ({
            value: rule,
            label: COOLING_RULE_NAMES[rule],
            icon: 'snow-outline',
            detail: describeCoolingRule(rule, unit),
          }))}
          value={coolingRule}
          onSelect={(rule) => void saveSettings({ coolingRule: rule }, 'Cooling rule saved')}
        />
      </FormSheet>
    </>
  );
}

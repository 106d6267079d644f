import { formatTemperature, parseTemperature } from '@lidmark/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSite } from '../../hooks/useSession';
import { sizes, spacing } from '../../theme';
import { AppPressable, AppText, Icon, StatusBadge, useAnnouncement } from '../ui';
import type { Badge } from './recordText';

/** Below this window height, the keypad leaves no room for the largest type. */
const SHORT_WINDOW_HEIGHT = 700;

function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

interface TemperatureReadoutProps {
  /** The keypad's text, in the site's unit. */
  text: string;
  verdict: Badge | null;
  /** Given once the keypad is hidden; pressing the reading brings it back. */
  onEdit?: () => void;
}

/** The reading in large type, with what it means below it. */
export function TemperatureReadout({ text, verdict, onEdit }: TemperatureReadoutProps) {
  const unit = useSite().temperatureUnit;
  const isShortWindow = useIsShortWindow();
  const valueC = parseTemperature(text, unit);
  const typedText = `${text === '' ? '_' : text.replace('-', '−')} °${unit}`;
  const displayText = onEdit && valueC !== null ? formatTemperature(valueC, unit) : typedText;
  const enteredColor = verdict?.tone === 'danger' ? 'danger' : 'text';
  useAnnouncement(text === '' ? undefined : `${displayText} ${verdict?.label ?? ''}`);

  const reading = (
    <AppText
      variant={isShortWindow ? 'figure' : 'reading'}
      color={text === '' ? 'textSecondary' : enteredColor}
      maxFontSizeMultiplier={1.1}
    >
      {displayText}
    </AppText>
  );

  return (
    <View style={styles.readout}>
      {onEdit ? (
        <AppPressable
          aria-label={`${displayText}, change the temperature`}
          onPress={onEdit}
          style={styles.editable}
        >
          {reading}
          <Icon name="create-outline" color="textSecondary" />
        </AppPressable>
      ) : (
        reading
      )}
      {verdict && <StatusBadge {...verdict} />}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center' },
  editable: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // Balances the icon, so that the reading stays centred.
    paddingLeft: spacing.xxl,
  },
});

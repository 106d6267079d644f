import { isCoolingOverdue, type CoolingProgress } from '@lidmark/domain';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSession';
import { AppText, Card, ProgressBar } from '../ui';
import { describeCoolingTarget, describeCountdown } from './coolingText';

export function CoolingCountdown({ progress }: { progress: CoolingProgress }) {
  const site = useSite();
  const now = useNow();
  const { log, deadline } = progress;
  const isOverdue = isCoolingOverdue(progress, now);
  const target = describeCoolingTarget(progress, site);
  return (
    <Card>
      <AppText
        variant="figure"
        color={isOverdue ? 'danger' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {describeCountdown(progress, now)}
      </AppText>
      <ProgressBar
        accessibilityLabel="Cooling time used"
        progress={(now - log.startedAt) / (deadline - log.startedAt)}
        tone={isOverdue ? 'danger' : 'neutral'}
      />
      <AppText align="center">
        {isOverdue
          ? `No reading showed ${target}. Take one now and say what you did with the food.`
          : `Needs to reach ${target}`}
      </AppText>
    </Card>
  );
}

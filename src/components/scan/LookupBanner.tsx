import type { LabelLookup } from '../../hooks/useLabelLookup';
import { NetworkError } from '../../services/api/Api';
import { describeError } from '../../utils/describeError';
import { AlertBanner } from '../ui';

interface LookupBannerProps {
  lookup: LabelLookup;
  /** Omitted beside the code form, whose own button tries again. */
  onRetry?: (text: string) => unknown;
}

export function LookupBanner({ lookup, onRetry }: LookupBannerProps) {
  if (!('text' in lookup)) return null;
  const action = onRetry && { label: 'Check again', onPress: () => onRetry(lookup.text) };
  if (lookup.status === 'unknown') {
    return (
      <AlertBanner
        title="Label not recognised"
        message="It isn’t from your sites, or the phone that printed it hasn’t synced yet."
        action={action}
      />
    );
  }
  return (
    <AlertBanner
      tone="warning"
      icon="cloud-offline"
      title="This label couldn’t be checked"
      message={
        lookup.error instanceof NetworkError
          ? 'It isn’t on this phone, and there is no connection to look it up.'
          : describeError(lookup.error)
      }
      action={action}
    />
  );
}

import { formatTemperature, getCoolingRecordId, type CoolingLog } from '@lidmark/domain';
import { useRecord } from '../../hooks/useRecord';
import { useSite } from '../../hooks/useSession';
import { AlertBanner } from '../ui';

/** The result of a finished log, with the corrected final reading if it has one. */
export function CoolingResult({ log }: { log: CoolingLog }) {
  const unit = useSite().temperatureUnit;
  const correction = useRecord(getCoolingRecordId(log.id)).data?.corrections.at(-1);
  const correctedValueC = correction?.value ?? null;
  const isPass = log.result === 'pass';
  return (
    <AlertBanner
      tone={isPass ? 'success' : 'danger'}
      title={isPass ? 'Pass: cooled in time' : 'Fail: not cooled in time'}
      message={
        correctedValueC === null
          ? undefined
          : `Last reading corrected to ${formatTemperature(correctedValueC, unit)}`
      }
    />
  );
}

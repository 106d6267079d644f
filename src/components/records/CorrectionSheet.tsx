import type { ResolvedRecord } from '@lidmark/domain';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { showToast } from '../../utils/showToast';
import type { ObservationOutput } from './observationForm';
import { ObservationSheet } from './ObservationSheet';

interface CorrectionSheetProps {
  record: ResolvedRecord;
  onClose: () => void;
}

export function CorrectionSheet({ record, onClose }: CorrectionSheetProps) {
  const { correctRecord } = useSaveRecord();
  const { latest } = record;

  async function handleSave({ correctionReason, ...observation }: ObservationOutput) {
    if (!(await correctRecord(record, observation, correctionReason))) return false;
    showToast({ message: 'Correction saved' });
    onClose();
    return true;
  }

  return (
    <ObservationSheet
      title="Correct this record"
      hint={latest.target}
      type={latest.type}
      limits={latest}
      correctedRecord={latest}
      onSave={handleSave}
      onClose={onClose}
    />
  );
}

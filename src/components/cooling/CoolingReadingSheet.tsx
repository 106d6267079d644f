import {
  describeInvalidTemperature,
  formatTemperature,
  formatTemperatureLimit,
  judgeNextReading,
  noteSchema,
  parseTemperature,
  type CheckResult,
  type CoolingProgress,
} from '@lidmark/domain';
import { useState } from 'react';
import { useServices } from '../../hooks/useAppRuntime';
import { useDispatch } from '../../hooks/useDispatch';
import { useRow } from '../../hooks/useRows';
import { useSite } from '../../hooks/useSession';
import { showToast } from '../../utils/showToast';
import {
  CorrectiveNoteField,
  listCorrectiveActions,
  NOTE_REQUIRED_MESSAGE,
} from '../records/CorrectiveNoteField';
import type { Badge } from '../records/recordText';
import { TemperatureKeypad } from '../records/TemperatureKeypad';
import { TemperatureReadout } from '../records/TemperatureReadout';
import { Button, FormSheet } from '../ui';
import { describeCoolingTarget } from './coolingText';

const SAVED_MESSAGES = { pass: 'cooled in time', fail: 'saved as a fail', open: 'still cooling' };

interface CoolingReadingSheetProps {
  progress: CoolingProgress;
  /** Ends the log with this reading, as a fail unless it meets the rule. */
  isFinal: boolean;
  onClose: () => void;
}

export function CoolingReadingSheet({ progress, isFinal, onClose }: CoolingReadingSheetProps) {
  const { log, target, deadline } = progress;
  const services = useServices();
  const dispatch = useDispatch();
  const site = useSite();
  const unit = site.temperatureUnit;
  const isFinishedElsewhere = Boolean(useRow('coolingLogs', log.id)?.result);
  const [text, setText] = useState('');
  const [note, setNote] = useState('');
  const [isKeypadOpen, setIsKeypadOpen] = useState(true);
  const [error, setError] = useState<string>();
  const valueC = parseTemperature(text, unit);

  // Reads the clock, not the minute tick: the deadline can pass between two ticks.
  function judgeTypedReading(): CheckResult | null {
    if (valueC === null) return null;
    return judgeNextReading(log, valueC, services.getCurrentTime()) ?? (isFinal ? 'fail' : null);
  }

  function getVerdict(): Badge {
    if (valueC === null) {
      if (error) return { label: error, tone: 'danger' };
      return { label: `Needs ${describeCoolingTarget(progress, site)}`, tone: 'neutral' };
    }
    const result = judgeTypedReading();
    if (result === 'pass')
      return { label: 'Pass · cooled in time', tone: 'success', icon: 'checkmark' };
    if (result === 'fail') {
      const cause = services.getCurrentTime() > deadline ? 'out of time' : 'not cold enough';
      return { label: `Fail · ${cause}`, tone: 'danger', icon: 'close' };
    }
    const limit = formatTemperatureLimit(target.maxC, unit);
    const label = valueC <= target.maxC ? 'First stage passed' : `Still above ${limit}`;
    return { label: `${label} · keep cooling`, tone: 'warning' };
  }

  async function handleSave() {
    if (valueC === null) return setError(describeInvalidTemperature(text, unit));
    const result = judgeTypedReading();
    if (result === 'fail' && isKeypadOpen) {
      services.haptics.playFeedback('error');
      return setIsKeypadOpen(false);
    }
    const noteRule = result === 'fail' ? noteSchema.min(1, NOTE_REQUIRED_MESSAGE) : noteSchema;
    const parsedNote = noteRule.safeParse(result === 'fail' ? note : '');
    if (!parsedNote.success) return setError(parsedNote.error.issues[0]?.message);

    const payload = { logId: log.id, valueC, note: parsedNote.data, isFinal };
    if (!(await dispatch({ type: 'cooling.addReading', payload }))) return;
    services.haptics.playFeedback(result === 'fail' ? 'warning' : 'success');
    const outcome = isFinishedElsewhere
      ? 'the log had already ended'
      : SAVED_MESSAGES[result ?? 'open'];
    showToast({ message: `${log.name}: ${formatTemperature(valueC, unit)}, ${outcome}` });
    onClose();
  }

  function handleInput(setValue: (value: string) => void, value: string) {
    setValue(value);
    setError(undefined);
  }

  const needsNote = isKeypadOpen && judgeTypedReading() === 'fail';
  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={text !== '' || note !== ''}
      title={log.name}
      subtitle={isFinal ? 'This reading ends the log' : undefined}
      footer={
        <Button label={needsNote ? 'Next: add a note' : 'Save reading'} onPress={handleSave} />
      }
    >
      <TemperatureReadout
        text={text}
        verdict={getVerdict()}
        onEdit={isKeypadOpen ? undefined : () => setIsKeypadOpen(true)}
      />
      {isKeypadOpen ? (
        <TemperatureKeypad text={text} onChange={(value) => handleInput(setText, value)} />
      ) : (
        <CorrectiveNoteField
          actions={listCorrectiveActions('cooling')}
          note={note}
          onChange={(value) => handleInput(setNote, value)}
          error={error}
        />
      )}
    </FormSheet>
  );
}

import type { RecordType, TemperatureLimits } from '@lidmark/domain';
import { AppText, MultiChipGroup, TextField } from '../ui';

export const NOTE_REQUIRED_MESSAGE = 'A fail needs a note. Say what you did about it.';

const SENTENCE_SEPARATOR = '. ';
const HOT_HOLDING_FROM_C = 40;
const HOT_HOLDING_ACTIONS = ['Reheated the food', 'Turned it up', 'Threw food away'];
const ACTIONS_BY_TYPE: Record<RecordType, string[]> = {
  temperature: ['Moved the food', 'Shut the door', 'Called engineer', 'Threw food away'],
  cleaning: ['Cleaned it again', 'Told the manager', 'Took it out of use'],
  delivery: ['Sent it back', 'Told the supplier', 'Threw food away'],
  cooling: ['Threw food away', 'Reheated the food', 'Told the manager'],
};

export function listCorrectiveActions(type: RecordType, limits?: TemperatureLimits): string[] {
  const isHotHolding = type === 'temperature' && (limits?.minC ?? 0) >= HOT_HOLDING_FROM_C;
  return isHotHolding ? HOT_HOLDING_ACTIONS : ACTIONS_BY_TYPE[type];
}

/** Adds each chosen action to `note` as a sentence, and removes the sentences of the others. */
function applyActions(note: string, actions: string[], chosenActions: string[]): string {
  const removedActions = actions.filter((action) => !chosenActions.includes(action));
  const keptSentences = note
    .replace(/[.\s]+$/, '')
    .split(SENTENCE_SEPARATOR)
    .filter((sentence) => sentence !== '' && !removedActions.includes(sentence));
  const addedSentences = chosenActions.filter((action) => !note.includes(action));
  return [...keptSentences, ...addedSentences].join(SENTENCE_SEPARATOR);
}

interface CorrectiveNoteFieldProps {
  actions: string[];
  note: string;
  onChange: (note: string) => void;
  error?: string;
}

/** The note that a fail needs, with the usual actions as one-tap chips. */
export function CorrectiveNoteField({ actions, note, onChange, error }: CorrectiveNoteFieldProps) {
  return (
    <>
      <AppText variant="subheading">What did you do about it?</AppText>
      <MultiChipGroup
        accessibilityLabel="Corrective actions"
        options={actions.map((action) => ({ value: action, label: action }))}
        values={actions.filter((action) => note.includes(action))}
        onChange={(chosenActions) => onChange(applyActions(note, actions, chosenActions))}
      />
      <TextField
        label="Note"
        isLabelHidden
        placeholder="Tap above, or write it here"
        multiline
        value={note}
        onChangeText={onChange}
        error={error}
      />
    </>
  );
}

import {
  CHECK_RESULTS,
  correctionReasonSchema,
  describeInvalidTemperature,
  isReadingRequired,
  judgeReading,
  noteSchema,
  parseTemperature,
  type RecordType,
  type TemperatureLimits,
  type TemperatureUnit,
} from '@lidmark/domain';
import { z } from 'zod';
import type { CapturedPhoto } from '../../services/device/interfaces';
import { NOTE_REQUIRED_MESSAGE } from './CorrectiveNoteField';

export interface ObservationRules {
  type: RecordType;
  limits: TemperatureLimits;
  unit: TemperatureUnit;
  isCorrection: boolean;
}

export function createObservationSchema({ type, limits, unit, isCorrection }: ObservationRules) {
  return z
    .object({
      valueText: z.string(),
      /** Used only when there is no reading, or no limit to judge it by. */
      chosenResult: z.enum(CHECK_RESULTS).nullable(),
      note: noteSchema,
      photo: z.custom<CapturedPhoto>().nullable(),
      correctionReason: isCorrection ? correctionReasonSchema : z.string(),
    })
    .transform(({ valueText, chosenResult, ...fields }, context) => {
      function rejectField(name: string, message: string): never {
        context.addIssue({ code: 'custom', path: [name], message });
        return z.NEVER;
      }
      const value = parseTemperature(valueText, unit);
      if (value === null && isReadingRequired(type)) {
        return rejectField('valueText', describeInvalidTemperature(valueText, unit));
      }
      const result = judgeReading(type, value, limits) ?? chosenResult;
      if (result === null) return rejectField('chosenResult', 'Choose the result');
      if (result === 'fail' && fields.note === '')
        return rejectField('note', NOTE_REQUIRED_MESSAGE);
      return { ...fields, value, result };
    });
}

type ObservationSchema = ReturnType<typeof createObservationSchema>;
export type ObservationInput = z.input<ObservationSchema>;
export type ObservationOutput = z.output<ObservationSchema>;

import { tzOffset } from '@date-fns/tz';
import { getUtcOffsets } from '../../server/src/sites/utcOffsets';

const NOW = Date.UTC(2027, 0, 10);

test.each(['Europe/London', 'America/St_Johns', 'Australia/Adelaide', 'Australia/Lord_Howe'])(
  'gives the exact instant of both transitions a year in %s',
  (timezone) => {
    const transitions = getUtcOffsets(timezone, NOW).slice(1);

    expect(transitions).toHaveLength(28);
    for (const { from, offsetMinutes } of transitions) {
      expect(tzOffset(timezone, new Date(from))).toBe(offsetMinutes);
      expect(tzOffset(timezone, new Date(from - 1000))).not.toBe(offsetMinutes);
    }
  },
);

test('gives one offset for a zone without transitions', () => {
  expect(getUtcOffsets('Asia/Kolkata', NOW)).toMatchObject([{ offsetMinutes: 330 }]);
});

import { z } from 'zod';
import { idSchema } from '../common';
import { defineMutation, requireRow } from '../mutations/defineMutation';
import { prepRunSchema } from './schema';

export const prepRunMutations = {
  'prepRun.save': defineMutation({
    payload: prepRunSchema.pick({ name: true, lines: true }).extend({ runId: idSchema }),
    listWrittenRows: ({ runId }) => [{ table: 'prepRuns', id: runId }],
    listReadRows: ({ lines }) => lines.map(({ itemId }) => ({ table: 'items', id: itemId })),
    apply(context, { runId, name, lines }) {
      for (const { itemId } of lines) requireRow(context, 'items', itemId);
      const { siteId, now } = context;
      return { prepRuns: [{ id: runId, siteId, name, lines, deleted: false, updatedAt: now }] };
    },
  }),

  'prepRun.delete': defineMutation({
    payload: z.object({ runId: idSchema }),
    listWrittenRows: ({ runId }) => [{ table: 'prepRuns', id: runId }],
    apply(context, { runId }) {
      const run = requireRow(context, 'prepRuns', runId);
      return { prepRuns: [{ ...run, deleted: true, updatedAt: context.now }] };
    },
  }),
};

import { z } from 'zod';
import { batchCreationMutations } from '../batches/creationMutations';
import { batchEventMutations } from '../batches/eventMutations';
import { batchSuccessorMutations } from '../batches/successorMutations';
import { catalogMutations } from '../catalog/mutations';
import { DomainError, idSchema, timestampSchema } from '../common';
import { coolingMutations } from '../cooling/mutations';
import { prepRunMutations } from '../prepRuns/mutations';
import { recordMutations } from '../records/recordMutations';
import { scheduleMutations } from '../records/scheduleMutations';
import { shoppingMutations } from '../shopping/mutations';
import { siteMutations } from '../sites/mutations';

export const mutationDefinitions = {
  ...catalogMutations,
  ...batchCreationMutations,
  ...batchEventMutations,
  ...batchSuccessorMutations,
  ...prepRunMutations,
  ...shoppingMutations,
  ...scheduleMutations,
  ...recordMutations,
  ...coolingMutations,
  ...siteMutations,
};

export type MutationType = keyof typeof mutationDefinitions;
export const MUTATION_TYPES = Object.keys(mutationDefinitions) as MutationType[];

export type MutationPayload<Type extends MutationType> = z.output<
  (typeof mutationDefinitions)[Type]['payload']
>;

/** What a user did, before the phone gives it an id, a site and a time. */
export type MutationIntent = {
  [Type in MutationType]: { type: Type; payload: MutationPayload<Type> };
}[MutationType];

export type Mutation = MutationIntent & { id: string; siteId: string; occurredAt: number };

const envelopeSchema = z.object({
  id: idSchema,
  type: z.enum(MUTATION_TYPES),
  siteId: idSchema,
  occurredAt: timestampSchema,
  payload: z.unknown(),
});

function parseOrReject<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new DomainError('invalid_request', z.prettifyError(result.error));
  return result.data;
}

/** Throws `DomainError` with code `invalid_request` for a malformed mutation. */
export function parseMutation(input: unknown): Mutation {
  const envelope = parseOrReject(envelopeSchema, input);
  const payloadSchema: z.ZodType = mutationDefinitions[envelope.type].payload;
  return { ...envelope, payload: parseOrReject(payloadSchema, envelope.payload) } as Mutation;
}

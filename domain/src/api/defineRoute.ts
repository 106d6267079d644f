import { z } from 'zod';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PATCH';
  /** Path with `:name` segments for the fields of `params`. */
  path: string;
  summary: string;
  /**
   * `public` needs no token. `session` also admits a user who must change their password, and
   * `user` does not. Handlers check roles, permissions and sites.
   */
  access: 'public' | 'session' | 'user';
  params?: z.ZodObject;
  /** Values arrive as strings, so a number needs `z.coerce.number<number>()`. */
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
  /** Set when `body` is `bytesSchema`. */
  upload?: { contentType: string; maxBytes: number };
  /** Set when `response` is `bytesSchema`. */
  download?: { contentType: string };
}

export const bytesSchema = z.custom<Uint8Array>((value) => ArrayBuffer.isView(value));
export const emptyResponseSchema = z.object({});

export function defineRoute<const Definition extends RouteDefinition>(
  definition: Definition,
): Definition {
  return definition;
}

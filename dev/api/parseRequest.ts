import { DomainError, LIMITS, type RouteDefinition } from '@lidmark/domain';

const REQUEST_PARTS = ['params', 'query', 'body'] as const;

export type RequestParts = Partial<Record<(typeof REQUEST_PARTS)[number], unknown>>;

/** Copies `value` as a network would, so that the app and the fake never share an object. */
export function copyTransmittedValue(value: unknown): unknown {
  if (ArrayBuffer.isView(value)) return Uint8Array.from(value as Uint8Array);
  return JSON.parse(JSON.stringify(value ?? null));
}

function convertToUrlValues(fields: unknown): Record<string, string> {
  const entries = Object.entries(fields ?? {}).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries.map(([key, value]) => [key, String(value)]));
}

function assertBodySize(route: RouteDefinition, body: unknown): void {
  const maxBytes = route.upload?.maxBytes ?? LIMITS.jsonBodyBytes;
  const bytes = ArrayBuffer.isView(body) ? body : new TextEncoder().encode(JSON.stringify(body));
  if (bytes.byteLength > maxBytes) {
    throw new DomainError('payload_too_large', `The body exceeds ${maxBytes} bytes`);
  }
}

/** Validates `input` with the route's schemas, in the form in which HTTP would deliver it. */
export function parseRequest(route: RouteDefinition, input: RequestParts): RequestParts {
  if (route.body) assertBodySize(route, input.body);
  const parsedParts: RequestParts = {};
  for (const part of REQUEST_PARTS) {
    const schema = route[part];
    if (!schema) continue;
    const result = schema.safeParse(
      part === 'body' ? copyTransmittedValue(input.body) : convertToUrlValues(input[part]),
    );
    if (!result.success) {
      const problems = result.error.issues.map(
        ({ path, message }) => `${[part, ...path].join('.')}: ${message}`,
      );
      throw new DomainError('invalid_request', problems.join('; '));
    }
    parsedParts[part] = result.data;
  }
  return parsedParts;
}

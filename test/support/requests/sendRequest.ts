import {
  apiRoutes,
  errorBodySchema,
  type ErrorCode,
  type MutationResult,
  type RouteDefinition,
  type RouteName,
} from '@lidmark/domain';
import type { TestServer } from '../server';

/** A call whose parts may hold any value, unlike the typed client's. */
export interface RawRequest {
  route: RouteName;
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export type Outcome = 'ok' | ErrorCode;

const INFINITY_PLACEHOLDER = '<infinity>';

/** Encodes a lone surrogate as invalid UTF-8, where `encodeURIComponent` would throw. */
function encodeUrlValue(value: unknown): string {
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  return text
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

function buildPath({ route, params, query }: RawRequest): string {
  const path = apiRoutes[route].path.replace(/:(\w+)/g, (_, name) =>
    encodeUrlValue(params?.[name]),
  );
  const pairs = Object.entries(query ?? {}).flatMap(([name, values]) =>
    [values]
      .flat()
      .flatMap((value) => (value === undefined ? [] : `${name}=${encodeUrlValue(value)}`)),
  );
  return `${path}?${pairs.join('&')}`;
}

/** Bytes are sent as they are. `Infinity` becomes a JSON number that overflows a double. */
function encodeBody(body: unknown): BodyInit {
  if (ArrayBuffer.isView(body)) return body as BodyInit;
  return JSON.stringify(body, (_, value) =>
    value === Infinity ? INFINITY_PLACEHOLDER : value,
  ).replaceAll(`"${INFINITY_PLACEHOLDER}"`, '1e999');
}

/** Sends `request` over HTTP and reads the whole response. */
export async function sendRequest(server: TestServer, request: RawRequest, accessToken?: string) {
  const { method, upload }: RouteDefinition = apiRoutes[request.route];
  const hasBody = request.body !== undefined;
  const response = await fetch(server.url + buildPath(request), {
    method,
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(hasBody && { 'content-type': upload?.contentType ?? 'application/json' }),
    },
    body: hasBody ? encodeBody(request.body) : undefined,
  });
  return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
}

/** Returns the error of the response, or else that of the first rejected mutation in it. */
export async function attemptRequest(
  server: TestServer,
  request: RawRequest,
  accessToken?: string,
): Promise<{ outcome: Outcome; message?: string }> {
  const { status, body } = await sendRequest(server, request, accessToken);
  if (status !== 200) {
    const { code, message } = errorBodySchema.parse(JSON.parse(body.toString()));
    return { outcome: code, message };
  }
  const results: MutationResult[] =
    request.route === 'pushMutations' ? JSON.parse(body.toString()).results : [];
  const rejection = results.find((result) => result.outcome === 'rejected');
  return rejection ? { outcome: rejection.code, message: rejection.message } : { outcome: 'ok' };
}

import {
  apiRoutes,
  DomainError,
  errorBodySchema,
  type RouteDefinition,
  type RouteName,
  type RouteOutput,
} from '@lidmark/domain';
import { concatBytes } from '@noble/hashes/utils.js';
import { NetworkError, type Api } from './Api';

const JSON_TIMEOUT_MS = 20_000;
/** Restarts with each chunk of a download, since the server streams a long report as it builds it. */
const FILE_TIMEOUT_MS = 120_000;

interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

function buildPath(route: RouteDefinition, { params = {}, query = {} }: RequestParts): string {
  const path = route.path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) searchParams.append(name, String(value));
  }
  const queryString = searchParams.toString();
  return queryString ? `${path}?${queryString}` : path;
}

function buildRequest(route: RouteDefinition, body: unknown, accessToken?: string): RequestInit {
  const headers: Record<string, string> = {};
  if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
  if (body === undefined) return { method: route.method, headers };
  headers['Content-Type'] = route.upload?.contentType ?? 'application/json';
  return {
    method: route.method,
    headers,
    body: route.upload ? (body as BodyInit) : JSON.stringify(body),
  };
}

/**
 * Reads the body as a stream, which rejects when the connection fails. On Android, `arrayBuffer()`
 * of Expo's fetch resolves with the bytes received so far, which would export a truncated report.
 */
async function readDownload(response: Response, onChunk: () => void): Promise<Uint8Array> {
  if (!response.body) throw new Error('response.body of a download is null');
  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
    onChunk();
  }
  return concatBytes(...chunks);
}

async function readResponse(
  route: RouteDefinition,
  response: Response,
  onChunk: () => void,
): Promise<unknown> {
  if (!response.ok) {
    // An error body in another format came from a proxy or a captive portal, and fails to parse.
    const { code, message } = errorBodySchema.parse(await response.json());
    throw new DomainError(code, message);
  }
  return route.download ? readDownload(response, onChunk) : response.json();
}

export function createHttpApi(baseUrl: string): Api {
  const origin = baseUrl.replace(/\/+$/, '');
  return {
    async callRoute<Name extends RouteName>(name: Name, input: RequestParts, accessToken?: string) {
      const route: RouteDefinition = apiRoutes[name];
      const controller = new AbortController();
      const timeoutMs = route.upload || route.download ? FILE_TIMEOUT_MS : JSON_TIMEOUT_MS;
      const startTimeout = () => setTimeout(() => controller.abort(), timeoutMs);
      let timeoutId = startTimeout();
      const restartTimeout = () => {
        clearTimeout(timeoutId);
        timeoutId = startTimeout();
      };
      try {
        const response = await fetch(origin + buildPath(route, input), {
          ...buildRequest(route, input.body, accessToken),
          signal: controller.signal,
        });
        return (await readResponse(route, response, restartTimeout)) as RouteOutput<Name>;
      } catch (error) {
        if (error instanceof DomainError) throw error;
        throw new NetworkError(`${route.method} ${route.path} got no API response`, {
          cause: error,
        });
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}

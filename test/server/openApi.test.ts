import { MUTATION_TYPES } from '@lidmark/domain';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

async function getOperation(method: string, path: string) {
  return (await server.fastify.inject('/openapi.json')).json().paths[path][method];
}

async function listMutationSchemas(): Promise<{ title: string }[]> {
  const { requestBody } = await getOperation('post', '/sync');
  return requestBody.content['application/json'].schema.properties.mutations.items.anyOf;
}

test('a push lists every mutation type', async () => {
  expect((await listMutationSchemas()).map(({ title }) => title)).toEqual(MUTATION_TYPES);
});

test('a mutation type lists its payload fields with their limits', async () => {
  const schema = (await listMutationSchemas()).find(({ title }) => title === 'batch.count');

  expect(schema).toHaveProperty('properties.payload.required', ['batchId', 'remaining']);
  expect(schema).toHaveProperty('properties.payload.properties.remaining.maximum', 1_000_000);
});

test('an upload is described as a file of its content type', async () => {
  const { requestBody } = await getOperation('post', '/photos');

  expect(requestBody.content).toEqual({
    'image/jpeg': { schema: { type: 'string', format: 'binary' } },
  });
});

test('a download is described as a file, and its errors as JSON', async () => {
  const { responses } = await getOperation('get', '/inspection-pack');

  expect(Object.keys(responses['200'].content)).toEqual(['application/pdf']);
  expect(Object.keys(responses['4XX'].content)).toEqual(['application/json']);
});

import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Serves JSON on a loopback port for the calling test file. */
export function setUpMockServer() {
  const responseByPath = new Map();
  const mock = {
    origin: '',
    requests: [],
    setResponse: (path, body, status = 200) =>
      responseByPath.set(path, { body, status }),
  };
  const server = createServer(async (request, response) => {
    const { method, url: path } = request;
    mock.requests.push({ method, path, body: await text(request) });
    const { status, body } = responseByPath.get(path) ?? {
      status: 404,
      body: {},
    };
    response
      .writeHead(status, {
        'content-type': 'application/json',
        connection: 'close',
      })
      .end(JSON.stringify(body));
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    mock.origin = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    responseByPath.clear();
    mock.requests = [];
  });
  afterAll(() => once(server.close(), 'close'));
  return mock;
}

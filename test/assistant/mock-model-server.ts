import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Starts a loopback stand-in for an OpenAI-compatible server. It has no model: a test sets each response. */
export async function startMockModelServer() {
  const requests = [];
  let nextResponse = { status: 500, headers: {}, body: {} };
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    response.writeHead(nextResponse.status, nextResponse.headers).end(JSON.stringify(nextResponse.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setResponse(status, body, headers = {}) {
    nextResponse = { status, body, headers };
  }

  return {
    environment: { AI_BASE_URL: `http://127.0.0.1:${server.address().port}/v1/`, AI_MODEL: 'test-model' },
    requests,
    setResponse,
    setCompletion: (result) => setResponse(200, { choices: [{ message: { content: JSON.stringify(result) } }] }),
    close: () => server.close().closeAllConnections(),
  };
}

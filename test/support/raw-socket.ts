import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { PROTOCOL_VERSION, SYNC_PATH } from '@forum/core/sync/protocol';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Opens a sync socket without the client, to send frames that the client never would. Resolves after the handshake. */
export async function openRawSocket(serverUrl: string, { forumId, token }: { forumId: string; token: string }) {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + SYNC_PATH);
  const receivedFrames = [];
  socket.on('message', (data) => receivedFrames.push(JSON.parse(String(data))));
  socket.on('error', () => undefined);
  onTestFinished(() => socket.terminate());

  /** Resolves to the first frame that satisfies `isReply`, or to `undefined` once the socket is closed. */
  function sendFrame(frame, isReply) {
    return new Promise((resolve) => {
      if (socket.readyState === WebSocket.CLOSED) return resolve(undefined);
      const finish = (reply) => {
        socket.off('message', onMessage).off('close', onClose);
        resolve(reply);
      };
      const onMessage = () => isReply(receivedFrames.at(-1)) && finish(receivedFrames.at(-1));
      const onClose = () => finish(undefined);
      socket.on('message', onMessage).on('close', onClose).send(JSON.stringify(frame));
    });
  }

  await once(socket, 'open');
  const position = { generation: null, cursor: null, pendingCommandId: null };
  const hello = { type: 'hello', protocolVersion: PROTOCOL_VERSION, token, forumId, ...position };
  await sendFrame(hello, (frame) => frame.type === 'ready');

  const sendCommand = (command) =>
    sendFrame({ type: 'command', id: randomUUID(), ...command }, (frame) => frame.receipt || frame.type === 'retry');
  return { socket, receivedFrames, sendCommand };
}

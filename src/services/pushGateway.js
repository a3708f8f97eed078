import uuid from 'react-native-uuid';
import {computeBackoffMs} from './backoff';

const HEARTBEAT_INTERVAL_MS = 25000;
const SESSION_ENDED_CLOSE_CODE = 4401;

/**
 * Creates the PushGateway on the server's WebSocket. `onMessage` listeners
 * receive the server's `ready`, `notification` and `change` frames, and
 * `{type: 'unauthenticated'}` when the server refuses the token.
 */
export const createPushGateway = ({apiUrl}) => {
  const url = `${apiUrl.replace(/^http/, 'ws')}/live`;
  const pushToken = `websocket:${uuid.v4()}`;
  const listeners = new Set();
  let credentials = null;
  let socket = null;
  let failureCount = 0;
  let isAwaitingFrame = false;
  let heartbeatTimer;
  let reconnectTimer;

  const emitMessage = message =>
    listeners.forEach(listener => listener(message));

  const sendFrame = frame => {
    if (socket?.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(frame));
    }
  };

  const closeSocket = () => {
    clearInterval(heartbeatTimer);
    clearTimeout(reconnectTimer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  };

  const scheduleReconnect = () => {
    closeSocket();
    failureCount += 1;
    reconnectTimer = setTimeout(openSocket, computeBackoffMs(failureCount));
  };

  // Android has no read timeout, so a dead connection stays open until an
  // interval passes with no frame.
  const checkHeartbeat = () => {
    if (isAwaitingFrame) {
      scheduleReconnect();
      return;
    }
    isAwaitingFrame = true;
    sendFrame({type: 'ping'});
  };

  const handleFrame = event => {
    const frame = JSON.parse(event.data);
    isAwaitingFrame = false;
    if (frame.type === 'ready') {
      failureCount = 0;
    } else if (frame.type === 'notification') {
      credentials.afterSequence = Math.max(
        credentials.afterSequence ?? 0,
        frame.notification.sequence,
      );
    }
    if (frame.type !== 'pong') {
      emitMessage(frame);
    }
  };

  const handleClose = event => {
    if (event.code === SESSION_ENDED_CLOSE_CODE) {
      closeSocket();
      emitMessage({type: 'unauthenticated'});
    } else {
      scheduleReconnect();
    }
  };

  const openSocket = () => {
    socket = new WebSocket(url);
    socket.onopen = () => sendFrame({type: 'authenticate', ...credentials});
    socket.onmessage = handleFrame;
    socket.onclose = handleClose;
    isAwaitingFrame = true;
    heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
  };

  return {
    /** Connects, replacing any earlier connection, and returns the push token. */
    register: async ({token, afterSequence}) => {
      closeSocket();
      credentials = {token, afterSequence};
      failureCount = 0;
      openSocket();
      return pushToken;
    },

    unregister: async () => {
      closeSocket();
      credentials = null;
    },

    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Tells the server that these notifications need no email fallback. */
    confirm: async ids => sendFrame({type: 'confirm', ids}),
  };
};

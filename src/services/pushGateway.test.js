import {createPushGateway} from './pushGateway';

const HEARTBEAT_INTERVAL_MS = 25000;
const FIRST_RETRY_MS = 1000;

let sockets;
let gateway;
let listener;

class FakeWebSocket {
  static OPEN = 1;
  frames = [];
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(text) {
    this.frames.push(JSON.parse(text));
  }

  emitFrame(frame) {
    this.onmessage({data: JSON.stringify(frame)});
  }

  acceptConnection() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen();
    this.emitFrame({type: 'ready'});
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  sockets = [];
  global.WebSocket = FakeWebSocket;
  listener = jest.fn();
  gateway = createPushGateway({apiUrl: 'https://api.test'});
  gateway.onMessage(listener);
  await gateway.register({token: 'secret', afterSequence: 3});
  sockets[0].acceptConnection();
});

test('authenticates in the first frame, not in the URL', () => {
  expect(sockets[0].url).toBe('wss://api.test/live');
  expect(sockets[0].frames).toEqual([
    {type: 'authenticate', token: 'secret', afterSequence: 3},
  ]);
});

test('passes frames to its listeners', () => {
  sockets[0].emitFrame({type: 'change', topics: ['jobs']});

  expect(listener).toHaveBeenLastCalledWith({type: 'change', topics: ['jobs']});
});

test('confirms notifications', async () => {
  await gateway.confirm(['a']);

  expect(sockets[0].frames).toContainEqual({type: 'confirm', ids: ['a']});
});

test('reconnects, catching up from the last notification', () => {
  sockets[0].emitFrame({type: 'notification', notification: {sequence: 7}});

  sockets[0].onclose({code: 1006});
  jest.advanceTimersByTime(FIRST_RETRY_MS);
  sockets[1].acceptConnection();

  expect(sockets[1].frames[0].afterSequence).toBe(7);
});

test('keeps a connection that answers pings', () => {
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  sockets[0].emitFrame({type: 'pong'});
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + FIRST_RETRY_MS);

  expect(sockets[0].frames).toContainEqual({type: 'ping'});
  expect(sockets).toHaveLength(1);
});

test('replaces a connection that does not answer a ping', () => {
  jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS + FIRST_RETRY_MS);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('stops when the server ends the session', () => {
  sockets[0].onclose({code: 4401});

  expect(listener).toHaveBeenLastCalledWith({type: 'unauthenticated'});
  expect(jest.getTimerCount()).toBe(0);
});

test('stops when unregistered', async () => {
  await gateway.unregister();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

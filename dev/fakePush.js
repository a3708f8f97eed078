import {createEmitter} from './jest/createEmitter';

/** Creates a PushGateway for Jest that delivers the messages of a test's script. */
export const createFakePush = () => {
  const messages = createEmitter();
  let sequence = 0;
  let isRegistered = false;

  const emitMessage = message => {
    if (isRegistered) {
      messages.emit(message);
    }
  };

  return {
    register: jest.fn(async () => {
      isRegistered = true;
      return 'fake-push-token';
    }),
    unregister: jest.fn(async () => {
      isRegistered = false;
    }),
    onMessage: messages.subscribe,
    confirm: jest.fn(async () => {}),

    emitMessage,
    emitChange: topics => emitMessage({type: 'change', topics}),
    emitNotification: fields => {
      sequence += 1;
      const notification = {
        id: `notification-${sequence}`,
        sequence,
        text: 'New job',
        link: '',
        ...fields,
      };
      emitMessage({type: 'notification', notification});
      return notification;
    },
  };
};

import {act, fireEvent, screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {buildDocument} from '../../../dev/fakeServer/documents';
import {buildJob} from '../../../dev/fakeServer/jobs';
import {renderApp} from '../../../dev/jest/renderApp';
import {pressButton, pressByRole} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';
import DocumentText from './components/DocumentText';

jest.mock('./components/DocumentText', () =>
  jest.fn(jest.requireActual('./components/DocumentText').default),
);

const SIGN_ROUTE = 'POST /documents/:id/signatures';

let phone;

beforeEach(() => {
  phone = createTestPhone();
});

const openJob = async (documents = [buildDocument()]) => {
  phone.server.db.documents = documents;
  phone.server.db.jobs.push(buildJob({documents}));
  await renderApp(phone, {signInAs: 'field', link: 'jobs/job'});
};

const openSignature = async () => {
  await openJob();
  await pressButton('Collect signature');
};

const startStroke = () => {
  const gesture = createGestureController('signature-pad');
  act(() => {
    gesture.begin({x: 10, y: 20});
    gesture.activate({x: 10, y: 20});
    gesture.update({x: 60, y: 90});
  });
  return gesture;
};

const drawStroke = async () => {
  const gesture = startStroke();
  await act(async () => gesture.end());
};

const enterName = () =>
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Dana Whitfield');

const signAndSave = async () => {
  enterName();
  await drawStroke();
  await pressButton('Save signature');
};

const editOnServer = async () => {
  Object.assign(phone.server.db.documents[0], {body: 'Edited', version: 2});
  act(() => phone.device.pushGateway.emitChange(['documents']));
  await advanceTime(1000);
};

const listSentSignatures = () =>
  phone.server.getRequests(SIGN_ROUTE).map(request => request.body);

test('sends the name, the strokes and the version on screen', async () => {
  await openSignature();

  await signAndSave();

  expect(listSentSignatures()).toMatchObject([
    {
      signerName: 'Dana Whitfield',
      documentVersion: 1,
      strokesSvg: expect.stringContaining('<path d="M10 20L60 90"/>'),
    },
  ]);
});

test('returns to the job after saving', async () => {
  await openSignature();

  await signAndSave();

  expect(screen.getByRole('button', {name: 'Start'})).toBeVisible();
});

test('needs a name and a stroke', async () => {
  await openSignature();

  await pressButton('Save signature');

  expect(screen.getByText('Enter your full name.')).toBeVisible();
  expect(screen.getByText('Sign in the box with your finger.')).toBeVisible();
});

test('has no stroke after Clear', async () => {
  await openSignature();
  enterName();
  await drawStroke();

  await pressButton('Clear');
  await pressButton('Save signature');

  expect(listSentSignatures()).toEqual([]);
});

test('renders only the pad during a stroke', async () => {
  await openSignature();
  DocumentText.mockClear();

  startStroke();

  expect(DocumentText).not.toHaveBeenCalled();
});

test('shows as signed at once with no connection', async () => {
  await openJob();
  await phone.setOffline(true);
  await pressButton('Collect signature');

  await signAndSave();

  expect(screen.getByText('Signed')).toBeVisible();
  expect(screen.getByText('Dana Whitfield · Waiting to sync')).toBeVisible();
});

test('stays on the form when the phone cannot store the signature', async () => {
  await openSignature();
  phone.device.keyValueStore.setItem.mockRejectedValue(new Error('disk full'));

  await signAndSave();

  expect(screen.getByText(/Your phone couldn’t save this/)).toBeOnTheScreen();
});

test('keeps a signature in progress through a 401', async () => {
  await openSignature();
  enterName();
  await drawStroke();
  phone.server.db.sessions = {};
  await editOnServer();
  await pressButton('Sign in with your company');
  await phone.completeLogin('field');

  await pressButton('Save signature');

  expect(listSentSignatures()).toMatchObject([
    {documentVersion: 1, strokesSvg: expect.stringContaining('M10 20L60 90')},
  ]);
});

test('shows an edit that arrives before the client starts', async () => {
  await openSignature();

  await editOnServer();

  expect(screen.getByText('Edited')).toBeVisible();
});

test('keeps the text on screen once the client has started', async () => {
  await openSignature();
  enterName();

  await editOnServer();
  await signAndSave();

  expect(listSentSignatures()).toMatchObject([{documentVersion: 1}]);
});

test('asks which of several documents to sign', async () => {
  await openJob([
    buildDocument(),
    buildDocument({id: 'change', title: 'Change order', body: 'Add a shelf.'}),
  ]);

  await pressButton('Collect signature');
  await pressByRole('radio', 'Change order');

  expect(screen.getByText('Add a shelf.')).toBeVisible();
});

test('says what to do when there is nothing to sign', async () => {
  await openJob([]);

  await pressButton('Collect signature');

  expect(screen.getByText(/Ask the office to send a document/)).toBeVisible();
});

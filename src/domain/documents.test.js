import {buildDocument} from '../../dev/fakeServer/documents';
import {applySignActions, findLatestState} from './documents';

const signature = {id: 'signature', signerName: 'Dana Whitfield'};
const actions = [{payload: {document: buildDocument(), signature}}];

describe('a queued signature', () => {
  test('signs the unchanged document', () => {
    expect(applySignActions([buildDocument()], actions)).toMatchObject([
      {id: 'document', status: 'signed', signature, isUnsent: true},
    ]);
  });

  test.each([
    ['edited', [buildDocument({body: 'Edited', version: 2})]],
    ['deleted', []],
    ['signed', [buildDocument({status: 'signed', signature: {id: 'other'}})]],
  ])('is a copy with the signed text if it was %s', (_change, documents) => {
    const [copy, ...originals] = applySignActions(documents, actions);

    expect(copy).toMatchObject({
      id: 'signature',
      status: 'signed',
      body: 'The work is complete.',
    });
    expect(originals).toEqual(documents);
  });

  test('changes nothing once the data has it', () => {
    const documents = [buildDocument({status: 'signed', signature})];

    expect(applySignActions(documents, actions)).toBe(documents);
  });
});

test.each([{version: 2}, {status: 'signed'}])(
  'prefers the cached state with %j',
  fields => {
    const expected = buildDocument(fields);

    expect(findLatestState([buildDocument(), expected])).toBe(expected);
  },
);

import {applyRecordActions} from './pendingRecords';

const edit = {payload: {id: 'a', name: 'Edited', version: 2}};

describe('applyRecordActions', () => {
  test('shows an unsent edit over the stored record', () => {
    const actual = applyRecordActions(
      [{id: 'a', name: 'Stored', version: 1}],
      [edit],
    );

    expect(actual).toEqual([
      {id: 'a', name: 'Edited', version: 2, isUnsent: true},
    ]);
  });

  test('keeps a stored record that is already as new as the edit', () => {
    const records = [{id: 'a', name: 'Newer', version: 3}];

    expect(applyRecordActions(records, [edit])).toEqual(records);
  });

  test('removes a record that was added and then deleted', () => {
    expect(
      applyRecordActions([], [edit, {payload: {id: 'a', isDeleted: true}}]),
    ).toEqual([]);
  });
});

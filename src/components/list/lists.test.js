import {fireEvent, screen} from '@testing-library/react-native';
import times from 'lodash-es/times';
import {ListRow, PagedList, ReorderableList, Text} from '~components';
import {pressButton, renderScreen} from '../../../dev/jest/renderScreen';

const buildItems = count => times(count, index => ({id: `Row ${index}`}));
const renderRow = item => <ListRow title={item.id} />;

describe('PagedList', () => {
  const renderList = (query, props) =>
    renderScreen(() => (
      <PagedList
        query={query}
        renderItem={renderRow}
        empty={<Text>No rows yet</Text>}
        {...props}
      />
    ));

  test('mounts only the first rows of a long list', async () => {
    await renderList({data: buildItems(500)});

    expect(screen.getByText('Row 0')).toBeOnTheScreen();
    expect(screen.queryByText('Row 499')).toBeNull();
  });

  test('loads the next page at its end', async () => {
    const loadMore = jest.fn();
    await renderList({data: buildItems(3), loadMore});

    fireEvent(screen.getByText('Row 2'), 'endReached');

    expect(loadMore).toHaveBeenCalled();
  });

  test('offers Retry for a page that failed', async () => {
    const loadMore = jest.fn();
    const error = {code: 'offline'};
    await renderList({
      data: buildItems(3),
      error,
      isFetchNextPageError: true,
      loadMore,
    });

    await pressButton('Retry');

    expect(loadMore).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['', 'No rows yet'],
    ['ridge', 'No results'],
  ])(
    'with no rows and the search "%s" shows "%s"',
    async (search, expected) => {
      await renderList({data: {items: []}}, {search});

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );
});

describe('ReorderableList', () => {
  const items = buildItems(3);
  const renderList = onReorder =>
    renderScreen(() => (
      <ReorderableList
        items={items}
        renderItem={renderRow}
        getLabel={item => item.id}
        onReorder={onReorder}
      />
    ));

  test('moves a row by its buttons', async () => {
    const onReorder = jest.fn();
    await renderList(onReorder);

    await pressButton('Reorder Row 2');
    await pressButton('Move up');

    expect(onReorder).toHaveBeenCalledWith([items[0], items[2], items[1]]);
  });

  test('offers no Move up for the first row', async () => {
    await renderList(jest.fn());

    await pressButton('Reorder Row 0');

    expect(screen.getByText('Move down')).toBeOnTheScreen();
    expect(screen.queryByText('Move up')).toBeNull();
  });
});

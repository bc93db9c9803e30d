import {FlashList} from '@shopify/flash-list';
import {act, render} from '@testing-library/react-native';
import {CardList} from './CardList';

jest.mock('@shopify/flash-list', () => ({FlashList: jest.fn(() => null)}));

const getListProps = () => FlashList.mock.lastCall[0];
const scrollToEnd = () => act(() => getListProps().onEndReached());

function renderList(itemCount, onEndReached) {
  const items = Array.from({length: itemCount}, (_, id) => ({id}));
  render(<CardList items={items} onEndReached={onEndReached} />);
}

test('adds the rest of a long list when the user scrolls to its end', () => {
  renderList(700);
  expect(getListProps().data).toHaveLength(500);

  scrollToEnd();

  expect(getListProps().data).toHaveLength(700);
});

test('calls onEndReached only at the last item', () => {
  const onEndReached = jest.fn();
  renderList(700, onEndReached);

  scrollToEnd();
  scrollToEnd();

  expect(onEndReached).toHaveBeenCalledTimes(1);
});

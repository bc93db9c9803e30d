import {render, screen} from '@testing-library/react-native';
import {Text} from '../Text';
import {CardList} from './CardList';

function buildList(ids) {
  return (
    <CardList
      items={ids.map(id => ({id}))}
      renderItem={item => <Text>{item.id}</Text>}
    />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores a layout event that arrives after its row was removed', async () => {
  render(buildList(['first', 'second']));
  const handleLayout = findLayoutHandler(await screen.findByText('second'));
  screen.rerender(buildList(['first']));
  const event = {nativeEvent: {layout: {width: 360, height: 64}}};

  expect(() => handleLayout(event)).not.toThrow();
});

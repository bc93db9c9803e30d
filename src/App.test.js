import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {createMemoryServices} from '../dev/memoryServices';
import {App} from './App';

test('shows the introduction only until it is skipped', async () => {
  const services = createMemoryServices();
  render(<App services={services} />);
  await userEvent.press(await screen.findByRole('button', {name: 'Skip'}));
  await screen.findByText('Welcome to Kakra');
  screen.unmount();

  render(<App services={services} />);

  expect(await screen.findByText('Welcome to Kakra')).toBeOnTheScreen();
});

test('leads from the last page of the introduction to Sign in', async () => {
  render(<App services={createMemoryServices()} />);
  const contentOffset = {x: 2 * Dimensions.get('window').width};
  fireEvent.scroll(await screen.findByTestId('intro-pager'), {
    nativeEvent: {contentOffset},
  });

  await userEvent.press(screen.getByRole('button', {name: 'Get started'}));

  expect(await screen.findByText('Welcome to Kakra')).toBeOnTheScreen();
});

test('starts on a retry after the storage could not be read', async () => {
  const rejectRead = () => Promise.reject(new Error('storage is locked'));
  const {openStorage} = createMemoryServices();
  let isLocked = true;
  const services = createMemoryServices({
    openStorage: name => ({
      ...openStorage(name),
      getItem: key =>
        isLocked ? rejectRead() : openStorage(name).getItem(key),
      getMany: keys =>
        isLocked ? rejectRead() : openStorage(name).getMany(keys),
    }),
  });
  render(<App services={services} />);
  await screen.findByText('Kakra could not start');

  isLocked = false;
  await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByText('Sell on instalments')).toBeOnTheScreen();
});

import {render, screen, userEvent} from '@testing-library/react-native';
import {Text} from '../components';
import {ScreenBoundary} from './ScreenBoundary';

const navigation = {canGoBack: () => false};

test('shows the screen again when the user retries after a crash', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFailing = true;
  function FailingScreen() {
    if (isFailing) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ScreenBoundary navigation={navigation}>
      <FailingScreen />
    </ScreenBoundary>,
  );
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

  isFailing = false;
  await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

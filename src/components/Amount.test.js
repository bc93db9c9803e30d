import {render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {Amount} from './Amount';

test('shows the currency on a main amount', () => {
  render(<Amount pesewas={185_000} size="main" />);

  expect(screen.getByText('GHS 1,850.00')).toBeOnTheScreen();
});

test('strikes through a voided amount', () => {
  render(<Amount pesewas={80_000} isVoided />);

  expect(screen.getByText('800.00')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
});

test('shrinks an amount of twelve characters on a 320 dp screen', () => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({width: 320});

  render(<Amount pesewas={123_456_789} size="main" />);

  expect(screen.getByText('GHS 1,234,567.89')).toHaveStyle({fontSize: 27});
});

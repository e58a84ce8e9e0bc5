import { act, fireEvent, screen, within } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { renderApp } from './renderApp';

beforeEach(async () => {
  axios.defaults.adapter = () => Promise.reject(new AxiosError('Network Error'));
  await renderApp('/calculator', { apiBaseUrl: 'http://localhost' });
  // Flushes the session restore, after which the first screen mounts.
  await act(async () => undefined);
  fireEvent.changeText(screen.getByLabelText('Target monthly income'), '23,000');
  fireEvent.changeText(screen.getByLabelText('Annual cash dividend per share'), '2.3');
});

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

function showKeyboard() {
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 300 } }),
  );
}

it('calculates while signed out and offline', () => {
  expect(screen.getByTestId('result-lots')).toHaveTextContent('120 lots');
});

it('repeats the result above the keyboard', () => {
  expect(screen.queryByTestId('keyboard-bar')).toBeNull();
  showKeyboard();
  expect(within(screen.getByTestId('keyboard-bar')).getByText('120 lots')).toBeOnTheScreen();
});

it('closes the number pad with Done', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  showKeyboard();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

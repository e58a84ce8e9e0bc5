import { act, fireEvent, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { router } from 'expo-router';
import { renderApp } from './renderApp';

test('a double tap on a link opens its screen once', async () => {
  axios.defaults.adapter = () => Promise.reject(new AxiosError('Network Error'));
  await renderApp('/more', { apiBaseUrl: 'http://localhost' });
  const link = await screen.findByRole('button', { name: /^Settings/ }, { timeout: 60_000 });

  await act(async () => fireEvent.press(link));
  await act(async () => fireEvent.press(link));
  await act(async () => router.back());

  expect(screen.getByRole('heading', { name: 'More' })).toBeOnTheScreen();
});

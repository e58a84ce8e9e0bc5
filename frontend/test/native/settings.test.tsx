import { screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { createMemoryTokenStore } from '../support/memoryTokenStore';
import { renderApp } from './renderApp';

test('offers a retry when GET /me fails and no account is stored', async () => {
  axios.defaults.adapter = async (config) => {
    const data = { error: { code: 'internal_error', message: '' } };
    const response = { data, status: 500, statusText: '', headers: {}, config };
    throw new AxiosError('Request failed', undefined, config, undefined, response);
  };

  await renderApp('/settings', {
    apiBaseUrl: 'http://localhost',
    tokenStore: createMemoryTokenStore('token'),
  });

  expect(
    await screen.findByRole('button', { name: 'Try again' }, { timeout: 60_000 }),
  ).toBeOnTheScreen();
});

import axios from 'axios';
import type { SignInOption } from '@/services/services';
import { apiBaseUrl } from './apiBaseUrl';

export const testSignInOptions: SignInOption[] = ['Free', 'Plus', 'Pro'].map((name) => ({
  label: `Test ${name}`,
  async requestToken() {
    const body = { name, tier: name.toLowerCase() };
    const response = await axios.post<{ token: string }>(`${apiBaseUrl}/dev/sign-in`, body, {
      timeout: 10_000,
    });
    return response.data.token;
  },
}));

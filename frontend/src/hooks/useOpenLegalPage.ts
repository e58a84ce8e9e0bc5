import { openBrowserAsync } from 'expo-web-browser';
import { useRuntime } from '@/services/runtime';
import { useLanguage } from './useLanguage';

export type LegalPage = 'disclaimer' | 'terms' | 'privacy';

export function useOpenLegalPage(): (page: LegalPage) => void {
  const { apiBaseUrl } = useRuntime().services;
  const language = useLanguage();
  return (page) => void openBrowserAsync(`${apiBaseUrl}/legal/${language}/${page}`);
}

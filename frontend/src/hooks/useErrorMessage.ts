import { useTranslation } from 'react-i18next';
import { RequestError } from '@/services/requestError';

/** Returns a function that words any thrown value for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return (error) => {
    const code: string = error instanceof RequestError ? error.code : 'unknown';
    return t(code, { defaultValue: t('unknown') });
  };
}

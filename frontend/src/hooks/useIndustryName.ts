import { useTranslation } from 'react-i18next';

/** Returns a function that translates an industry's name as the exchange publishes it. */
export function useIndustryName(): (industry: string) => string {
  const { t } = useTranslation('industries');
  return (industry) => t(industry, { defaultValue: industry });
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';

/**
 * Warns that figures span an unexplained price jump: `all` of a section's figures, or those
 * `marked` by `addJumpMark`.
 */
export function JumpNotice({ scope }: { scope: 'all' | 'marked' }): ReactElement {
  const { t } = useTranslation('stockCharts');
  return <Notice testID="jump-notice" tone="amber" icon="alert" text={t(`jump.${scope}`)} />;
}

export function addJumpMark(text: string, spansUnexplainedJump = false): string {
  return spansUnexplainedJump ? `${text}*` : text;
}

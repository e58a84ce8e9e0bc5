import type { Market } from '@sanwen/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';

export function UnreportedBoardsNotice({ boards = [] }: { boards?: Market[] }): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  return boards.map((board) => (
    <Notice
      key={board}
      tone="amber"
      text={t('unreportedBoard', { board: t(`common:markets.${board}`) })}
    />
  ));
}

import { INVESTOR_FILTERS } from '@sanwen/core';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/Stack';
import { InvestorControl, WindowControl } from '../shared/FilterControls';
import { useMarketFilters } from '../shared/useMarketFilters';

export function FlowFilterBar(): ReactElement {
  const filters = useMarketFilters((state) => state.flowFilters);
  const updateFilters = useMarketFilters((state) => state.updateFlowFilters);
  return (
    <Row flexWrap="wrap" gap="$sm">
      <Column flexGrow={2}>
        <InvestorControl
          investors={INVESTOR_FILTERS}
          value={filters.investor}
          onChange={(investor) => updateFilters({ investor })}
        />
      </Column>
      <Column flexGrow={1}>
        <WindowControl value={filters.window} onChange={(window) => updateFilters({ window })} />
      </Column>
    </Row>
  );
}

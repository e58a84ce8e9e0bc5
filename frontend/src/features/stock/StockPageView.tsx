import { type StockPage, VIEWS_LEFT_HEADER } from '@sanwen/core';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PillBar } from '@/components/PillBar';
import { useGutter } from '@/components/screen/useGutter';
import { useScrollProps } from '@/components/screen/useScrollProps';
import { Column } from '@/components/Stack';
import { StaleBanner } from '@/components/StaleBanner';
import { COLORS, SPACE } from '@/constants/tokens';
import type { Resource } from '@/hooks/useResource';
import { DisclaimerFooter } from './DisclaimerFooter';
import { Quote } from './overview/Quote';
import { VerdictsCard } from './overview/VerdictsCard';
import { findSection } from './sectionState';
import { SECTION_IDS, type SectionId } from './sectionTypes';
import { StockSection } from './StockSection';
import { useSectionScroll } from './useSectionScroll';

const PILL_BAR_INDEXES = [1];

export function StockPageView({
  page,
  resource,
}: {
  page: StockPage;
  resource: Resource<StockPage>;
}): ReactElement {
  const { t } = useTranslation('stock');
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const { refreshControl } = useScrollProps(resource.refresh);
  const scrollView = useRef<ScrollView>(null);
  const { mountedIds, activeId, scrollToSection, recordHeight, handleScroll } =
    useSectionScroll(scrollView);
  const viewsLeft = resource.headers?.[VIEWS_LEFT_HEADER.toLowerCase()];
  const pills = SECTION_IDS.filter((id) => findSection(page, id)?.isAvailable !== false).map(
    (id) => ({
      value: id,
      label: t(`pills.${id}`),
    }),
  );
  // A section that does not apply has no pill, so the preceding pill stays selected.
  const reachedIds: SectionId[] = SECTION_IDS.slice(0, SECTION_IDS.indexOf(activeId) + 1);
  const activePill = pills.filter((pill) => reachedIds.includes(pill.value)).at(-1) ?? pills[0];

  return (
    <ScrollView
      ref={scrollView}
      testID="stock-page"
      refreshControl={refreshControl}
      stickyHeaderIndices={PILL_BAR_INDEXES}
      onScroll={handleScroll}
      scrollEventThrottle={32}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.lg }}
    >
      <View
        style={[styles.overview, { paddingHorizontal: gutter }]}
        onLayout={(event) => recordHeight('overview', event)}
      >
        {resource.isStale && <StaleBanner asOf={page.asOf} />}
        <Quote
          stock={page}
          marketCap={page.marketCap}
          viewsLeft={viewsLeft ? Number(viewsLeft) : undefined}
        />
        <VerdictsCard stock={page} details={{ page, onSelect: scrollToSection }} />
      </View>
      <View style={styles.pillBar}>
        <PillBar
          label={t('sectionsLabel')}
          options={pills}
          value={activePill?.value ?? activeId}
          onChange={scrollToSection}
          inset={gutter}
        />
      </View>
      <Column paddingHorizontal={gutter}>
        {mountedIds.map((id) => (
          <View
            key={id}
            testID={`section-${id}`}
            style={styles.section}
            onLayout={(event) => recordHeight(id, event)}
          >
            <StockSection id={id} page={page} />
          </View>
        ))}
        {mountedIds.length === SECTION_IDS.length && <DisclaimerFooter />}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACE.md, paddingTop: SPACE.lg },
  pillBar: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs, backgroundColor: COLORS.page },
  section: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});

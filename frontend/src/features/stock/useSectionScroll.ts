import { sum } from 'd3-array';
import { type RefObject, startTransition, useEffect, useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { SECTION_IDS, type SectionId } from './sectionTypes';

/** Long enough for a frame to paint between two sections. */
const MOUNT_INTERVAL_MS = 32;
/** A section becomes active when its top is this close to the pill bar. */
const ACTIVATION_DISTANCE = 40;
/** Scroll events are ignored for this long after a jump, so that the chosen pill stays selected. */
const JUMP_DURATION_MS = 900;

type BlockId = SectionId | 'overview';

interface SectionScroll {
  /** Grows one section at a time after the verdicts have rendered. */
  mountedIds: SectionId[];
  activeId: SectionId;
  scrollToSection(id: SectionId): void;
  recordHeight(id: BlockId, event: LayoutChangeEvent): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** The scroll offset that puts section `id` directly below the sticky pill bar. */
function getSectionOffset(heights: Map<BlockId, number>, id: SectionId): number {
  const precedingIds: BlockId[] = ['overview', ...SECTION_IDS.slice(0, SECTION_IDS.indexOf(id))];
  return sum(precedingIds, (precedingId) => heights.get(precedingId));
}

export function useSectionScroll(scrollView: RefObject<ScrollView | null>): SectionScroll {
  const [mountedCount, setMountedCount] = useState(0);
  const [activeId, setActiveId] = useState<SectionId>(SECTION_IDS[0]);
  const heights = useRef(new Map<BlockId, number>());
  const pendingId = useRef<SectionId | null>(null);
  const jumpTime = useRef(0);
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    if (mountedCount === SECTION_IDS.length) return;
    const mountNextSection = (): void =>
      setMountedCount((count) => Math.max(count, mountedCount + 1));
    const timer = setTimeout(() => startTransition(mountNextSection), MOUNT_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [mountedCount]);

  /** A jump waits until every block has reported its height. */
  function runPendingJump(): void {
    if (!pendingId.current || heights.current.size <= SECTION_IDS.length) return;
    scrollView.current?.scrollTo({
      y: getSectionOffset(heights.current, pendingId.current),
      animated: !isMotionReduced,
    });
    pendingId.current = null;
    jumpTime.current = Date.now();
  }

  return {
    mountedIds: SECTION_IDS.slice(0, mountedCount),
    activeId,
    scrollToSection: (id) => {
      setActiveId(id);
      setMountedCount(SECTION_IDS.length);
      pendingId.current = id;
      runPendingJump();
    },
    recordHeight: (id, event) => {
      heights.current.set(id, event.nativeEvent.layout.height);
      runPendingJump();
    },
    handleScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      if (Date.now() - jumpTime.current < JUMP_DURATION_MS) return;
      const isAtEnd =
        contentOffset.y > 0 && contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
      const reachedIds = SECTION_IDS.filter(
        (id) =>
          isAtEnd || getSectionOffset(heights.current, id) <= contentOffset.y + ACTIVATION_DISTANCE,
      );
      setActiveId(reachedIds.at(-1) ?? SECTION_IDS[0]);
    },
  };
}

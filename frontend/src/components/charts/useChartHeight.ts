import { useMedia } from '@tamagui/core';

const TABLET_HEIGHT_RATIO = 1.25;

/** Makes a chart taller on a tablet, whose width would otherwise flatten it. */
export function useChartHeight(phoneHeight: number): number {
  return useMedia().sm ? phoneHeight * TABLET_HEIGHT_RATIO : phoneHeight;
}

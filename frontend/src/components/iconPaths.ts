const CIRCLE = 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0';

/** Stroke paths on a 24 × 24 grid. */
export const ICON_PATHS = {
  alert: 'M12 4L21.5 20H2.5Z M12 10v4.5 M12 17.2v.1',
  arrowDown: 'M12 5v14 M6 13l6 6 6-6',
  arrowRight: 'M5 12h14 M13 6l6 6-6 6',
  arrowUp: 'M12 19V5 M6 11l6-6 6 6',
  bank: 'M3 9l9-5 9 5Z M6 12.5V17 M12 12.5V17 M18 12.5V17 M3.5 20h17',
  bars: 'M5 20v-7 M12 20V4 M19 20V9',
  bell: 'M6 16v-5a6 6 0 0 1 12 0v5l1.5 2h-15Z M10.5 21h3',
  calculator:
    'M6 3h12a1 1 0 0 1 1 1v16a1 1 0 0 1-1 1H6a1 1 0 0 1-1-1V4a1 1 0 0 1 1-1Z M9 7.5h6 M9 12.5h.1 M15 12.5h.1 M9 16.5h.1 M15 16.5h.1',
  calendar:
    'M5 5h14a1 1 0 0 1 1 1v13a1 1 0 0 1-1 1H5a1 1 0 0 1-1-1V6a1 1 0 0 1 1-1Z M4 10h16 M8 3v4 M16 3v4',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  chevronDown: 'M6 9l6 6 6-6',
  chevronLeft: 'M15 5l-7 7 7 7',
  chevronRight: 'M9 6l6 6-6 6',
  chevronUp: 'M6 15l6-6 6 6',
  clock: `${CIRCLE} M12 7v5l3.5 2`,
  close: 'M6 6l12 12 M18 6L6 18',
  coins: 'M5 7a7 3 0 1 0 14 0a7 3 0 1 0-14 0v10a7 3 0 0 0 14 0V7 M5 12a7 3 0 0 0 14 0',
  crown: 'M3.5 8l4.5 4 4-7 4 7 4.5-4-2 11h-13Z',
  document: 'M6 3h8l5 5v13H6Z M14 3v5h5 M9.5 13h6 M9.5 17h4',
  drag: 'M5 9h14 M5 15h14',
  edit: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19Z M14 6.5l3.5 3.5',
  external: 'M10 5H5v14h14v-5 M14 4h6v6 M20 4l-9 9',
  flows: 'M4 8h15 M15 4l4 4-4 4 M20 16H5 M9 12l-4 4 4 4',
  gauge: 'M4.5 18a9 9 0 1 1 15 0 M12 14l4-5',
  globe: `${CIRCLE} M3 12h18 M12 3c-5 5-5 13 0 18c5-5 5-13 0-18`,
  info: `${CIRCLE} M12 11v5.5 M12 7.7v.1`,
  key: 'M3 15.5a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0 M11 12l9-8.5 M16.5 7l3 3',
  list: 'M9 6h11 M9 12h11 M9 18h11 M4.5 6h.1 M4.5 12h.1 M4.5 18h.1',
  lock: 'M6 11h12a1 1 0 0 1 1 1v8H5v-8a1 1 0 0 1 1-1Z M8 11V8a4 4 0 0 1 8 0v3',
  mail: 'M3 5.5h18v13H3Z M3 7l9 6.5L21 7',
  minus: 'M6 12h12',
  more: 'M4 12a1 1 0 1 0 2 0a1 1 0 1 0-2 0 M11 12a1 1 0 1 0 2 0a1 1 0 1 0-2 0 M18 12a1 1 0 1 0 2 0a1 1 0 1 0-2 0',
  offline:
    'M3 3l18 18 M2.5 9.5a14 14 0 0 1 3.5-2.5 M11 5.5a14 14 0 0 1 10.5 4 M6 13a9 9 0 0 1 4-2.2 M9 16.2a4.5 4.5 0 0 1 6 0 M12 19.7v.1',
  plus: 'M12 5v14 M5 12h14',
  refresh: 'M20 12a8 8 0 1 1-2.5-5.8L20 8.5 M20 3.5v5h-5',
  search: 'M4 10.5a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0-13 0 M15.5 15.5L20.5 20.5',
  settings:
    'M4 7h9 M19 7h1 M4 17h1 M11 17h9 M13 7a3 3 0 1 0 6 0a3 3 0 1 0-6 0 M5 17a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
  shield: 'M12 3l7.5 3v6c0 4.5-3.2 7.5-7.5 9c-4.3-1.5-7.5-4.5-7.5-9V6Z M8.8 12l2.3 2.3 4.2-4.5',
  signOut: 'M10 4H5v16h5 M10 12h10 M16 8l4 4-4 4',
  sparkle: 'M12 3l2.2 6.8L21 12l-6.8 2.2L12 21l-2.2-6.8L3 12l6.8-2.2Z',
  star: 'M12 3.2l2.7 5.7 6.2.8-4.5 4.3 1.1 6.2-5.5-3-5.5 3 1.1-6.2-4.5-4.3 6.2-.8Z',
  streak: 'M13 3L5 13.5h6L10.5 21 19 10h-6Z',
  trash: 'M4 7h16 M9 7V4h6v3 M6 7l1 13h10l1-13 M10 11v5 M14 11v5',
  trend: 'M3 17l6-6 4 4 8-8.5 M15.5 6.5H21V12',
  user: 'M8 8a4 4 0 1 0 8 0a4 4 0 1 0-8 0 M4.5 20.5c1-7 14-7 15 0',
} as const;

export type IconName = keyof typeof ICON_PATHS;

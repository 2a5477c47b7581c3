export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, section: 32 } as const;

export const RADIUS = { mark: 4, field: 8, card: 12, feature: 16, pill: 24 } as const;

export const ICON_SIZE = {
  meta: 14,
  inline: 18,
  row: 20,
  action: 24,
  tab: 26,
  large: 32,
  tile: 48,
  empty: 72,
} as const;

/** The least that anything tappable measures, each way. */
export const TARGET = 48;

/** On a wide screen, content keeps to a column of readable width. */
export const CONTENT_WIDTH = 680;

export const OPACITY = { pressed: 0.7, disabled: 0.45 } as const;

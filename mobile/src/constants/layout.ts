export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const radii = { badge: 12, input: 14, card: 18, sheet: 26, pill: 999 }

export const MIN_TOUCH_SIZE = 44

export const elevation = {
  card: { boxShadow: '0 1px 3px rgba(16, 36, 42, 0.07)' },
  floating: { boxShadow: '0 4px 14px rgba(16, 36, 42, 0.22)' },
}

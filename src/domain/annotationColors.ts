export const ANNOTATION_COLORS = {
  red: '#E5322D',
  orange: '#F58A1F',
  yellow: '#FFD21F',
  green: '#1FA35C',
  blue: '#1E6FE8',
  black: '#111111',
} as const;

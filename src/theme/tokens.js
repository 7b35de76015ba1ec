// Sizes and type, the same in every theme.
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { small: 8, field: 14, card: 18, form: 24, round: 999 };

export const GUTTER = space.md;
export const TOUCH_SIZE = 44;
export const FORM_WIDTH = 520;
export const PAGE_WIDTH = 720;

export const type = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '800', letterSpacing: -0.8 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  subtitle: { fontSize: 14, lineHeight: 19 },
  note: { fontSize: 12, lineHeight: 16 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};

interface TextStyleToken {
  fontSize: number;
  lineHeight: number;
  fontWeight: 400 | 600 | 700;
  letterSpacing: number;
  /** The largest system text scale that applies. Large styles grow less, as the system's own do. */
  maxScale: number;
}

export const TYPOGRAPHY = {
  display: { fontSize: 44, lineHeight: 52, fontWeight: 600, letterSpacing: -1, maxScale: 1.3 },
  title: { fontSize: 30, lineHeight: 38, fontWeight: 700, letterSpacing: -0.6, maxScale: 1.3 },
  amount: { fontSize: 24, lineHeight: 30, fontWeight: 600, letterSpacing: -0.4, maxScale: 1.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: 700, letterSpacing: -0.3, maxScale: 1.7 },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: 600, letterSpacing: 0, maxScale: 1.8 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: 400, letterSpacing: 0, maxScale: 2 },
  'body-strong': { fontSize: 16, lineHeight: 22, fontWeight: 600, letterSpacing: 0, maxScale: 2 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: 600, letterSpacing: 0, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: 400, letterSpacing: 0, maxScale: 2 },
  'caption-strong': {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: 600,
    letterSpacing: 0,
    maxScale: 2,
  },
  footnote: { fontSize: 12, lineHeight: 16, fontWeight: 400, letterSpacing: 0, maxScale: 1.4 },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: 600, letterSpacing: -0.1, maxScale: 1.2 },
} satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof TYPOGRAPHY;

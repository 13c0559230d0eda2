import { StyleSheet } from 'react-native';
import { colors } from './tokens.js';

export const text = StyleSheet.create({
  tabTitle: { color: colors.text, fontSize: 40, fontWeight: '800', letterSpacing: -1.2 },
  headline: { color: colors.text, fontSize: 28, fontWeight: '800', letterSpacing: -0.6 },
  title: { color: colors.text, fontSize: 20, fontWeight: '700', letterSpacing: -0.3 },
  cardTitle: { color: colors.text, fontSize: 17, fontWeight: '700' },
  body: { color: colors.text, fontSize: 16, lineHeight: 22 },
  strong: { color: colors.text, fontSize: 16, fontWeight: '600' },
  detail: { color: colors.secondary, fontSize: 14, lineHeight: 20 },
  caption: { color: colors.quiet, fontSize: 12, lineHeight: 16 },
  label: {
    color: colors.quiet,
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  figure: { color: colors.text, fontSize: 17, fontWeight: '700', fontVariant: ['tabular-nums'] },
});

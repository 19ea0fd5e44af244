import type { TextStyle } from 'react-native';
import type { MarkedStyles } from 'react-native-marked';

import { MONOSPACE_FONT, spacing, type AppTheme } from '@/constants/theme';

export function createMarkdownStyles({ colors }: AppTheme): MarkedStyles {
  const text: TextStyle = { color: colors.onAgentBubble, fontSize: 15, lineHeight: 22 };
  const code: TextStyle = {
    ...text,
    fontFamily: MONOSPACE_FONT,
    fontSize: 13,
    fontStyle: 'normal',
    fontWeight: '400',
  };
  const heading: TextStyle = {
    ...text,
    fontWeight: '700',
    marginVertical: 0,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };

  return {
    text,
    em: text,
    strikethrough: text,
    li: text,
    strong: { ...text, fontWeight: '600' },
    link: { ...text, color: colors.primary, fontStyle: 'normal', textDecorationLine: 'underline' },
    paragraph: { paddingVertical: 0 },
    h1: { ...heading, fontSize: 20, lineHeight: 28 },
    h2: { ...heading, fontSize: 18, lineHeight: 26 },
    h3: { ...heading, fontSize: 16, lineHeight: 24 },
    h4: heading,
    h5: heading,
    h6: heading,
    codespan: { ...code, backgroundColor: colors.background },
    codeText: { ...code, lineHeight: 19 },
    blockquote: {
      opacity: 1,
      paddingLeft: spacing.md,
      borderLeftWidth: 3,
      borderLeftColor: colors.primary,
    },
    hr: { borderBottomColor: colors.outlineVariant },
    table: { borderColor: colors.outlineVariant },
  };
}

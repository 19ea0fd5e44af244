import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native';
import { Renderer, useMarkdown } from 'react-native-marked';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useOpenLink } from '@/hooks/use-open-link';
import { isAllowedLink } from '@/utils/links';

import { CodeBlock } from './CodeBlock';
import { createMarkdownStyles } from './markdown-styles';

/** Loads nothing from the network: an image's address could carry private text to a third party. */
class ReplyRenderer extends Renderer {
  constructor(
    private readonly textStyle: TextStyle | undefined,
    private readonly openLink: (url: string) => void,
  ) {
    super();
  }

  override link(children: string | ReactNode[], href: string, style?: TextStyle): ReactNode {
    if (!isAllowedLink(href)) return this.text(children, this.textStyle);
    return (
      <Text key={this.getKey()} role="link" style={style} onPress={() => this.openLink(href)}>
        {children}
      </Text>
    );
  }

  override code(
    code: string,
    language?: string,
    _style?: ViewStyle,
    textStyle?: TextStyle,
  ): ReactNode {
    return <CodeBlock key={this.getKey()} code={code} language={language} textStyle={textStyle} />;
  }

  override image(_uri: string, alt = ''): ReactNode {
    return this.text(alt, this.textStyle);
  }

  override linkImage(_href: string, imageUrl: string, alt?: string): ReactNode {
    return this.image(imageUrl, alt);
  }
}

export const MarkdownText = memo(function MarkdownText({ text }: { text: string }): ReactElement {
  const theme = useAppTheme();
  const openLink = useOpenLink();
  const markdownStyles = useMemo(() => createMarkdownStyles(theme), [theme]);
  // A new renderer restarts its keys, so streamed text updates its views instead of remounting them.
  const renderer = new ReplyRenderer(markdownStyles.text, openLink);
  const blocks = useMarkdown(text, {
    renderer,
    styles: markdownStyles,
    colorScheme: theme.dark ? 'dark' : 'light',
  });

  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <View key={index}>{block}</View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ blocks: { gap: spacing.sm } });

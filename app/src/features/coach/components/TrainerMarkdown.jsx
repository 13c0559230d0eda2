import { Linking, StyleSheet } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { colors, space, text } from '#src/shared/theme/index.js';
import { showError } from '#src/shared/utils/toasts.js';

// A model can be talked into writing any address, so images never load and only https links open.
const parser = MarkdownIt().disable('image');
parser.validateLink = (address) => /^https:\/\//i.test(address);

function openLink(address) {
  Linking.openURL(address).catch(showError);
  return false;
}

export function TrainerMarkdown({ children }) {
  return (
    <Markdown markdownit={parser} style={styles} onLinkPress={openLink}>
      {children}
    </Markdown>
  );
}

const inset = { backgroundColor: colors.input, borderColor: colors.border };

const styles = StyleSheet.create({
  body: { ...text.body, gap: space.sm },
  paragraph: { marginTop: 0, marginBottom: 0 },
  heading1: text.title,
  heading2: text.title,
  heading3: text.cardTitle,
  link: { color: colors.accent },
  hr: { backgroundColor: colors.border },
  blockquote: inset,
  code_inline: inset,
  code_block: inset,
  fence: inset,
});

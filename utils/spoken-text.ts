import { MarkedLexer, type Token, type Tokens } from 'react-native-marked';

// A full stop before a lower-case word, or after a title, belongs to an abbreviation.
const SENTENCE_BOUNDARY =
  /\n|(?<=[。！？])|(?<=[.!?…]["'”’)]?)(?<!\b(?:Dr|Dra|Mr|Mrs|Ms|Sr|Sra|St)\.) +(?=[^\p{Ll} ])/u;
// Android refuses an utterance of over 4,000 characters.
const UTTERANCE_PATTERN = /.{1,1500}(?: |$)|.{1,1500}/gu;
// An unfinished span is not parsed as Markdown yet, and so still has its markers.
const SILENT_CHARACTERS = /[*`[\]]|~~|\b_+|_+\b|\p{Extended_Pictographic}|\uFE0F|\u200D/gu;

function convertTokens(tokens: Token[], separator: string): string {
  return tokens.map(convertToken).join(separator);
}

function convertTable({ header, rows }: Tokens.Table): string {
  return [header, ...rows]
    .map((cells) => cells.map(({ tokens }) => convertTokens(tokens, '')).join(', '))
    .join('\n');
}

function convertToken(token: Token): string {
  switch (token.type) {
    case 'code':
    case 'html':
      return ' ';
    case 'br':
      return '\n';
    case 'list':
      return convertTokens(token.items, '\n');
    case 'blockquote':
    case 'list_item':
      return convertTokens(token.tokens ?? [], '\n');
    case 'table':
      return convertTable(token as Tokens.Table);
    default:
      if ('tokens' in token && token.tokens) return convertTokens(token.tokens, '');
      return 'text' in token ? token.text : '';
  }
}

/** Splits Markdown into sentences to read aloud. Code blocks are left out and a URL becomes its host. */
export function splitSpokenSentences(markdown: string): string[] {
  return convertTokens(MarkedLexer(markdown), '\n')
    .replace(/https?:\/\/(?:www\.)?([\w.-]*\w)(?:\S*[\w/])?/g, '$1')
    .replace(SILENT_CHARACTERS, '')
    .split(SENTENCE_BOUNDARY)
    .flatMap((sentence) => sentence.match(UTTERANCE_PATTERN) ?? [])
    .map((sentence) => sentence.replace(/[\s|_]+/g, ' ').trim())
    .filter((sentence) => /[\p{L}\p{N}]/u.test(sentence));
}

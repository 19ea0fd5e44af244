/** Reduces Markdown to one line of plain text, for previews. */
export function createPreviewText(markdown: string): string {
  return markdown
    .slice(0, 400)
    .replace(/!?\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/^\s*(#{1,6}|>|[-*+])\s+/gm, '')
    .replace(/(\*{1,3}|~~|`+)(\S(?:.*?\S)?)\1/g, '$2')
    .replace(/\b_(.+?)_\b/g, '$1')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Indents `text` if it is JSON and returns it unchanged otherwise. */
export function formatJson(text: string): string {
  try {
    return JSON.stringify(JSON.parse(text), null, 2);
  } catch {
    return text;
  }
}

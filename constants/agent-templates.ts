/** The texts of each are under `templates:items.<id>`. A template grants no integration. */
export const AGENT_TEMPLATES = [
  { id: 'assistant', kind: 'text', icon: '💼' },
  { id: 'inbox', kind: 'text', icon: '📬' },
  { id: 'researcher', kind: 'text', icon: '🔎' },
  { id: 'bookkeeper', kind: 'text', icon: '🧾' },
  { id: 'illustrator', kind: 'image', icon: '🎨' },
] as const;

export type AgentTemplate = (typeof AGENT_TEMPLATES)[number];

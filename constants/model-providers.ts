import type { ModelKeyPublic } from '@/types/api.generated';

export type ModelProvider = ModelKeyPublic['provider'];

/** Brand names, which are never translated, and the site that issues each provider's keys. */
export const MODEL_PROVIDERS: Record<ModelProvider, { name: string; keySite: string }> = {
  openai: { name: 'OpenAI', keySite: 'platform.openai.com' },
  anthropic: { name: 'Anthropic', keySite: 'platform.claude.com' },
  gemini: { name: 'Gemini', keySite: 'aistudio.google.com' },
};

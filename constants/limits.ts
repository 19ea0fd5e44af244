export const REQUEST_TIMEOUT_MS = 15_000;
export const MESSAGE_PAGE_SIZE = 50;
export const MAX_MESSAGE_LENGTH = 32_000;
export const MAX_AGENT_NAME_LENGTH = 40;
export const MAX_INSTRUCTIONS_LENGTH = 4_000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

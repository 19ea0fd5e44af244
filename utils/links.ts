/** Whether a link written by a model may be opened. Other schemes can trigger actions in apps. */
export function isAllowedLink(url: string): boolean {
  return /^(https?:\/\/|mailto:|tel:|geo:)/i.test(url);
}

/** Returns the path and query of a deep link, or null unless it opens a signed-in screen. */
export function extractAccountPath(url: string): string | null {
  const path = /^deskmates:\/*(\w.*)/.exec(url)?.[1];
  return path && !/^(sign-in|magic|expo-development-client)\b/.test(path) ? `/${path}` : null;
}

/** Whether a link written by a model may be opened. Other schemes can trigger actions in apps. */
export function isAllowedLink(url: string): boolean {
  return /^(https?:\/\/|mailto:|tel:|geo:)/i.test(url);
}

/** Asks the developer which outcome a fake should produce. */
export type RequestChoice = <Option extends string>(
  title: string,
  message: string,
  options: readonly Option[],
) => Promise<Option>;

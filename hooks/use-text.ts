import type { FlatNamespace, ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

/** A key with its namespace, such as `settings:title`, for registries that span features. */
export type TextKey = { [Name in FlatNamespace]: `${Name}:${ParseKeys<Name>}` }[FlatNamespace];

export function useText(): (key: TextKey) => string {
  return useTranslation().t as (key: string) => string;
}

import { useLanguage } from '@/hooks/use-language';
import { formatTokenCount } from '@/utils/usage';

export function useTokenFormatter(): (tokenCount: number) => string {
  const language = useLanguage();
  return (tokenCount) => formatTokenCount(tokenCount, language);
}

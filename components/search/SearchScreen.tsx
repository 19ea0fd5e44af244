import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ConnectionBanner } from '@/components/common/ConnectionBanner';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { spacing } from '@/constants/theme';
import { useDebouncedQuery, useSearchResults } from '@/hooks/search/use-search';

import { SearchBar } from './SearchBar';
import { SearchResultRow } from './SearchResultRow';

const FILTERS = ['all', 'message', 'note', 'task', 'reminder', 'file', 'memory'] as const;

type Filter = (typeof FILTERS)[number];

function SearchResults({ query, filter }: { query: string; filter: Filter }): ReactElement {
  const { t } = useTranslation('search');
  return (
    <PagedList
      // A new search starts at the top of its list.
      key={`${filter}/${query}`}
      query={useSearchResults(query, filter === 'all' ? undefined : filter)}
      renderItem={(result) => <SearchResultRow result={result} />}
      emptyState={{
        emoji: '🤷',
        title: t('noResults.title', { query }),
        hint: t('noResults.hint'),
      }}
    />
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const query = useDebouncedQuery(text);

  return (
    <Screen showsConnectionBanner={false}>
      <SearchBar text={text} onChangeText={setText} />
      <ConnectionBanner />
      <View style={styles.filters}>
        <SegmentedTabs
          tabs={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          selectedValue={filter}
          onSelect={setFilter}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {query === '' ? (
          <ScrollView keyboardDismissMode="on-drag">
            <EmptyState emoji="🔎" title={t('start.title')} hint={t('start.hint')} />
          </ScrollView>
        ) : (
          <SearchResults query={query} filter={filter} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { flex: 1 },
});

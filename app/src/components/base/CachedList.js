import {spacing} from '@saaf/design-tokens';
import {
  ActivityIndicator,
  FlatList,
  SectionList,
  StyleSheet,
} from 'react-native';
import {useTheme} from 'styled-components/native';
import {ErrorState} from './ErrorState';
import {PullToRefresh} from './PullToRefresh';
import {SectionHeader} from './SectionHeader';
import {SkeletonList} from './Skeleton';
import {StaleNotice} from './StaleNotice';

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
    gap: spacing.sm,
  },
  header: {gap: spacing.sm},
});

function renderSectionHeader({section}) {
  return (
    <SectionHeader variant="label" title={section.title} icon={section.icon} />
  );
}

function ListFallback({query, empty}) {
  if (query.currentData !== undefined) {
    return empty;
  }
  return query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <SkeletonList />
  );
}

/**
 * A virtualized list over an RTK query, with pull to refresh and the loading, error, offline and
 * empty states. It brings its own gutter: use it in `<Screen isScrollable={false} isPadded={false}>`.
 * An infinite query loads its next page at the end of the list.
 * @param {object} props
 * @param {object} props.query The result of a query hook.
 * @param {import('react').ReactNode} [props.header]
 * @param {{id: string}[]} [props.items]
 * @param {{title: string, icon?: string, data: {id: string}[]}[]} [props.sections] In place of `items`.
 * @param {import('react').ReactElement} props.empty Shown when the query succeeded with no rows.
 */
export function CachedList({
  query,
  items,
  sections,
  empty,
  header,
  ...listProps
}) {
  const {colors} = useTheme();
  const List = sections ? SectionList : FlatList;
  const dataProps = sections
    ? {sections, renderSectionHeader, stickySectionHeadersEnabled: false}
    : {data: items};

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <List
      {...dataProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        query.isUninitialized ? undefined : (
          <PullToRefresh onRefresh={query.refetch} />
        )
      }
      onEndReached={loadNextPage}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <StaleNotice query={query} />
          {header}
        </>
      }
      ListEmptyComponent={<ListFallback query={query} empty={empty} />}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator color={colors.accent} />
        ) : null
      }
      {...listProps}
    />
  );
}

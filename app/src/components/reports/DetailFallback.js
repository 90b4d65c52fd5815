import {useNavigation} from '@react-navigation/native';
import {spacing} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Column, EmptyState, ErrorState, Screen, Skeleton} from '../base';

const Lines = styled(Column)`
  padding: ${spacing.lg}px;
`;

/** Whether the RTK `query` has data to show. Cached data outlasts a transient failure only. */
export function hasDetailData(query) {
  return (
    query.currentData !== undefined &&
    (!query.isError || query.error.isTransient)
  );
}

/** Report detail or Task detail while `query` is loading or has failed. */
export function DetailFallback({title, query}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (query.error?.status === 404) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="search"
          tone="warning"
          title={t('errors:codes.not_found')}
          action={{
            label: t('actions.back'),
            variant: 'secondary',
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }
  if (query.isError) {
    return (
      <Screen title={title}>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Screen>
    );
  }
  return (
    <Screen title={title} isPadded={false}>
      <Column
        accessible
        role="progressbar"
        aria-label={t('states.loading')}
        gap="none">
        <Skeleton height={200} radius={0} />
        <Lines gap="md">
          <Skeleton width="55%" height={28} />
          <Skeleton height={52} />
          <Skeleton height={140} />
        </Lines>
      </Column>
    </Screen>
  );
}

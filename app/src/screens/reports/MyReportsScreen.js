import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CachedList,
  Chip,
  ChipRow,
  EmptyState,
  Screen,
} from '../../components/base';
import {OutboxBanner} from '../../components/outbox/OutboxBanner';
import {ReportRow} from '../../components/reports/ReportRow';
import {useMyReports} from '../../hooks/useMyReports';
import {reportFilterStatuses} from '../../store/reportsApi';

const renderReport = ({item}) => <ReportRow report={item} />;

/** The reports that the user wrote or follows, filtered by status. */
export function MyReportsScreen({navigation}) {
  const {t} = useTranslation('reports');
  const [filter, setFilter] = useState('all');
  const {query, reports} = useMyReports(filter);

  const openNewReport = () =>
    navigation.navigate('Tabs', {screen: 'ReportTab'}, {pop: true});
  const empty =
    filter === 'all' ? (
      <EmptyState
        icon="camera"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{label: t('empty.action'), onPress: openNewReport}}
      />
    ) : (
      <EmptyState
        icon="search"
        title={t('emptyFilter.title')}
        action={{
          label: t('emptyFilter.action'),
          variant: 'secondary',
          onPress: () => setFilter('all'),
        }}
      />
    );

  return (
    <Screen
      title={t('title')}
      banner={<OutboxBanner />}
      isScrollable={false}
      isPadded={false}>
      <ChipRow role="radiogroup" aria-label={t('filterLabel')}>
        {Object.keys(reportFilterStatuses).map(name => (
          <Chip
            key={name}
            role="radio"
            label={t(`filters.${name}`)}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
      <CachedList
        query={query}
        items={reports}
        renderItem={renderReport}
        empty={empty}
      />
    </Screen>
  );
}

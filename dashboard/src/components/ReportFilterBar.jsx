import {enums} from '@saaf/api-client';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../hooks/useFormatters';
import {useZoneOptions} from '../hooks/useZones';
import {createOptions} from '../utils/createOptions';
import {dayCountByPeriod} from '../utils/reportFilter';
import {DateInput} from './fields/DateInput';
import {MultiSelect} from './fields/MultiSelect';
import {Select} from './fields/Select';
import {Row} from './Layout';

const allFields = ['zoneId', 'status', 'category', 'period'];

function PeriodFilter({filter, period, defaultPeriod, updateFilter}) {
  const {t} = useTranslation();
  const today = useFormatters().getToday();
  const periods = new Set([
    ...(defaultPeriod === 'anyTime' ? [defaultPeriod] : []),
    ...Object.keys(dayCountByPeriod),
    'custom',
  ]);

  const selectPeriod = nextPeriod =>
    updateFilter(
      nextPeriod === 'custom'
        ? {period: null, from: filter.from ?? today, to: filter.to ?? today}
        : {period: nextPeriod, from: null, to: null},
    );

  // Moving one end past the other moves both, so the range is never inverted.
  const selectFrom = from =>
    updateFilter({from, to: from > filter.to ? from : filter.to});
  const selectTo = to =>
    updateFilter({to, from: to < filter.from ? to : filter.from});

  return (
    <>
      <Select
        aria-label={t('filter.period')}
        options={createOptions(t, 'period', [...periods])}
        value={period}
        onChange={selectPeriod}
      />
      {period === 'custom' && (
        <>
          <DateInput
            label={t('filter.from')}
            value={filter.from}
            onChange={selectFrom}
          />
          <DateInput
            label={t('filter.to')}
            value={filter.to}
            onChange={selectTo}
          />
        </>
      )}
    </>
  );
}

/**
 * The controls of the report filter.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('../hooks/useReportFilter').useReportFilter>} props.reportFilter
 * @param {Array<'zoneId' | 'status' | 'category' | 'period'>} [props.fields]
 * @param {import('react').ReactNode} [props.children]
 */
export function ReportFilterBar({reportFilter, fields = allFields, children}) {
  const {t} = useTranslation();
  const {filter, updateFilter} = reportFilter;
  const optionsByField = {
    zoneId: useZoneOptions(),
    status: createOptions(t, 'status', enums.ReportStatus),
    category: createOptions(t, 'category', enums.ReportCategory),
  };

  return (
    <Row role="group" aria-label={t('filter.label')}>
      {fields
        .filter(field => field in optionsByField)
        .map(field => (
          <MultiSelect
            key={field}
            label={t(`filter.${field}.label`)}
            emptyLabel={t(`filter.${field}.empty`)}
            formatSummary={count => t(`filter.${field}.summary`, {count})}
            options={optionsByField[field]}
            value={filter[field]}
            onChange={values => updateFilter({[field]: values})}
          />
        ))}
      {fields.includes('period') && <PeriodFilter {...reportFilter} />}
      {children}
    </Row>
  );
}

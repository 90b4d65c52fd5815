import {CircleX, TriangleAlert} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge';
import {Select} from '../../components/fields/Select';
import {MutedText, Row, Stack} from '../../components/Layout';
import {PagedTable} from '../../components/PagedTable';
import {useFormatters} from '../../hooks/useFormatters';
import {OutcomeBadge} from './OutcomeBadge';

const pageSize = 50;
const allIssues = 'issues';
const allRows = 'rows';
/** The translation keys of the fields whose values are enums. */
const valueKeyPrefixes = {
  type: 'facilityType',
  role: 'role',
  weekday: 'schedules:weekdays',
  waste_type: 'schedules:wasteTypes',
  wheelchair: 'answers',
  ramp: 'answers',
  braille: 'answers',
  female_attendant: 'answers',
};

/** Pages through `items` in the form that usePagedQuery returns. */
function useLocalPages(items) {
  const [offset, setOffset] = useState(0);
  const pageItems = items
    .slice(offset, offset + pageSize)
    .map((item, index) => ({...item, id: String(offset + index)}));
  return {
    query: {data: {items: pageItems, totalCount: items.length}},
    offset,
    hasPreviousPage: offset > 0,
    hasNextPage: offset + pageSize < items.length,
    showPreviousPage: () => setOffset(offset - pageSize),
    showNextPage: () => setOffset(offset + pageSize),
  };
}

function IssueTable({issues}) {
  const {t} = useTranslation('import');
  const describeIssue = ({code, field, value}) =>
    t(`issues.${code}.detail`, {
      replace: {field: field && t(`fields.${field}`), value},
    });
  const columns = [
    {id: 'row', header: t('rowNumber'), renderCell: issue => issue.row},
    {
      id: 'problem',
      header: t('problem'),
      renderCell: issue => (
        <Stack gap={4}>
          {issue.name}
          <MutedText isSmall>{describeIssue(issue)}</MutedText>
        </Stack>
      ),
    },
    {
      id: 'outcome',
      header: t('outcome'),
      renderCell: ({isSkipped}) => (
        <Badge
          tone={isSkipped ? 'danger' : 'warning'}
          icon={isSkipped ? CircleX : TriangleAlert}>
          {t(isSkipped ? 'outcomes.skipped' : 'stillImported')}
        </Badge>
      ),
    },
  ];
  return (
    <PagedTable
      label={t('problem')}
      columns={columns}
      pages={useLocalPages(issues)}
    />
  );
}

function RowTable({rows, fields}) {
  const {t} = useTranslation('import');
  const formatValue = (field, value) =>
    value && valueKeyPrefixes[field]
      ? t(`${valueKeyPrefixes[field]}.${value}`)
      : value;
  const columns = [
    {id: 'row', header: t('rowNumber'), renderCell: row => row.row},
    ...fields
      .filter(field => rows.some(row => row.values[field]))
      .map(field => ({
        id: field,
        header: t(`fields.${field}`),
        renderCell: ({values}) => formatValue(field, values[field]),
      })),
    {
      id: 'outcome',
      header: t('outcome'),
      renderCell: row => <OutcomeBadge outcome={row.outcome} />,
    },
  ];
  return (
    <PagedTable
      label={t('allRows')}
      columns={columns}
      pages={useLocalPages(rows)}
    />
  );
}

/** Lists the problems of a preview, or its rows as they were understood. */
export function PreviewTables({preview: {issues, issueCounts, rows}, fields}) {
  const {t} = useTranslation('import');
  const {formatNumber} = useFormatters();
  const [view, setView] = useState(issues.length > 0 ? allIssues : allRows);
  const options = [
    ...(issues.length > 0 ? [{value: allIssues, label: t('allProblems')}] : []),
    ...issueCounts.map(({code, count}) => ({
      value: code,
      label: `${t(`issues.${code}.title`)} (${formatNumber(count)})`,
    })),
    {value: allRows, label: t('allRows')},
  ];
  return (
    <>
      {issues.length > 0 && (
        <Row>
          <Select
            aria-label={t('show')}
            options={options}
            value={view}
            onChange={setView}
          />
        </Row>
      )}
      {view === allRows ? (
        <RowTable rows={rows} fields={fields} />
      ) : (
        <IssueTable
          key={view}
          issues={issues.filter(
            ({code}) => view === allIssues || code === view,
          )}
        />
      )}
    </>
  );
}

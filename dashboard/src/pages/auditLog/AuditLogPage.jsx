import {enums} from '@saaf/api-client';
import {ScrollText} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {Select} from '../../components/fields/Select';
import {MutedText} from '../../components/Layout';
import {Page} from '../../components/Page';
import {PagedTable} from '../../components/PagedTable';
import {useRecordFilter} from '../../components/records/useRecordFilter';
import {useFormatters} from '../../hooks/useFormatters';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {createOptions} from '../../utils/createOptions';
import {describeAuditEntry} from './describeAuditEntry';

/** The record of access changes, exports, imports and deletions. */
export function AuditLogPage() {
  const {t} = useTranslation('auditLog');
  const {formatDate, formatTime} = useFormatters();
  const {filter, bindFilter} = useRecordFilter(['action']);
  const pages = usePagedQuery('listAuditEntries', filter);

  const columns = [
    {
      id: 'time',
      header: t('time'),
      renderCell: ({createdAt}) => (
        <MutedText>
          {formatDate(createdAt)}, {formatTime(createdAt)}
        </MutedText>
      ),
    },
    {
      id: 'actor',
      header: t('actor'),
      renderCell: ({actorName}) =>
        actorName || (
          <MutedText>
            {t(actorName === '' ? 'unnamedUser' : 'unknownActor')}
          </MutedText>
        ),
    },
    {
      id: 'action',
      header: t('actionLabel'),
      renderCell: entry => t(`action.${entry.action}`),
    },
    {
      id: 'details',
      header: t('details'),
      renderCell: entry => describeAuditEntry(t, entry, formatDate),
    },
  ];

  return (
    <Page
      description={t('description')}
      actions={
        <Select
          aria-label={t('actionLabel')}
          emptyLabel={t('anyAction')}
          options={createOptions(t, 'action', enums.AuditAction)}
          {...bindFilter('action')}
        />
      }>
      <PagedTable
        pages={pages}
        columns={columns}
        emptyState={<EmptyState icon={ScrollText} title={t('emptyTitle')} />}
      />
    </Page>
  );
}

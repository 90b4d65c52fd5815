import {Ban, CircleCheck, KeyRound, Plus} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {CopyField} from '../../components/fields/CopyField';
import {Card, MutedText} from '../../components/Layout';
import {Page} from '../../components/Page';
import {PagedTable} from '../../components/PagedTable';
import {RecordName} from '../../components/records/RecordName';
import {useApiQuery} from '../../hooks/useApi';
import {useFormatters} from '../../hooks/useFormatters';
import {toSinglePage} from '../../hooks/usePagedQuery';
import {IssuedKeyDialog} from './IssuedKeyDialog';
import {IssueKeyForm} from './IssueKeyForm';
import {RevokeKeyDialog} from './RevokeKeyDialog';

function useKeyColumns(onRevoke) {
  const {t} = useTranslation('apiKeys');
  const {formatDate, formatDateTime} = useFormatters();
  return [
    {
      id: 'name',
      header: t('name'),
      renderCell: apiKey => (
        <RecordName icon={KeyRound} detail={`${apiKey.keyPrefix}…`}>
          {apiKey.name}
        </RecordName>
      ),
    },
    {
      id: 'status',
      header: t('filter.status.label'),
      renderCell: ({revokedAt}) =>
        revokedAt ? (
          <Badge tone="muted" icon={Ban}>
            {t('revoked')}
          </Badge>
        ) : (
          <Badge tone="success" icon={CircleCheck}>
            {t('active')}
          </Badge>
        ),
    },
    {
      id: 'createdAt',
      header: t('issuedOn'),
      isSecondary: true,
      renderCell: ({createdAt}) => formatDate(createdAt),
    },
    {
      id: 'lastUsedAt',
      header: t('lastUsed'),
      renderCell: ({lastUsedAt}) =>
        lastUsedAt ? (
          formatDateTime(lastUsedAt)
        ) : (
          <MutedText>{t('neverUsed')}</MutedText>
        ),
    },
    {
      id: 'actions',
      header: t('actions'),
      isHeaderHidden: true,
      align: 'end',
      renderCell: apiKey =>
        !apiKey.revokedAt && (
          <Button
            variant="muted"
            aria-label={t('revoke.label', {name: apiKey.name})}
            onClick={() => onRevoke(apiKey)}>
            {t('revoke.action')}
          </Button>
        ),
    },
  ];
}

/** The keys with which a city's own systems call the Open311 interface. */
export function ApiKeysPage() {
  const {t} = useTranslation('apiKeys');
  const apiKeys = useApiQuery('listApiKeys');
  const [dialog, setDialog] = useState(null);
  const [issuedKey, setIssuedKey] = useState(null);
  const closeDialog = () => setDialog(null);
  const columns = useKeyColumns(apiKey => setDialog({type: 'revoke', apiKey}));

  return (
    <Page
      description={t('description')}
      actions={
        <Button
          variant="primary"
          icon={Plus}
          onClick={() => setDialog({type: 'issue'})}>
          {t('issue.action')}
        </Button>
      }>
      {apiKeys.data && (
        <Card>
          <CopyField
            label={t('discoveryUrl')}
            hint={t('discoveryUrlHint')}
            value={apiKeys.data.discoveryUrl}
          />
        </Card>
      )}
      <PagedTable
        pages={toSinglePage(apiKeys)}
        columns={columns}
        emptyState={
          <EmptyState
            icon={KeyRound}
            title={t('emptyTitle')}
            description={t('emptyDescription')}
          />
        }
      />
      {dialog?.type === 'issue' && (
        <IssueKeyForm onIssue={setIssuedKey} onClose={closeDialog} />
      )}
      {issuedKey && !dialog && (
        <IssuedKeyDialog
          issuedKey={issuedKey}
          onClose={() => setIssuedKey(null)}
        />
      )}
      {dialog?.type === 'revoke' && (
        <RevokeKeyDialog apiKey={dialog.apiKey} onClose={closeDialog} />
      )}
    </Page>
  );
}

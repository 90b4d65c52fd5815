import {enums} from '@saaf/api-client';
import {
  Ban,
  HardHat,
  ShieldCheck,
  TriangleAlert,
  UserRound,
  UserRoundCheck,
  UserRoundCog,
} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge';
import {SearchInput} from '../../components/fields/SearchInput';
import {Select} from '../../components/fields/Select';
import {MutedText, Row} from '../../components/Layout';
import {RecordName} from '../../components/records/RecordName';
import {RecordsPage} from '../../components/records/RecordsPage';
import {useRecordFilter} from '../../components/records/useRecordFilter';
import {ZoneFilter} from '../../components/records/ZoneFilter';
import {useFormatters} from '../../hooks/useFormatters';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useZones} from '../../hooks/useZones';
import {createOptions} from '../../utils/createOptions';
import {getUserName, rolesWithZones, UserForm} from './UserForm';

const maxNamedZoneCount = 2;
const iconByRole = {
  citizen: UserRound,
  worker: HardHat,
  supervisor: UserRoundCheck,
  admin: ShieldCheck,
};

function UserZones({user: {role, zoneIds}}) {
  const {t} = useTranslation('users');
  const zones = useZones();
  if (!rolesWithZones.includes(role)) {
    return (
      role === 'admin' && <MutedText>{t('filter.zoneId.empty')}</MutedText>
    );
  }
  if (zoneIds.length === 0) {
    return (
      <Badge tone="warning" icon={TriangleAlert}>
        {t('noZones')}
      </Badge>
    );
  }
  return zoneIds.length > maxNamedZoneCount
    ? t('filter.zoneId.summary', {count: zoneIds.length})
    : zones
        .filter(zone => zoneIds.includes(zone.id))
        .map(zone => zone.name)
        .join(', ');
}

/** Every account, with its role, zones and suspension. */
export function UsersPage() {
  const {t} = useTranslation('users');
  const {formatDateTime} = useFormatters();
  const recordFilter = useRecordFilter(['search', 'role', 'zoneId']);
  const {filter, bindFilter} = recordFilter;
  const pages = usePagedQuery('listUsers', filter);

  const columns = [
    {
      id: 'name',
      header: t('name'),
      renderCell: user => (
        <RecordName icon={iconByRole[user.role]} detail={user.authSubject}>
          {user.displayName || t('unnamedUser')}
        </RecordName>
      ),
    },
    {
      id: 'role',
      header: t('roleLabel'),
      renderCell: user => (
        <Row>
          {t(`role.${user.role}`)}
          {user.isSuspended && (
            <Badge tone="danger" icon={Ban}>
              {t('suspended')}
            </Badge>
          )}
        </Row>
      ),
    },
    {
      id: 'zones',
      header: t('zones'),
      renderCell: user => <UserZones user={user} />,
    },
    {
      id: 'lastSignIn',
      header: t('lastSignIn'),
      isSecondary: true,
      renderCell: ({lastSignInAt}) => (
        <MutedText>
          {lastSignInAt ? formatDateTime(lastSignInAt) : t('neverSignedIn')}
        </MutedText>
      ),
    },
  ];

  return (
    <RecordsPage
      namespace="users"
      icon={UserRoundCog}
      importKind="staff"
      pages={pages}
      columns={columns}
      Form={UserForm}
      deleteOperationId="deleteUser"
      getName={getUserName}
      recordFilter={recordFilter}
      toolbar={
        <>
          <SearchInput label={t('search')} {...bindFilter('search')} />
          <Select
            aria-label={t('roleLabel')}
            emptyLabel={t('anyRole')}
            options={createOptions(t, 'role', enums.Role)}
            {...bindFilter('role')}
          />
          <ZoneFilter {...bindFilter('zoneId')} />
        </>
      }
    />
  );
}

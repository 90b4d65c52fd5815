import {Eye, EyeOff, Flag, MessagesSquare} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge';
import {Chips} from '../../components/Chips';
import {EmptyState} from '../../components/EmptyState';
import {Stack} from '../../components/Layout';
import {PhotoStrip} from '../../components/media/Photo';
import {Page} from '../../components/Page';
import {PagedTable} from '../../components/PagedTable';
import {RecordName} from '../../components/records/RecordName';
import {StarRating} from '../../components/StarRating';
import {UserText} from '../../components/UserText';
import {useFormatters} from '../../hooks/useFormatters';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useUrlChoice} from '../../hooks/useUrlParams';
import {createOptions} from '../../utils/createOptions';
import {CommentActions} from './CommentActions';

const filterNames = ['flagged', 'hidden', 'all'];

function VisibilityBadge({comment: {isHidden, flagCount}}) {
  const {t} = useTranslation('comments');
  if (!isHidden && flagCount > 0) {
    return (
      <Badge tone="danger" icon={Flag}>
        {t('flagCount', {count: flagCount})}
      </Badge>
    );
  }
  return (
    <Badge tone={isHidden ? 'muted' : 'success'} icon={isHidden ? EyeOff : Eye}>
      {t(isHidden ? 'hidden' : 'visible')}
    </Badge>
  );
}

/** Moderation of the comments on facility ratings. */
export function CommentsPage() {
  const {t} = useTranslation('comments');
  const {formatDateTime} = useFormatters();
  const [filter, setFilter] = useUrlChoice('filter', filterNames);
  const pages = usePagedQuery('listComments', {filter});

  const columns = [
    {
      id: 'comment',
      header: t('comment'),
      width: '36%',
      renderCell: ({stars, comment, photoUrls}) => (
        <Stack gap={4}>
          <StarRating stars={stars} />
          <UserText>{comment}</UserText>
          <PhotoStrip urls={photoUrls} />
        </Stack>
      ),
    },
    {
      id: 'facility',
      header: t('facility'),
      renderCell: ({facilityName, createdAt}) => (
        <RecordName detail={formatDateTime(createdAt)}>
          {facilityName}
        </RecordName>
      ),
    },
    {
      id: 'visibility',
      header: t('visibility'),
      renderCell: comment => <VisibilityBadge comment={comment} />,
    },
    {
      id: 'actions',
      header: t('actions'),
      isHeaderHidden: true,

      renderCell: comment => <CommentActions comment={comment} />,
    },
  ];

  return (
    <Page description={t('description')}>
      <Chips
        label={t('filters.label')}
        options={createOptions(t, 'filters', filterNames)}
        value={filter}
        onChange={setFilter}
      />
      <PagedTable
        pages={pages}
        columns={columns}
        emptyState={
          <EmptyState icon={MessagesSquare} title={t(`empty.${filter}`)} />
        }
      />
    </Page>
  );
}

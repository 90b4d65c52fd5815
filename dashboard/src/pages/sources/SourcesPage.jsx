import {BookMarked} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {MutedText} from '../../components/Layout';
import {RecordName} from '../../components/records/RecordName';
import {RecordsPage} from '../../components/records/RecordsPage';
import {useApiQuery} from '../../hooks/useApi';
import {useFormatters} from '../../hooks/useFormatters';
import {toSinglePage} from '../../hooks/usePagedQuery';
import {SourceForm} from './SourceForm';
import styles from './Sources.module.css';

const webAddressPattern = /^https?:\/\/\S+$/i;

function Reference({text}) {
  const {t} = useTranslation();
  return webAddressPattern.test(text) ? (
    <a href={text} target="_blank" rel="noreferrer" className={styles.link}>
      {text}
    </a>
  ) : (
    <MutedText>{text || t('none')}</MutedText>
  );
}

/** The official documents that the app cites under About & sources. */
export function SourcesPage() {
  const {t} = useTranslation('sources');
  const {formatDate} = useFormatters();
  const citations = useApiQuery('listCitations');

  const columns = [
    {
      id: 'title',
      header: t('documentColumn'),
      getSortValue: citation => citation.title,
      renderCell: citation => (
        <RecordName icon={BookMarked} detail={citation.issuer}>
          {citation.title}
        </RecordName>
      ),
    },
    {
      id: 'publishedOn',
      header: t('publishedOn'),
      width: 160,
      getSortValue: citation => citation.publishedOn,
      renderCell: citation => formatDate(citation.publishedOn),
    },
    {
      id: 'reference',
      header: t('reference'),
      isSecondary: true,
      renderCell: citation => <Reference text={citation.reference} />,
    },
  ];

  return (
    <RecordsPage
      namespace="sources"
      icon={BookMarked}
      pages={toSinglePage(citations)}
      columns={columns}
      Form={SourceForm}
      getName={citation => citation.title}
      deleteOperationId="deleteCitation"
    />
  );
}

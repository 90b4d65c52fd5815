import {useQuery} from '@tanstack/react-query';
import {Printer} from 'lucide-react';
import {QRCodeSVG} from 'qrcode.react';
import {createPortal} from 'react-dom';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Notice} from '../../components/Notice';
import {QueryResult} from '../../components/QueryResult';
import {Skeleton} from '../../components/Skeleton';
import {useApi} from '../../hooks/useApi';
import {fetchAllItems} from '../../services/fetchAllItems';
import {languages} from '../../services/i18n';
import styles from './QrSheets.module.css';

const maxCodeCount = 1000;

function QrCard({facility}) {
  const {t} = useTranslation('facilities');
  return (
    <div className={styles.card}>
      <strong className={styles.name}>{facility.name}</strong>
      <span>{facility.zoneName}</span>
      <QRCodeSVG
        value={facility.publicUrl}
        title={t('qr.single', {name: facility.name})}
        size={220}
        level="Q"
        marginSize={4}
      />
      {languages.map(({value: language}) => (
        <strong key={language} lang={language}>
          {t('qr.prompt', {lng: language})}
        </strong>
      ))}
      <small>
        {t('appName')} · {t('disclaimer')}
      </small>
    </div>
  );
}

/** Previews and prints the QR code of `facility`, or else of all that match `filter`. */
export function QrSheetsDialog({facility, filter, totalCount, onClose}) {
  const {t} = useTranslation('facilities');
  const api = useApi();
  const facilities = useQuery({
    queryKey: ['qrSheets', facility, filter],
    queryFn: ({signal}) =>
      facility
        ? [facility]
        : fetchAllItems(api.listFacilityRecords, {
            query: filter,
            signal,
            maxItemCount: maxCodeCount,
          }),
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  const cards = facilities.data?.map(item => (
    <QrCard key={item.id} facility={item} />
  ));

  return (
    <Dialog
      size="small"
      title={t('qr.action')}
      description={cards && t('qr.summary', {count: cards.length})}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          icon={Printer}
          disabled={!cards?.length}
          onClick={() => window.print()}>
          {t('qr.print')}
        </Button>
      }>
      {!facility && totalCount > maxCodeCount && (
        <Notice tone="warning">
          {t('qr.truncated', {maxCount: maxCodeCount})}
        </Notice>
      )}
      <QueryResult query={facilities} skeleton={<Skeleton height={400} />}>
        {() => cards[0]}
      </QueryResult>
      {createPortal(
        <div className={styles.sheets}>{cards}</div>,
        document.body,
      )}
    </Dialog>
  );
}

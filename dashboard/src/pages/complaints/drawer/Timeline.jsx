import {useTranslation} from 'react-i18next';

import {MutedText, Stack} from '../../../components/Layout';
import {Skeleton} from '../../../components/Skeleton';
import {UserText} from '../../../components/UserText';
import {useFormatters} from '../../../hooks/useFormatters';
import styles from './Drawer.module.css';

function TimelineEvent({event}) {
  const {t} = useTranslation('complaints');
  const {formatDateTime} = useFormatters();
  const {action, workerName, byName, blockReason, note} = event;
  return (
    <li className={styles.event}>
      <strong>
        {t(`timeline.${action}`, {context: workerName && 'worker', workerName})}
      </strong>
      <MutedText as="p" isSmall>
        {[formatDateTime(event.at), byName].filter(Boolean).join(' · ')}
      </MutedText>
      {blockReason && <p>{t(`blockReason.${blockReason}`)}</p>}
      <UserText>{note}</UserText>
    </li>
  );
}

/** A report's history, oldest first; a skeleton while `events` is undefined. */
export function Timeline({events}) {
  const {t} = useTranslation('complaints');
  return (
    <Stack as="section" gap={8}>
      <h3>{t('drawer.timeline')}</h3>
      {events ? (
        <ol>
          {events.map(event => (
            <TimelineEvent key={event.id} event={event} />
          ))}
        </ol>
      ) : (
        <Skeleton height={36} count={2} />
      )}
    </Stack>
  );
}

import {CalendarClock, Info, MapPin, UserRound, UsersRound} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Fact, FactList} from '../../../components/FactList';
import {Row, Stack} from '../../../components/Layout';
import {PhotoButton, PhotoStrip} from '../../../components/media/Photo';
import {VoicePlayer} from '../../../components/media/VoicePlayer';
import {StatusBadge} from '../../../components/StatusBadge';
import {UserText} from '../../../components/UserText';
import {useFormatters} from '../../../hooks/useFormatters';
import {getCurrentTask, getDisplayStatus} from '../reportState';
import {ServiceLevel} from '../ServiceLevel';
import styles from './Drawer.module.css';

/** What was reported: photos, text, voice note, address and time. */
export function ReportOverview({report}) {
  const {t} = useTranslation('complaints');
  const {formatDateTime} = useFormatters();
  const [firstPhotoUrl, ...otherPhotoUrls] = report.photoUrls;
  const workerName = getCurrentTask(report)?.workerName;

  return (
    <Stack gap={12}>
      {firstPhotoUrl && (
        <div className={styles.cover}>
          <PhotoButton
            url={firstPhotoUrl}
            label={t('media.photo', {number: 1})}
          />
          <PhotoStrip urls={otherPhotoUrls} firstNumber={2} />
        </div>
      )}
      <Stack gap={4}>
        <h3 className={styles.category}>{t(`category.${report.category}`)}</h3>
        <Row>
          <StatusBadge status={getDisplayStatus(report)} />
          <ServiceLevel report={report} />
        </Row>
      </Stack>
      <UserText>{report.description}</UserText>
      {report.voiceUrl && (
        <VoicePlayer
          url={report.voiceUrl}
          durationSeconds={report.voiceDurationSeconds}
        />
      )}
      <FactList>
        <Fact icon={MapPin}>{report.address}</Fact>
        <Fact icon={CalendarClock}>
          {t('drawer.received', {time: formatDateTime(report.createdAt)})}
        </Fact>
        {report.affectedCount > 0 && (
          <Fact icon={UsersRound}>
            {t('drawer.affected', {count: report.affectedCount})}
          </Fact>
        )}
        {workerName && (
          <Fact icon={UserRound}>
            {t('drawer.assignedTo', {name: workerName})}
          </Fact>
        )}
        {report.source !== 'citizen' && (
          <Fact icon={Info}>{t(`drawer.source.${report.source}`)}</Fact>
        )}
      </FactList>
    </Stack>
  );
}

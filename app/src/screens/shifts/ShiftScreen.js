import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  CachedList,
  ConfirmDialog,
  EmptyState,
  Screen,
  SectionHeader,
} from '../../components/base';
import {FixFailureNotice} from '../../components/map/FixFailureNotice';
import {OutboxBanner} from '../../components/outbox/OutboxBanner';
import {ShiftRow} from '../../components/shifts/ShiftRow';
import {ShiftStatusCard} from '../../components/shifts/ShiftStatusCard';
import {useEnqueue} from '../../hooks/useEnqueue';
import {useFixRequest} from '../../hooks/useFixRequest';
import {useShifts} from '../../hooks/useShifts';

const renderShift = ({item}) => <ShiftRow shift={item} />;

/** Starts and ends the worker's shift, also offline, and lists the last 30 days. */
export function ShiftScreen() {
  const {t} = useTranslation('shifts');
  const enqueue = useEnqueue();
  const {requestFix, failure} = useFixRequest();
  const {query, shifts, openShift, nowMs} = useShifts();
  const [isRecording, setIsRecording] = useState(false);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  async function recordEvent(action) {
    setIsConfirmingEnd(false);
    setIsRecording(true);
    const fix = await requestFix();
    if (fix) {
      await enqueue(
        {kind: 'shift', payload: {action, lat: fix.lat, lon: fix.lon}},
        t(`confirmations.${action}`),
      );
    }
    setIsRecording(false);
  }

  const button = openShift
    ? {
        variant: 'light',
        icon: 'square',
        label: t('end'),
        onPress: () => setIsConfirmingEnd(true),
      }
    : {icon: 'play', label: t('start'), onPress: () => recordEvent('start')};
  const footer = (
    <>
      {/* Off shift, the status card already gives the reason. */}
      <FixFailureNotice
        failure={failure}
        reason={openShift ? t('locationNote') : undefined}
      />
      <Button isLoading={isRecording} {...button} />
    </>
  );
  const header = (
    <>
      {(openShift || query.currentData) && (
        <ShiftStatusCard openShift={openShift} nowMs={nowMs} />
      )}
      <SectionHeader variant="label" title={t('history')} />
    </>
  );

  return (
    <Screen
      title={t('title')}
      banner={<OutboxBanner />}
      footer={footer}
      isScrollable={false}
      isPadded={false}>
      <CachedList
        query={query}
        items={shifts}
        renderItem={renderShift}
        header={header}
        empty={
          <EmptyState
            icon="calendar-clock"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirmingEnd}
        title={t('endDialog.title')}
        confirmLabel={t('endDialog.confirm')}
        onConfirm={() => recordEvent('end')}
        onCancel={() => setIsConfirmingEnd(false)}
      />
    </Screen>
  );
}

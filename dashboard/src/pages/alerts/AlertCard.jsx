import clsx from 'clsx';
import {
  Check,
  CircleCheck,
  CircleX,
  LifeBuoy,
  Loader,
  LocateFixed,
  MapPin,
  Phone,
  Siren,
} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Fact, FactList} from '../../components/FactList';
import {MutedText, Row, Stack} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {TimeAgo} from '../../components/TimeAgo';
import {useToast} from '../../components/Toasts';
import {useApiMutation} from '../../hooks/useApi';
import {useFormatters} from '../../hooks/useFormatters';
import styles from './Alerts.module.css';

const appearanceByDeliveryStatus = {
  pending: {icon: Loader, tone: 'warning'},
  sent: {icon: CircleCheck, tone: 'success'},
  failed: {icon: CircleX, tone: 'danger'},
};

function PhoneLink({number}) {
  return <a href={`tel:${number}`}>{number}</a>;
}

function AlertFacts({alert}) {
  const {t} = useTranslation('alerts');
  const {formatCoordinates, formatDistance, formatDateTime} = useFormatters();
  const {
    callerPhone,
    callerEmail,
    helpCenter,
    acknowledgedAt,
    acknowledgedByName,
  } = alert;
  const hasLocation = alert.lat !== undefined;
  const joinParts = parts => parts.filter(Boolean).join(' · ');

  return (
    <FactList>
      <Fact icon={Phone}>
        {callerPhone ? (
          <PhoneLink number={callerPhone} />
        ) : (
          joinParts([t('noCallbackNumber'), callerEmail])
        )}
      </Fact>
      <Fact icon={MapPin}>
        {hasLocation
          ? (alert.address ?? t('outsideZones'))
          : t('locationUnknown')}
      </Fact>
      {hasLocation && (
        <Fact icon={LocateFixed}>
          {joinParts([
            formatCoordinates(alert),
            alert.accuracyM &&
              t('accuracy', {distance: formatDistance(alert.accuracyM)}),
            alert.isApproximate && t('approximate'),
          ])}
        </Fact>
      )}
      <Fact icon={LifeBuoy}>
        {helpCenter ? (
          <>
            {helpCenter.name} · <PhoneLink number={helpCenter.phone} />
          </>
        ) : (
          t('noHelpCenter')
        )}
      </Fact>
      {acknowledgedAt && (
        <Fact icon={Check}>
          {t(acknowledgedByName ? 'acknowledgedBy' : 'acknowledgedAt', {
            name: acknowledgedByName,
            time: formatDateTime(acknowledgedAt),
          })}
        </Fact>
      )}
    </FactList>
  );
}

/**
 * One alert: who, where, whether the help center was told, and Acknowledge.
 * `isJustAcknowledged` keeps the layout of an open alert, without its action.
 */
export function AlertCard({alert, isSelected, isJustAcknowledged, onToggle}) {
  const {t} = useTranslation('alerts');
  const toast = useToast();
  const isOpen = !alert.acknowledgedAt;
  const acknowledgement = useApiMutation('acknowledgeAlert', {
    onSuccess: () => toast.showSuccess(t('acknowledged')),
    onError: toast.showError,
  });

  return (
    <Stack
      as="article"
      gap={12}
      className={clsx(
        styles.card,
        isOpen && !isJustAcknowledged && styles.open,
        isSelected && styles.selected,
      )}>
      <div className={styles.heading}>
        <span className={styles.icon}>
          <Siren size={20} />
        </span>
        <div className={styles.caller}>
          <h2>{alert.callerName || t('unnamedCaller')}</h2>
          <MutedText isSmall>
            <TimeAgo instant={alert.createdAt} />
          </MutedText>
        </div>
        <Badge {...appearanceByDeliveryStatus[alert.deliveryStatus]}>
          {t(`delivery.${alert.deliveryStatus}`)}
        </Badge>
      </div>
      <AlertFacts alert={alert} />
      {isOpen && alert.helpCenter && alert.deliveryStatus === 'failed' && (
        <Notice tone="danger">{t('deliveryFailed')}</Notice>
      )}
      <Row>
        {isOpen && (
          <Button
            variant={isJustAcknowledged ? 'secondary' : 'primary'}
            icon={Check}
            isInactive={isJustAcknowledged}
            isPending={acknowledgement.isPending}
            onClick={() => acknowledgement.mutate({path: {id: alert.id}})}>
            {t(isJustAcknowledged ? 'tabs.acknowledged' : 'acknowledge')}
          </Button>
        )}
        {alert.lat !== undefined && (
          <Button aria-pressed={isSelected} onClick={onToggle}>
            {t('showOnMap')}
          </Button>
        )}
      </Row>
    </Stack>
  );
}

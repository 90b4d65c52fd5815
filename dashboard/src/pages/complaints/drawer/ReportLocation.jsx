import {constraints} from '@saaf/api-client';
import {MapPinPen} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {FormDialog} from '../../../components/form/FormDialog';
import {FormField} from '../../../components/form/FormField';
import {PointFields} from '../../../components/form/PointFields';
import {MutedText, Row, Stack} from '../../../components/Layout';
import {LazyPointMap} from '../../../components/map/LazyPointMap';
import {useToast} from '../../../components/Toasts';
import {useApi} from '../../../hooks/useApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {omitEmptyValues} from '../../../utils/collections';

function MovePinDialog({report: {id, reference, lat, lon}, onClose}) {
  const {t} = useTranslation('complaints');
  const api = useApi();
  const toast = useToast();

  async function movePin(values, idempotencyKey) {
    const body = omitEmptyValues(values);
    const {address} = await api.moveReportPin({
      path: {id},
      body,
      idempotencyKey,
    });
    toast.showSuccess(t('pin.success', {address}));
  }

  return (
    <FormDialog
      title={t('pin.title', {reference})}
      description={t('pin.description')}
      defaultValues={{lat, lon, note: ''}}
      onSubmit={movePin}
      onClose={onClose}>
      <PointFields mapHeight={300} />
      <FormField
        name="note"
        label={t('pin.note')}
        isOptional
        constraints={constraints.MovePinInput.note}
      />
    </FormDialog>
  );
}

/** The report's pin on the map, with its correction. */
export function ReportLocation({report}) {
  const {t} = useTranslation('complaints');
  const {formatCoordinates} = useFormatters();
  const [isMovingPin, setIsMovingPin] = useState(false);

  return (
    <Stack as="section" gap={8}>
      <Row isSpread>
        <h3>{t('drawer.location')}</h3>
        {report.availableActions.includes('move_pin') && (
          <Button
            variant="text"
            icon={MapPinPen}
            onClick={() => setIsMovingPin(true)}>
            {t('pin.action')}
          </Button>
        )}
      </Row>
      <LazyPointMap
        label={t('drawer.map')}
        height={190}
        point={report}
        highlightedZoneIds={[report.zoneId]}
      />
      <MutedText isSmall>
        {report.zoneName} · {formatCoordinates(report)}
      </MutedText>
      {isMovingPin && (
        <MovePinDialog report={report} onClose={() => setIsMovingPin(false)} />
      )}
    </Stack>
  );
}

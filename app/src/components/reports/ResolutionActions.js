import {constraints} from '@saaf/api-client';
import {millisecondsInDay} from 'date-fns/constants';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../hooks/useErrorText';
import {
  useConfirmReportMutation,
  useReopenReportMutation,
} from '../../store/reportsApi';
import {canReopen} from '../../utils/reports';
import {Button, ButtonPair, Row, Text, TextField, useToast} from '../base';
import {ReportActionButton} from './ReportActionButton';

function ReopenButton({report, label}) {
  const {t} = useTranslation('reports');
  const [note, setNote] = useState('');
  const request = {id: report.id, body: {note: note.trim() || undefined}};

  return (
    <ReportActionButton
      action="reopen"
      label={label}
      mutation={useReopenReportMutation()}
      request={request}>
      <TextField
        label={t('reopen.note')}
        value={note}
        maxLength={constraints.ReopenInput.note.maxLength}
        multiline
        onChangeText={setNote}
      />
    </ReportActionButton>
  );
}

function ConfirmButton({report}) {
  const {t} = useTranslation('reports');
  const {showToast} = useToast();
  const {getErrorText} = useErrorText();
  const [confirmReport, {isLoading}] = useConfirmReportMutation();

  async function confirmFix() {
    const {error} = await confirmReport({id: report.id});
    showToast(error ? getErrorText(error) : t('verify.done'), {
      tone: error ? 'danger' : 'accent',
    });
  }

  return (
    <Button
      icon="check"
      label={t('verify.yes')}
      isLoading={isLoading}
      onPress={confirmFix}
    />
  );
}

/** Asks the author of a resolved `report` "Is it clean now?", or offers the answer that remains. */
export function ResolutionActions({report, nowMs}) {
  const {t} = useTranslation('reports');
  const isConfirmable = report.availableActions.includes('confirm');
  const isReopenable = canReopen(report, nowMs);
  const dayCount = Math.max(
    1,
    Math.round((Date.parse(report.reopenDeadline) - nowMs) / millisecondsInDay),
  );
  const reopenButton = isReopenable && (
    <ReopenButton
      report={report}
      label={isConfirmable ? t('verify.no') : undefined}
    />
  );
  const confirmButton = isConfirmable && <ConfirmButton report={report} />;

  return (
    <>
      <Row justify="space-between" gap="xs" isWrapping>
        <Text role="heading" variant="bodyStrong">
          {t(isConfirmable ? 'verify.question' : 'verify.problemIsBack')}
        </Text>
        {isReopenable && (
          <Text variant="caption">
            {t('reopen.daysLeft', {count: dayCount})}
          </Text>
        )}
      </Row>
      {reopenButton && confirmButton ? (
        <ButtonPair secondary={reopenButton} primary={confirmButton} />
      ) : (
        reopenButton || confirmButton
      )}
    </>
  );
}

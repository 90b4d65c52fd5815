import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../hooks/useDevice';
import {useDraftLocation} from '../../hooks/useDraftLocation';
import {useErrorText} from '../../hooks/useErrorText';
import {useReportDraft} from '../../hooks/useReportDraft';
import {
  findMissingPart,
  hasContent,
  minDescriptionLength,
} from '../../utils/reportDraft';
import {categoryIcons} from '../../utils/reports';
import {Button, FieldError, Notice, Screen} from '../base';
import {OutboxBanner} from '../outbox/OutboxBanner';
import {CategoryGrid} from './CategoryGrid';
import {ClearDraftButton} from './ClearDraftButton';
import {DraftLocation} from './DraftLocation';
import {EvidenceFields} from './EvidenceFields';
import {NearbyReports} from './NearbyReports';

/**
 * Edits the report draft, and calls `onSend(draft, address)` once it is complete.
 * `sendError` is the refusal of the draft as it stands.
 */
export function ReportForm({sendError, onSend}) {
  const {t} = useTranslation('newReport');
  const {getErrorText, getFieldErrorText} = useErrorText();
  const {haptics} = useDevice();
  const {draft, changeDraft} = useReportDraft();
  const draftLocation = useDraftLocation();
  const scrollRef = useRef(null);
  const gridHeightRef = useRef(0);
  const [reportedPart, setReportedPart] = useState(null);
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const missingPart = findMissingPart(draft);
  const error = draftLocation.coverageError ?? sendError;

  const getMissingText = part =>
    part === reportedPart && part === missingPart
      ? t(`missing.${part}`, {length: minDescriptionLength})
      : undefined;

  function sendIfComplete() {
    setReportedPart(missingPart);
    if (!missingPart && !draftLocation.coverageError) {
      onSend(draft, draftLocation.address);
      return;
    }
    haptics.vibrate('warning');
    if (missingPart === 'category') {
      scrollRef.current.scrollTo({y: 0});
    } else if (missingPart === 'evidence') {
      scrollRef.current.scrollTo({y: gridHeightRef.current});
    } else {
      scrollRef.current.scrollToEnd();
    }
  }

  const footer = (
    <>
      {error && (
        <Notice
          tone="danger"
          icon="circle-alert"
          message={getErrorText(error)}
        />
      )}
      {getMissingText('location') && (
        <FieldError message={getMissingText('location')} />
      )}
      <Button
        icon="send"
        label={t('send')}
        disabled={isAddingPhoto}
        onPress={sendIfComplete}
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      headerRight={hasContent(draft) && <ClearDraftButton />}
      banner={<OutboxBanner />}
      footer={footer}
      scrollRef={scrollRef}>
      {getMissingText('category') && (
        <FieldError message={getMissingText('category')} />
      )}
      <CategoryGrid
        category={draft.category}
        onChange={category => changeDraft({category})}
        onLayout={({nativeEvent}) => {
          gridHeightRef.current = nativeEvent.layout.height;
        }}
      />
      <EvidenceFields
        onBusyChange={setIsAddingPhoto}
        error={getMissingText('evidence')}
        descriptionError={getFieldErrorText(sendError, 'description')}
      />
      {draft.category && draft.location && (
        <NearbyReports category={draft.category} pin={draft.location.pin} />
      )}
      <DraftLocation
        draftLocation={draftLocation}
        icon={categoryIcons[draft.category]}
      />
    </Screen>
  );
}

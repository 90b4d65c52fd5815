import {constraints} from '@saaf/api-client';
import {sizes} from '@saaf/design-tokens';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDevice} from '../../hooks/useDevice';
import {useReportDraft} from '../../hooks/useReportDraft';
import {Button, FieldError, TextField} from '../base';
import {PhotoPicker} from '../media/PhotoPicker';
import {VoicePlayer} from '../media/VoicePlayer';
import {VoiceRecorderButton} from '../media/VoiceRecorderButton';

const {photoUrls: photoLimits, description: descriptionLimits} =
  constraints.ReportInput;

/** The character counter appears from this length. */
const minCountedLength = 800;

const styles = StyleSheet.create({
  collapsed: {minHeight: sizes.button, height: sizes.button, paddingTop: 15},
});

/** The photos, voice note and description of the report draft. `error` concerns them together. */
export function EvidenceFields({error, descriptionError, onBusyChange}) {
  const {t} = useTranslation('newReport');
  const {files} = useDevice();
  const {draft, changeDraft, removeVoiceNote} = useReportDraft();
  const [isTyping, setIsTyping] = useState(false);
  const {photos, voiceNote, description, category} = draft;
  const isTextHidden = Boolean(voiceNote) && description === '' && !isTyping;
  const counter = `${description.length} / ${descriptionLimits.maxLength}`;

  return (
    <>
      <PhotoPicker
        onBusyChange={onBusyChange}
        photos={photos}
        maxCount={photoLimits.maxItems}
        category={category ?? undefined}
        onChange={newPhotos => changeDraft({photos: newPhotos})}>
        {!voiceNote && (
          <VoiceRecorderButton
            onRecorded={recording => changeDraft({voiceNote: recording})}
          />
        )}
      </PhotoPicker>
      {error ? <FieldError message={error} /> : null}
      {voiceNote && (
        <VoicePlayer
          uri={files.getUri(voiceNote)}
          durationMs={voiceNote.durationMs}
          onRemove={removeVoiceNote}
        />
      )}
      {isTextHidden ? (
        <Button
          variant="text"
          icon="pencil"
          label={t('description')}
          onPress={() => setIsTyping(true)}
        />
      ) : (
        <TextField
          autoFocus={isTyping}
          label={t('description')}
          isLabelHidden
          placeholder={t('description')}
          value={description}
          maxLength={descriptionLimits.maxLength}
          multiline
          hint={description.length >= minCountedLength ? counter : undefined}
          error={descriptionError}
          style={!isTyping && description === '' && styles.collapsed}
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
          onChangeText={text => changeDraft({description: text})}
        />
      )}
    </>
  );
}

import {FileUp} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MutedText, Stack} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {translateError} from '../../services/errorMessages';
import styles from './Import.module.css';
import {importKinds} from './importKinds';
import {ProgressBar} from './ProgressBar';

function KindPicker({kind, isDisabled, onChange}) {
  const {t} = useTranslation('import');
  return (
    <fieldset disabled={isDisabled}>
      <legend className={styles.legend}>{t('kindQuestion')}</legend>
      <div className={styles.kinds}>
        {Object.entries(importKinds).map(([name, {icon: Icon}]) => (
          <label key={name} className={styles.kind}>
            <input
              type="radio"
              name="kind"
              checked={name === kind}
              onChange={() => onChange(name)}
            />
            <Icon size={24} />
            {t(`kinds.${name}.name`)}
          </label>
        ))}
      </div>
    </fieldset>
  );
}

function DropZone({kind, onFile}) {
  const {t} = useTranslation('import');
  const [isDragging, setIsDragging] = useState(false);
  // The input covers the zone, so the browser itself handles a dropped file.
  return (
    <label className={styles.dropZone} data-dragging={isDragging}>
      <input
        type="file"
        accept={importKinds[kind].extensions.join(',')}
        onDragEnter={() => setIsDragging(true)}
        onDragLeave={() => setIsDragging(false)}
        onDrop={() => setIsDragging(false)}
        onChange={({target}) => target.files[0] && onFile(target.files[0])}
      />
      <FileUp size={36} strokeWidth={1.5} />
      <strong>{t('chooseFile')}</strong>
      <MutedText>{t(`kinds.${kind}.contents`)}</MutedText>
      <MutedText isSmall>{t('limits')}</MutedText>
    </label>
  );
}

function UploadError({kind, fileName, error}) {
  const {t} = useTranslation('import');
  const message = t(`fileErrors.${error.code}`, {
    replace: {...error.params, contents: t(`kinds.${kind}.contents`)},
    context: error.params?.line ? 'line' : undefined,
    defaultValue: translateError(t, error),
  });
  return (
    <Notice tone="danger">
      <strong>{fileName}</strong>
      <p>{message}</p>
    </Notice>
  );
}

/** Chooses what to import, and uploads the file. */
export function FileStep({flow, onKindChange}) {
  const {t} = useTranslation('import');
  const {kind, upload, uploadedFraction} = flow;
  const fileName = upload.variables?.name;
  return (
    <Stack>
      <KindPicker
        kind={kind}
        isDisabled={upload.isPending}
        onChange={onKindChange}
      />
      {upload.error && (
        <UploadError kind={kind} fileName={fileName} error={upload.error} />
      )}
      {upload.isPending ? (
        <div className={styles.dropZone}>
          <ProgressBar
            label={t('reading', {fileName})}
            fraction={uploadedFraction}
          />
        </div>
      ) : (
        <DropZone key={upload.submittedAt} kind={kind} onFile={upload.mutate} />
      )}
      <MutedText as="p">{t('orderHint')}</MutedText>
    </Stack>
  );
}

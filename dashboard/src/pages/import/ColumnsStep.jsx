import {enums} from '@saaf/api-client';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {SelectField} from '../../components/fields/Select';
import {Card, MutedText, Row, Stack} from '../../components/Layout';
import {ErrorNotice, Notice} from '../../components/Notice';
import {translateFieldError} from '../../services/errorMessages';
import {createOptions} from '../../utils/createOptions';
import styles from './Import.module.css';
import {importKinds} from './importKinds';
import {SourcePicker} from './SourcePicker';

function MappingFields({file, mapping, getError, onChange}) {
  const {t} = useTranslation('import');
  const options = file.columns.map(({name}, index) => ({
    value: index,
    label: name || t('unnamedColumn', {number: index + 1}),
  }));

  return (
    <div className={styles.mapping}>
      {file.fields.map(field => (
        <SelectField
          key={field}
          label={t(`fields.${field}`)}
          hint={file.columns[mapping[field]]?.samples.join(' · ')}
          error={getError(`mapping.${field}`)}
          emptyLabel={t('notInFile')}
          options={options}
          value={mapping[field] ?? null}
          onChange={columnIndex =>
            onChange({...mapping, [field]: columnIndex ?? undefined})
          }
        />
      ))}
    </div>
  );
}

/** Confirms the suggested mapping, the default facility type and the source. */
export function ColumnsStep({flow}) {
  const {t} = useTranslation('import');
  const {kind, upload, preview, settings, setSettings} = flow;
  const file = upload.data;
  const updateSettings = changes => setSettings({...settings, ...changes});

  function getError(name) {
    const fieldError = preview.error?.fieldErrors[name];
    return fieldError?.code === 'required'
      ? t('errors:chooseOne')
      : fieldError && translateFieldError(t, fieldError);
  }

  return (
    <Stack>
      {file.sheetName && (
        <Notice tone="warning">{t('oneSheet', {name: file.sheetName})}</Notice>
      )}
      {file.unreadFromLine && (
        <Notice tone="warning">
          {t('unreadText', {line: file.unreadFromLine})}
        </Notice>
      )}
      <Card
        title={t('columnsTitle')}
        action={
          <MutedText>
            {t('fileSummary', {
              fileName: upload.variables.name,
              count: file.rowCount,
            })}
          </MutedText>
        }>
        <MappingFields
          file={file}
          mapping={settings.mapping}
          getError={getError}
          onChange={mapping => updateSettings({mapping})}
        />
      </Card>
      {importKinds[kind].citesSource && (
        <Card title={t('detailsTitle')}>
          <div className={styles.mapping}>
            {kind === 'facilities' && (
              <SelectField
                label={t('facilityTypeLabel')}
                hint={t('facilityTypeHint')}
                error={getError('facilityType')}
                emptyLabel={t('choose')}
                options={createOptions(t, 'facilityType', enums.FacilityType)}
                value={settings.facilityType}
                onChange={value =>
                  updateSettings({facilityType: value ?? undefined})
                }
              />
            )}
            <SourcePicker
              value={settings.sourceId}
              error={getError('sourceId')}
              onChange={value => updateSettings({sourceId: value ?? undefined})}
            />
          </div>
        </Card>
      )}
      {preview.error?.code !== 'validation_failed' && (
        <ErrorNotice error={preview.error} />
      )}
      <Row isSpread>
        <Button onClick={flow.restart}>{t('chooseAnotherFile')}</Button>
        <Button
          variant="primary"
          isPending={preview.isPending}
          onClick={() => preview.mutate()}>
          {t('checkRows')}
        </Button>
      </Row>
    </Stack>
  );
}

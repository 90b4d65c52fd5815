import {Plus} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {SelectField} from '../../components/fields/Select';
import {Row, Stack} from '../../components/Layout';
import {useSourceOptions} from '../../components/records/useSourceOptions';
import {SourceForm} from '../sources/SourceForm';

/** Chooses the citation of the imported records, or adds one. */
export function SourcePicker({value, error, onChange}) {
  const {t} = useTranslation('import');
  const [isAdding, setIsAdding] = useState(false);
  const options = useSourceOptions();
  return (
    <Stack gap={4}>
      <SelectField
        label={t('records.source')}
        hint={t('sourceHint')}
        error={error}
        emptyLabel={t('choose')}
        options={options}
        value={value}
        onChange={onChange}
      />
      <Row>
        <Button variant="text" icon={Plus} onClick={() => setIsAdding(true)}>
          {t('addSource')}
        </Button>
      </Row>
      {isAdding && (
        <SourceForm
          onSaved={citation => onChange(citation.id)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Stack>
  );
}

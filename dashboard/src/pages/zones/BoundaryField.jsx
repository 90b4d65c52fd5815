import {PenLine} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Chips} from '../../components/Chips';
import {FieldMessage} from '../../components/fields/Field';
import {TextField} from '../../components/fields/TextField';
import {Row, Stack} from '../../components/Layout';
import {ZoneMap} from '../../components/map/ZoneMap';
import {QueryResult} from '../../components/QueryResult';
import {Skeleton} from '../../components/Skeleton';
import {useApiQuery} from '../../hooks/useApi';
import {createOptions} from '../../utils/createOptions';
import {getPolygonBounds} from '../../utils/geometry';
import {
  findInvalidLineNumber,
  formatCorners,
  parseCorners,
  toEditablePolygon,
} from './boundary';
import {BoundaryEditor} from './BoundaryEditor';

const mapHeight = 400;
const inputModes = ['draw', 'type'];

function CornersInput({polygon, error, onChange}) {
  const {t} = useTranslation('zones');
  const editablePolygon = polygon && toEditablePolygon(polygon);
  const [text, setText] = useState(
    editablePolygon ? formatCorners(editablePolygon) : '',
  );
  const lineNumber = findInvalidLineNumber(text);

  return (
    <TextField
      label={t('boundary.corners')}
      hint={t('boundary.cornersHint')}
      error={
        error && lineNumber ? t('boundary.invalidLine', {lineNumber}) : error
      }
      rows={17}
      value={text}
      onChange={nextText => {
        setText(nextText);
        onChange(parseCorners(nextText));
      }}
    />
  );
}

function BoundaryMap({polygon, zoneId, error, onChange}) {
  const {t} = useTranslation('zones');
  const [initialBounds] = useState(() =>
    polygon ? getPolygonBounds([polygon]) : undefined,
  );
  const editablePolygon = polygon && toEditablePolygon(polygon);
  const isTooDetailed = polygon && !editablePolygon;
  const editorHint = polygon ? 'editHint' : 'drawHint';
  return (
    <>
      <ZoneMap
        label={t('boundary.map')}
        height={mapHeight}
        bounds={initialBounds}
        highlightedZoneIds={isTooDetailed ? [zoneId] : []}
        hasScrollZoom>
        {!isTooDetailed && (
          <BoundaryEditor polygon={editablePolygon} onChange={onChange} />
        )}
      </ZoneMap>
      <FieldMessage
        hint={t(`boundary.${isTooDetailed ? 'detailedHint' : editorHint}`)}
        error={error}
      />
    </>
  );
}

function BoundaryInput({polygon, zoneId, error, onChange}) {
  const {t} = useTranslation('zones');
  const [inputMode, setInputMode] = useState('draw');
  const Input = inputMode === 'draw' ? BoundaryMap : CornersInput;
  return (
    <Stack gap={8}>
      <Row isSpread>
        <Chips
          label={t('boundary.label')}
          options={createOptions(t, 'boundary', inputModes)}
          value={inputMode}
          onChange={setInputMode}
        />
        {polygon && inputMode === 'draw' && (
          <Button variant="text" icon={PenLine} onClick={() => onChange(null)}>
            {t('boundary.redraw')}
          </Button>
        )}
      </Row>
      <Input
        polygon={polygon}
        zoneId={zoneId}
        error={error && !polygon ? t('boundary.required') : error}
        onChange={onChange}
      />
    </Stack>
  );
}

/**
 * A zone's boundary, drawn or typed. `value` is a GeoJSON Polygon, null, or
 * `savedValue` while it is still the stored boundary of `zone`.
 */
export function BoundaryField({zone, savedValue, value, error, onChange}) {
  const savedZone = useApiQuery(
    'getZone',
    {path: {id: zone?.id}},
    {enabled: Boolean(zone), gcTime: 0},
  );
  const renderInput = savedPolygon => (
    <BoundaryInput
      polygon={value === savedValue ? savedPolygon : value}
      zoneId={zone?.id}
      error={error}
      onChange={onChange}
    />
  );
  return zone ? (
    <QueryResult query={savedZone} skeleton={<Skeleton height={mapHeight} />}>
      {({polygon}) => renderInput(polygon)}
    </QueryResult>
  ) : (
    renderInput()
  );
}

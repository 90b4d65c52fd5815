import {LocateFixed} from 'lucide-react';
import {defaultPosition} from '../../device/createDeviceState';
import {metersPerDegree} from '../map/projection';
import {Card, SelectRow} from './controls';

const modeLabels = {
  fix: 'Good fix',
  mocked: 'Mocked location',
  no_fix: 'No fix',
  off: 'Switched off',
};

const outsidePosition = {lat: 22.5, lon: 80.5};

const formatPosition = ({lat, lon}) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

function parseDestination(url) {
  const [lat, lon] = url.replace('geo:', '').split(',').map(Number);
  return {lat, lon};
}

/** Sets where the phone is, and how well it knows. */
export function PositionCard({phone, state}) {
  const {position} = state;
  const directionsUrl = state.openedLinks.findLast(url =>
    url.startsWith('geo:'),
  );
  const moveTo = point => phone.setState({position: point});

  function applyCoordinates({target}) {
    const point = parseDestination(target.value);
    const isValid = Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180;
    target.setCustomValidity(isValid ? '' : 'Enter latitude, longitude.');
    if (target.reportValidity()) {
      moveTo(point);
    }
  }

  return (
    <Card icon={LocateFixed} title="Position">
      <SelectRow
        label="Signal"
        value={state.locationMode}
        options={modeLabels}
        onChange={locationMode => phone.setState({locationMode})}
      />
      <label className="row">
        Latitude, longitude
        <input
          key={formatPosition(position)}
          defaultValue={formatPosition(position)}
          onBlur={applyCoordinates}
          onKeyDown={event => event.key === 'Enter' && applyCoordinates(event)}
        />
      </label>
      <div className="grid">
        <button onClick={() => moveTo(defaultPosition)}>City center</button>
        <button onClick={() => moveTo(outsidePosition)}>
          Outside all zones
        </button>
        <button
          onClick={() =>
            moveTo({...position, lat: position.lat + 150 / metersPerDegree})
          }>
          Walk 150 m north
        </button>
        <button
          disabled={!directionsUrl}
          title="Tap Directions in the app first"
          onClick={() => moveTo(parseDestination(directionsUrl))}>
          Follow directions
        </button>
      </div>
    </Card>
  );
}

import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {useDevice} from '../../hooks/useDevice';
import {MapPin} from '../base';

const fillStyle = {flex: 1};

/** Appended to a six-digit hex color. */
const circleFillAlpha = '24';

/**
 * A map with one pin, which follows `region`. Renders nothing on a device
 * without a map. Other props go to the device's `MapView`.
 *
 * @param {object} props
 * @param {import('../../services/deviceServices').MapRegion} props.region
 * @param {{lat: number, lon: number}} [props.pin]
 * @param {string} [props.icon] The pin's icon.
 * @param {number} [props.height] Without it the map fills its parent.
 * @param {{lat: number, lon: number, radiusM: number}} [props.circle]
 * @param {Function} [props.onMovePin] Called with the point of a tap or a drag.
 *   Without it the map ignores gestures.
 */
export function PinMap({
  region,
  pin,
  icon = 'circle-dot',
  height,
  circle,
  onMovePin,
  ...mapProps
}) {
  const {t} = useTranslation('reports');
  const {map} = useDevice();
  const {colors, isHighContrast} = useTheme();
  const mapRef = useRef(null);
  const {lat, lon, latDelta, lonDelta} = region;

  useEffect(() => {
    mapRef.current?.animateToRegion({lat, lon, latDelta, lonDelta});
  }, [lat, lon, latDelta, lonDelta]);

  if (!map.isAvailable) {
    return null;
  }
  const marker = pin && {
    id: 'pin',
    version: `${icon} ${colors.accent}`,
    lat: pin.lat,
    lon: pin.lon,
    view: <MapPin icon={icon} />,
    accessibilityLabel: t('pinLabel'),
    onDragEnd: onMovePin,
  };
  return (
    <map.MapView
      ref={mapRef}
      accessibilityLabel={t('mapLabel')}
      style={height ? {height} : fillStyle}
      initialRegion={region}
      isInteractive={Boolean(onMovePin)}
      isHighContrast={isHighContrast}
      markers={marker ? [marker] : []}
      circle={
        circle && {
          ...circle,
          strokeColor: colors.accent,
          fillColor: colors.accent + circleFillAlpha,
        }
      }
      onPress={onMovePin}
      {...mapProps}
    />
  );
}

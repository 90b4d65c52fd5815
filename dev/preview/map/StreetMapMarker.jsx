import {offsetPoint, projectPoint} from './projection';
import {useDrag} from './useDrag';

/** One `MapMarker` on a `StreetMap`. */
export function StreetMapMarker({marker, camera, size}) {
  const {offset, handlers} = useDrag({
    onTap: () => marker.onPress?.(),
    onDragEnd:
      marker.onDragEnd &&
      (distance => marker.onDragEnd(offsetPoint(marker, distance, camera))),
  });
  const {x, y} = projectPoint(marker, camera, size);
  return (
    <div
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      style={{
        position: 'absolute',
        display: 'flex',
        left: x + offset.x,
        top: y + offset.y,
        translate: marker.anchor === 'center' ? '-50% -50%' : '-50% -100%',
        cursor: 'pointer',
      }}
      {...handlers}>
      {marker.view}
    </div>
  );
}

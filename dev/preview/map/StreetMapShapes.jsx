import {projectPoint} from './projection';

/** The circle, the line and the user's position on a `StreetMap`. */
export function StreetMapShapes({camera, size, colors, ...shapes}) {
  const {circle, line, userPosition} = shapes;

  function getCenter(point) {
    const {x, y} = projectPoint(point, camera, size);
    return {cx: x, cy: y};
  }

  return (
    <svg {...size} aria-hidden style={{position: 'absolute'}}>
      {circle && (
        <circle
          {...getCenter(circle)}
          r={circle.radiusM / camera.metersPerPixel}
          fill={circle.fillColor}
          stroke={circle.strokeColor}
          strokeWidth={1.5}
        />
      )}
      {line && (
        <polyline
          points={line.points
            .map(getCenter)
            .map(({cx, cy}) => `${cx},${cy}`)
            .join(' ')}
          fill="none"
          stroke={line.color}
          strokeWidth={3}
          strokeDasharray="6 6"
        />
      )}
      {userPosition && (
        <g fill={colors.info}>
          <circle {...getCenter(userPosition)} r={20} opacity={0.25} />
          <circle
            {...getCenter(userPosition)}
            r={7}
            stroke="white"
            strokeWidth={2}
          />
        </g>
      )}
    </svg>
  );
}

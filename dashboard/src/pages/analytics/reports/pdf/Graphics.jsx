import {Path, Rect, Svg, Text, View} from '@react-pdf/renderer';

import {getPolygonBounds, listPolygons} from '../../../../utils/geometry';
import {buildSquares, getScale} from '../../heatmap/heatmapGrid';
import {printColors, printLevelColors, styles} from './styles';

const width = 245;
const height = 176;
const minSquarePoints = 3;
const spread = {flexDirection: 'row', justifyContent: 'space-between'};

function Legend({items}) {
  return (
    <View style={[styles.row, {gap: 4, alignItems: 'center', marginTop: 4}]}>
      {items.map(({color, label}, index) =>
        color ? (
          <View
            key={index}
            style={{width: 10, height: 5, backgroundColor: color}}
          />
        ) : (
          <Text key={index} style={[styles.note, {marginRight: 4}]}>
            {label}
          </Text>
        ),
      )}
    </View>
  );
}

/** One column per day or month: all its reports, and the resolved ones in front. */
export function TrendChart({metrics, text}) {
  const {t, formatDay, formatMonth, formatNumber} = text;
  const {trend, trendInterval} = metrics;
  const formatDate = trendInterval === 'day' ? formatDay : formatMonth;
  const maxCount = Math.max(...trend.map(point => point.reportCount));
  const chartHeight = height - 22;
  const step = width / trend.length;
  const columnWidth = Math.min(step * 0.75, 24);
  const renderColumns = (key, color) =>
    trend.map((point, index) => {
      const columnHeight = (point[key] / maxCount) * chartHeight;
      return (
        columnHeight > 0 && (
          <Rect
            key={point.date}
            x={(index + 0.5) * step - columnWidth / 2}
            y={chartHeight - columnHeight}
            width={columnWidth}
            height={columnHeight}
            fill={color}
          />
        )
      );
    });

  return (
    <View>
      <Text style={styles.note}>{formatNumber(maxCount)}</Text>
      <Svg width={width} height={chartHeight}>
        <Path
          d={[0, 0.5, 1]
            .map(share => `M0 ${share * chartHeight}H${width}`)
            .join('')}
          stroke={printColors.rule}
          strokeWidth={0.5}
        />
        {renderColumns('reportCount', printColors.muted)}
        {renderColumns('resolvedCount', printColors.success)}
      </Svg>
      <View style={[spread, styles.note, {marginTop: 2}]}>
        <Text>{formatDate(trend[0].date)}</Text>
        <Text>{formatDate(trend.at(-1).date)}</Text>
      </View>
      <Legend
        items={[
          {color: printColors.success},
          {label: t('status.resolved')},
          {color: printColors.muted},
          {label: t('pdf.otherReports')},
        ]}
      />
    </View>
  );
}

/** The heatmap over the outlines of `zones`, which are GeoJSON features. */
export function HeatmapFigure({heatmap, zones, text}) {
  const [west, south, east, north] = getPolygonBounds(
    zones.map(zone => zone.geometry),
  );
  const lonFactor = Math.cos((south * Math.PI) / 180);
  const pointsPerDegree =
    Math.min(width / ((east - west) * lonFactor), height / (north - south)) *
    0.96;
  const project = ([lon, lat]) => [
    width / 2 + (lon - (west + east) / 2) * lonFactor * pointsPerDegree,
    height / 2 - (lat - (south + north) / 2) * pointsPerDegree,
  ];
  const outlinePath = zones
    .flatMap(zone => listPolygons(zone.geometry).flat())
    .map(
      ring =>
        `M${ring.map(position => project(position).join(' ')).join('L')}Z`,
    )
    .join('');
  const squares = buildSquares(
    heatmap,
    getScale(heatmap, minSquarePoints / pointsPerDegree),
  );

  return (
    <View>
      <Svg width={width} height={height}>
        {squares.map(({bounds, level}) => {
          const [left, bottom] = project(bounds.slice(0, 2));
          const [right, top] = project(bounds.slice(2));
          return (
            <Rect
              key={bounds.join()}
              x={left}
              y={top}
              width={(right - left) * 0.9}
              height={(bottom - top) * 0.9}
              fill={printLevelColors[level]}
            />
          );
        })}
        <Path
          d={outlinePath}
          fill="none"
          stroke={printColors.secondary}
          strokeWidth={0.35}
        />
      </Svg>
      <Legend
        items={[
          {label: text.t('heatmap.fewer')},
          ...printLevelColors.map(color => ({color})),
          {label: text.t('heatmap.more')},
        ]}
      />
    </View>
  );
}

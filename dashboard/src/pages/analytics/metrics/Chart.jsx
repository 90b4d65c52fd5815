import {
  Bar,
  CartesianGrid,
  ComposedChart,
  Line,
  ResponsiveContainer,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';

import {Row} from '../../../components/Layout';
import {useTheme} from '../../../styles/theme';
import styles from './Metrics.module.css';

const heightPixels = 200;
const maxDottedPointCount = 14;

/**
 * A time chart. The arrow keys move its tooltip from point to point.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {Array<{date: string}>} props.points
 * @param {Array<{key: string, name: string, color: string, isBar?: boolean}>} props.series
 * @param {(date: string) => string} props.formatDate
 * @param {(value: number) => string} props.formatValue
 * @param {number} [props.maxValue] The top of the value axis; automatic by default.
 */
export function Chart({
  label,
  points,
  series,
  formatDate,
  formatValue,
  maxValue,
}) {
  const {colors} = useTheme();
  const axisProps = {
    axisLine: false,
    tickLine: false,
    tick: {fill: colors.textSecondary, fontSize: 12},
  };
  return (
    <ResponsiveContainer height={heightPixels} className={styles.chart}>
      <ComposedChart
        aria-label={label}
        data={points}
        margin={{top: 8, right: 6}}>
        <CartesianGrid
          vertical={false}
          stroke={colors.divider}
          strokeOpacity={0.7}
        />
        <XAxis
          {...axisProps}
          dataKey="date"
          tickFormatter={formatDate}
          interval="equidistantPreserveStart"
          minTickGap={36}
          tickMargin={8}
        />
        <YAxis
          {...axisProps}
          width="auto"
          domain={[0, maxValue ?? 'auto']}
          allowDecimals={maxValue === 1}
          tickFormatter={value => formatValue(value)}
        />
        <Tooltip
          isAnimationActive={false}
          cursor={{stroke: colors.controlBorder}}
          labelFormatter={date => formatDate(date)}
          formatter={value => formatValue(value)}
          contentStyle={{
            background: colors.surfaceRaised,
            borderColor: colors.controlBorder,
            borderRadius: 8,
          }}
        />
        {series.map(({key, name, color, isBar}) =>
          isBar ? (
            <Bar
              key={key}
              dataKey={key}
              name={name}
              fill={color}
              radius={3}
              maxBarSize={28}
              isAnimationActive={false}
            />
          ) : (
            <Line
              key={key}
              dataKey={key}
              name={name}
              stroke={color}
              strokeWidth={2.5}
              strokeLinejoin="round"
              dot={points.length <= maxDottedPointCount && {fill: color}}
              isAnimationActive={false}
            />
          ),
        )}
      </ComposedChart>
    </ResponsiveContainer>
  );
}

/** Names the series of a Chart in their colors. */
export function ChartLegend({series}) {
  return (
    <Row as="ul" gap={12}>
      {series.map(({key, name, color}) => (
        <li key={key} className={styles.legendItem} style={{color}}>
          {name}
        </li>
      ))}
    </Row>
  );
}

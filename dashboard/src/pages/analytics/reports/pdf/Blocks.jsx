import {Text as PdfText, View} from '@react-pdf/renderer';

import {getComplianceTone} from '../../describeSummary';
import {printColors, styles} from './styles';

// The renderer treats a penalty of 10,000 as infinite.
const forbiddenBreakPenalty = 10_000;

/** Text that wraps at spaces only, not where Latin punctuation follows an Indic word. */
export function Text(props) {
  return <PdfText hyphenationPenalty={forbiddenBreakPenalty} {...props} />;
}

/** A titled part of the report. It stays on one page, unless `isLong` starts it on a new one. */
export function Section({title, isLong = false, style, children}) {
  return (
    <View style={[styles.section, style]} wrap={isLong} break={isLong}>
      <Text style={styles.heading}>{title}</Text>
      {children}
    </View>
  );
}

/** A row of `{label, value, detail}` figures. */
export function Figures({figures}) {
  return (
    <View style={styles.figures}>
      {figures.map(({label, value, detail}) => (
        <View key={label} style={styles.figure}>
          <Text style={styles.note}>{label}</Text>
          <Text style={styles.figureValue}>{value}</Text>
          <Text style={styles.note}>{detail}</Text>
        </View>
      ))}
    </View>
  );
}

function getCellStyle(column, index) {
  if (column.getRate) {
    return styles.barCell;
  }
  return index === 0
    ? styles.firstCell
    : [styles.cell, column.isWide && styles.wideCell];
}

function Cell({column, row, style}) {
  if (!column.getRate) {
    return <Text style={style}>{column.formatCell(row)}</Text>;
  }
  const rate = column.getRate(row) ?? 0;
  const fillStyle = {
    width: `${rate * 100}%`,
    height: '100%',
    borderRadius: 2.5,
    backgroundColor: printColors[getComplianceTone(rate)],
  };
  return (
    <View style={style}>
      <View style={styles.track}>{rate > 0 && <View style={fillStyle} />}</View>
      <Text style={styles.barValue}>{column.formatCell(row)}</Text>
    </View>
  );
}

/**
 * A table whose header repeats on each page.
 *
 * @param {object} props
 * @param {Array<{header: string, formatCell: Function, getRate?: Function, isWide?: boolean}>} props.columns
 *   `getRate` adds a compliance bar.
 * @param {object[]} props.rows A row with `isTotal` is bold.
 */
export function Table({columns, rows}) {
  return (
    <View>
      <View style={[styles.tableRow, styles.note]} fixed>
        {columns.map((column, index) => (
          <Text key={index} style={getCellStyle(column, index)}>
            {column.header}
          </Text>
        ))}
      </View>
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.tableRow, row.isTotal && styles.bold]}
          wrap={false}>
          {columns.map((column, index) => (
            <Cell
              key={index}
              column={column}
              row={row}
              style={getCellStyle(column, index)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

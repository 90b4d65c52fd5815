import {StyleSheet} from '@react-pdf/renderer';

/** Colors for white paper; the dashboard's tokens are for a dark screen. */
export const printColors = {
  text: '#1E2422',
  secondary: '#5A625F',
  rule: '#D9DEDB',
  panel: '#F1F5F3',
  success: '#0E7F56',
  warning: '#D99A1E',
  danger: '#C93A32',
  muted: '#B9C4BF',
};

/** The density levels of the heatmap on white paper. */
export const printLevelColors = [
  '#CDE9DC',
  '#86CDAE',
  '#25A877',
  '#F0B23E',
  '#E0512F',
];

/** The styles of the report, in points. */
export const styles = StyleSheet.create({
  page: {
    paddingTop: 40,
    paddingBottom: 60,
    paddingHorizontal: 42,
    color: printColors.text,
    fontSize: 9,
    wordSpacing: 0.8,
  },
  brand: {color: printColors.success, fontSize: 12, fontWeight: 700},
  title: {marginTop: 4, fontSize: 21, fontWeight: 700},
  scope: {
    marginTop: 10,
    paddingTop: 8,
    gap: 2,
    borderTopWidth: 1.5,
    borderColor: printColors.success,
  },
  scopeLabel: {width: 70, color: printColors.secondary},
  row: {flexDirection: 'row'},
  columns: {flexDirection: 'row', gap: 20},
  fill: {flex: 1},
  section: {marginTop: 18},
  heading: {marginBottom: 6, fontSize: 12, fontWeight: 700},
  paragraph: {fontSize: 10, lineHeight: 1.5},
  note: {color: printColors.secondary, fontSize: 7.5},
  bold: {fontWeight: 700},
  figures: {flexDirection: 'row', gap: 8, marginTop: 10},
  figure: {
    flex: 1,
    padding: 9,
    borderRadius: 5,
    backgroundColor: printColors.panel,
  },
  figureValue: {fontSize: 15, fontWeight: 700, marginBottom: 2},
  tableRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 19,
    paddingVertical: 2,
    borderBottomWidth: 0.5,
    borderColor: printColors.rule,
  },
  cell: {flex: 1, paddingLeft: 6, textAlign: 'right'},
  wideCell: {flex: 1.5},
  firstCell: {flex: 2.4},
  barCell: {
    flex: 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
  },
  track: {
    flex: 1,
    height: 5,
    borderRadius: 2.5,
    backgroundColor: printColors.panel,
  },
  barValue: {width: 32, textAlign: 'right'},
  footer: {
    position: 'absolute',
    left: 42,
    right: 42,
    bottom: 28,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});

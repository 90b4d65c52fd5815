import {Document, Page, pdf, View} from '@react-pdf/renderer';

import {describePeriod} from '../describePeriod';
import {Section, Text} from './Blocks';
import {FacilitySections} from './FacilitySections';
import {listFontFamilies} from './fonts';
import {ReportSections} from './ReportSections';
import {styles} from './styles';

const maxNamedZoneCount = 15;
const definitionKeys = [
  'period',
  'compliance',
  'median',
  'rates',
  'facilities',
];

function describeSla(slaHours, t) {
  const [min, max] = [Math.min(...slaHours), Math.max(...slaHours)];
  return t(min === max ? 'pdf.sla.single' : 'pdf.sla.range', {min, max});
}

function Scope({data: {query, zones, slaHours, metrics}, text}) {
  const {t, formatDate, formatTime, timeZone} = text;
  const {generatedAt} = metrics;
  const valuesByLabel = {
    [t('filter.period')]: describePeriod(query, text),
    [t('filter.zoneId.label')]:
      zones.length > 0 && zones.length <= maxNamedZoneCount
        ? zones
            .map(zone => zone.properties.name)
            .sort()
            .join(', ')
        : t('filter.zoneId.summary', {count: zones.length}),
    [t('filter.category.label')]:
      query.category.map(name => t(`category.${name}`)).join(', ') ||
      t('pdf.allCategories'),
    ...(slaHours.length > 0 && {
      [t('pdf.sla.label')]: describeSla(slaHours, t),
    }),
    [t('pdf.generated')]:
      `${formatDate(generatedAt)}, ${formatTime(generatedAt)} (${timeZone})`,
  };
  return (
    <View style={styles.scope}>
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <View key={label} style={styles.row}>
          <Text style={styles.scopeLabel}>{label}</Text>
          <Text style={styles.fill}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

function Attendance({attendance, text}) {
  const {t, formatNumber, formatPercent} = text;
  const period = {
    from: attendance.days[0].date,
    to: attendance.days.at(-1).date,
  };
  return (
    <Section title={t('attendance.title')}>
      <Text style={styles.paragraph}>
        {t('pdf.attendance', {
          period: describePeriod(period, text),
          workers: formatNumber(attendance.workerCount),
          rate: formatPercent(attendance.attendanceRate),
        })}
      </Text>
    </Section>
  );
}

function ReportDocument({data, text}) {
  const {t, language} = text;
  const {metrics, facilities, attendance, zones} = data;
  const title = t('pdf.title');
  const names = [
    zones.map(zone => zone.properties),
    metrics.zones,
    facilities.lowestRated,
  ];
  const fontFamily = listFontFamilies(title + JSON.stringify(names));
  return (
    <Document title={title} author={t('appName')} language={language}>
      <Page size="A4" style={[styles.page, {fontFamily}]}>
        <Text style={styles.brand}>{t('appName')}</Text>
        <Text style={styles.title}>{title}</Text>
        <Scope data={data} text={text} />
        {metrics.summary.reportCount > 0 ? (
          <ReportSections data={data} text={text} />
        ) : (
          <Section title={t('empty.title')} />
        )}
        {facilities.facilityCount > 0 && (
          <FacilitySections facilities={facilities} text={text} />
        )}
        {attendance.attendanceRate !== undefined && (
          <Attendance attendance={attendance} text={text} />
        )}
        <Section title={t('pdf.definitions.title')}>
          {definitionKeys.map(key => (
            <Text key={key} style={[styles.note, {marginBottom: 3}]}>
              {t(`pdf.definitions.${key}`)}
            </Text>
          ))}
        </Section>
        <View style={[styles.footer, styles.note]} fixed>
          <Text>{t('disclaimer')}</Text>
          <Text
            render={({pageNumber, totalPages}) =>
              t('pdf.page', {pageNumber, totalPages})
            }
          />
        </View>
      </Page>
    </Document>
  );
}

/**
 * Renders the report on SLA compliance and cleanliness. The document has its
 * own React tree, so `text` carries the translations and formatters.
 *
 * @param {{query: object, zones: object[], slaHours: number[], metrics: object, heatmap: object, facilities: object, attendance: object}} data
 * @param {ReturnType<typeof import('../../useAnalyticsText').useAnalyticsText>} text
 * @returns {Promise<Blob>}
 */
export function renderPdf(data, text) {
  return pdf(<ReportDocument data={data} text={text} />).toBlob();
}

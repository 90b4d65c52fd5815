import {enums} from '@saaf/api-client';

import {Figures, Section, Table} from './Blocks';

/** The part of the PDF about facilities. It needs at least one facility. */
export function FacilitySections({facilities, text}) {
  const {t, formatNumber, formatPercent} = text;
  const ratingColumns = [
    {
      header: t('facilities.ratings'),
      formatCell: row => formatNumber(row.ratingCount),
    },
    {
      header: t('facilities.average'),
      formatCell: row => formatNumber(row.avgRating, 1),
    },
  ];
  const statusFigures = enums.CleanlinessStatus.map(status => ({
    label: t(`cleanliness.${status}`),
    value: formatNumber(facilities.statusCounts[status]),
    detail: formatPercent(
      facilities.statusCounts[status] / facilities.facilityCount,
    ),
  }));
  return (
    <>
      <Section title={t('facilities.title')}>
        <Table
          rows={[...facilities.types, {...facilities, isTotal: true}]}
          columns={[
            {
              header: t('facilities.type'),
              formatCell: row =>
                t(row.isTotal ? 'pdf.total' : `facilityType.${row.type}`),
            },
            {
              header: t('facilities.count'),
              formatCell: row => formatNumber(row.facilityCount),
            },
            ...ratingColumns,
          ]}
        />
        <Figures figures={statusFigures} />
      </Section>
      {facilities.lowestRated.length > 0 && (
        <Section title={t('facilities.lowest')}>
          <Table
            rows={facilities.lowestRated}
            columns={[
              {header: t('name'), formatCell: row => row.name},
              {
                header: t('zone'),
                isWide: true,
                formatCell: row => row.zoneName,
              },
              {
                header: t('filter.status.label'),
                isWide: true,
                formatCell: row => t(`cleanliness.${row.cleanlinessStatus}`),
              },
              ...ratingColumns,
            ]}
          />
        </Section>
      )}
    </>
  );
}

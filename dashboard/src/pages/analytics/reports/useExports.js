import {useMutation} from '@tanstack/react-query';

import {useToast} from '../../../components/Toasts';
import {useApi} from '../../../hooks/useApi';
import {useAnalyticsText} from '../useAnalyticsText';

// Some browsers read the object URL only after the user has chosen a directory.
const objectUrlLifetimeMs = 5 * 60 * 1000;

function saveFile(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), objectUrlLifetimeMs);
}

function useDownload(extension, {from, to}, createBlob) {
  const {t} = useAnalyticsText();
  const toast = useToast();
  return useMutation({
    async mutationFn() {
      const name = ['saaf-reports', from, to].filter(Boolean).join('_');
      saveFile(await createBlob(), `${name}.${extension}`);
    },
    onSuccess: () => toast.showSuccess(t(`exports.${extension}.done`)),
    onError: toast.showError,
  });
}

/** Returns the mutations that download the CSV and the PDF of `query`. */
export function useExports(query) {
  const api = useApi();
  const text = useAnalyticsText();

  const {zoneId, from, to} = query;

  async function createPdf() {
    const [
      {renderPdf},
      outlines,
      zoneList,
      metrics,
      heatmap,
      facilities,
      attendance,
    ] = await Promise.all([
      import('./pdf/renderPdf'),
      api.listZoneOutlines(),
      api.listZones(),
      api.getReportMetrics({query}),
      api.getHeatmap({query}),
      api.getFacilityMetrics({query: {zoneId}}),
      api.getAttendanceMetrics({query: {zoneId, from, to}}),
    ]);
    const isSelected = ({id}) => zoneId.length === 0 || zoneId.includes(id);
    const zones = outlines.features.filter(zone => isSelected(zone.properties));
    const slaHours = zoneList.items
      .filter(isSelected)
      .map(zone => zone.slaHours);
    const blob = await renderPdf(
      {query, zones, slaHours, metrics, heatmap, facilities, attendance},
      text,
    );
    await api.recordPdfExport({query});
    return blob;
  }

  return {
    csv: useDownload('csv', query, () =>
      api.exportReportsCsv({query, responseType: 'blob'}),
    ),
    pdf: useDownload('pdf', query, createPdf),
  };
}

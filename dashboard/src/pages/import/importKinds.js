import {
  CalendarDays,
  LandPlot,
  LifeBuoy,
  MapPin,
  Toilet,
  Users,
} from 'lucide-react';

const shapeExtensions = ['.geojson', '.json', '.kml', '.kmz'];
const tableExtensions = ['.csv', '.tsv', '.txt', '.xlsx'];
const allExtensions = [...shapeExtensions, ...tableExtensions];

/**
 * What the page needs to know about each ImportKind. `pagePath` lists the
 * imported records, and `hasMap` previews them on the map.
 */
export const importKinds = {
  zones: {
    icon: LandPlot,
    extensions: shapeExtensions,
    pagePath: '/zones',
    hasMap: true,
  },
  areas: {
    icon: MapPin,
    extensions: allExtensions,
    pagePath: '/zones?tab=areas',
    hasMap: true,
  },
  facilities: {
    icon: Toilet,
    extensions: allExtensions,
    pagePath: '/facilities',
    hasMap: true,
    citesSource: true,
  },
  help_centers: {
    icon: LifeBuoy,
    extensions: allExtensions,
    pagePath: '/help-centers',
    hasMap: true,
    citesSource: true,
  },
  schedules: {
    icon: CalendarDays,
    extensions: tableExtensions,
    pagePath: '/schedules',
    citesSource: true,
  },
  staff: {icon: Users, extensions: tableExtensions, pagePath: '/users'},
};

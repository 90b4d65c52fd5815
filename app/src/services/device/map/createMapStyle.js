function createRule(featureType, elementType, styler) {
  return {featureType, elementType, stylers: [styler]};
}

/** Returns the Google Maps style for a theme's `colors`. Only our own pins show. */
export function createMapStyle(colors) {
  return [
    createRule('all', 'geometry', {color: colors.mapLand}),
    createRule('all', 'labels.icon', {visibility: 'off'}),
    createRule('all', 'labels.text.fill', {color: colors.textSecondary}),
    createRule('all', 'labels.text.stroke', {color: colors.mapLand}),
    createRule('poi.business', 'all', {visibility: 'off'}),
    createRule('poi.park', 'geometry', {color: colors.mapPark}),
    createRule('road', 'geometry', {color: colors.mapRoad}),
    createRule('road.arterial', 'geometry', {color: colors.mapMainRoad}),
    createRule('road.highway', 'geometry', {color: colors.mapMainRoad}),
    createRule('water', 'geometry', {color: colors.mapWater}),
  ];
}

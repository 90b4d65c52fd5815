import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {MapPin} from '../base';
import {Logo} from './Logo';

const blockSize = 40;
const streetOffsets = Array.from(
  {length: 17},
  (_, index) => (index - 3) * blockSize,
);
const createStreetPath = offsets =>
  offsets.map(offset => `M${offset} -120V520M-120 ${offset}H520`).join('');
const streetPath = createStreetPath(streetOffsets);
const mainRoadPath = createStreetPath([80, 320]);

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 150,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  binPin: {position: 'absolute', left: '8%', top: '14%'},
  waterPin: {position: 'absolute', right: '12%', top: '6%'},
  toiletPin: {position: 'absolute', right: '7%', bottom: '16%'},
});

/** The logo over a drawn street map. It grows to fill the free height. */
export function CityHero() {
  const {colors} = useTheme();

  return (
    <View style={styles.hero}>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 400 400"
          preserveAspectRatio="xMidYMid slice">
          <Rect width={400} height={400} fill={colors.mapLand} />
          <G transform="rotate(-14 200 200)">
            <Path
              d={streetPath}
              stroke={colors.mapRoad}
              strokeWidth={2}
              opacity={0.7}
            />
            <Rect x={81} y={241} width={78} height={78} fill={colors.mapPark} />
            <Rect
              x={201}
              y={81}
              width={78}
              height={38}
              fill={colors.mapWater}
            />
            <Path d={mainRoadPath} stroke={colors.mapRoad} strokeWidth={6} />
          </G>
        </Svg>
      </View>
      <View style={styles.binPin}>
        <MapPin icon="trash" />
      </View>
      <View style={styles.waterPin}>
        <MapPin icon="droplet" color="info" />
      </View>
      <View style={styles.toiletPin}>
        <MapPin icon="toilet" />
      </View>
      <Logo isLarge />
    </View>
  );
}

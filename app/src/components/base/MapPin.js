import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {Icon} from './Icon';

const styles = StyleSheet.create({
  icon: {position: 'absolute', left: 0, right: 0, alignItems: 'center'},
});

/** A map marker whose tip is at the bottom center. `color` is a color token name. */
export function MapPin({icon, color = 'accent', size = 36}) {
  const {colors} = useTheme();

  return (
    <View>
      <Svg width={size} height={size * 1.25} viewBox="0 0 36 45">
        <Path
          d="M18 44 5.4 29.4A17 17 0 1 1 30.6 29.4z"
          fill={colors[color]}
          stroke={colors.mapLand}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.icon, {top: size / 4}]}>
        <Icon name={icon} size={size / 2} color="textOnAccent" />
      </View>
    </View>
  );
}

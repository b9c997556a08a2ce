import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {getChartGeometry} from './chartGeometry.js';
import ChartKey from './ChartKey.js';

/** The key map of a layout, as wide as its parent. */
export default function KeyChart({layoutId = 'dachen26', highlightedLetter}) {
  const {t} = useTranslation('tutorial');
  const {width, height, keys} = getChartGeometry(layoutId);
  const description = keys
    .map(({letter, symbols}) => `${letter.toUpperCase()} ${symbols.join(' ')}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('keyChart')}: ${description}`}
      style={{aspectRatio: width / height}}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {keys.map(chartKey => (
          <ChartKey
            key={chartKey.letter}
            {...chartKey}
            isHighlighted={chartKey.letter === highlightedLetter}
          />
        ))}
      </Svg>
    </View>
  );
}

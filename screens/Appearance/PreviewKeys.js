import {StyleSheet, View} from 'react-native';
import {describeField} from '../../engine/input/field.js';
import {layOutKeys} from '../../keyboard/softKeys/keyLayout.js';
import {createLayer} from '../../keyboard/softKeys/layers.js';
import SoftKeycap from '../../keyboard/softKeys/SoftKeycap.js';
import ThemedArea from '../../keyboard/theme/ThemedArea.js';
import useSettings from '../../store/useSettings.js';

const ROW_HEIGHT = 47;

const SAMPLE_INPUT_STATE = {
  mode: 'composing',
  language: 'chinese',
  modifiers: {shift: 'off'},
  field: describeField(null),
};

/** The soft keys of the chosen layout, or its first `maxRowCount` rows. */
export default function PreviewKeys({width, maxRowCount}) {
  const softLayoutId = useSettings(state => state.softLayoutId);
  const rows = createLayer('letters', {
    ...SAMPLE_INPUT_STATE,
    softLayoutId,
  }).slice(0, maxRowCount);
  const height = rows.length * ROW_HEIGHT;

  return (
    <ThemedArea area="keys" style={styles.area}>
      <View style={{height}}>
        {layOutKeys(rows, {width, height}).map(softKey => (
          <View key={softKey.id} style={[styles.key, softKey.frame]}>
            <SoftKeycap
              softKey={softKey}
              face={softKey.getFace(SAMPLE_INPUT_STATE)}
            />
          </View>
        ))}
      </View>
    </ThemedArea>
  );
}

const styles = StyleSheet.create({
  area: {paddingTop: 3},
  key: {position: 'absolute'},
});

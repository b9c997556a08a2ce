import {StyleSheet, View} from 'react-native';
import {SETTING_SCHEMAS} from '../services/settings/schema.js';
import useSetting from '../store/useSetting.js';
import ListRow from './ListRow.js';
import SegmentedControl from './SegmentedControl.js';

/** One segment for each value that the setting's schema lists. */
export default function SettingSegments({
  settingKey,
  title,
  description,
  formatValue,
}) {
  const [value, setValue] = useSetting(settingKey);
  const options = SETTING_SCHEMAS[settingKey].options.map(option => ({
    value: option,
    label: formatValue(option),
  }));

  return (
    <View>
      <ListRow title={title} description={description} />
      <SegmentedControl
        label={title}
        options={options}
        value={value}
        onChange={setValue}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {marginBottom: 12, marginHorizontal: 14, marginTop: -4},
});

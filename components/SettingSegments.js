import {StyleSheet, View} from 'react-native';
import useSetting from '../store/useSetting.js';
import ListRow from './ListRow.js';
import SegmentedControl from './SegmentedControl.js';

export default function SettingSegments({
  settingKey,
  title,
  description,
  options,
}) {
  const [value, setValue] = useSetting(settingKey);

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

import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import SwitchRow from '../../components/SwitchRow.js';

/** One of Android's settings screens, reduced to the switch for `field` of a fake's `store`. */
export default function SystemDialog({title, label, store, field, onClose}) {
  const value = useStore(store, state => state[field]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Card isPadded role="dialog" aria-label={title}>
        <AppText variant="caption" color="secondaryText">
          Android (simulated)
        </AppText>
        <AppText variant="title">{title}</AppText>
        <SwitchRow
          title={label}
          value={value}
          onChange={nextValue => store.setState({[field]: nextValue})}
        />
        <AppButton
          variant="secondary"
          label="Return to the app"
          onPress={onClose}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    backgroundColor: 'rgba(0, 0, 0, 0.7)',
    justifyContent: 'center',
    padding: 24,
  },
});

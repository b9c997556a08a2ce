import {StyleSheet, View} from 'react-native';
import {PILL_RADIUS} from '../../assets/constants/dimensions.js';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import IconCircle from '../../components/IconCircle.js';
import Keycap from '../../components/Keycap.js';
import useTheme from '../../hooks/useTheme.js';

/** Shift+Enter pressing a chat's send button. */
export default function ChatIllustration() {
  const colors = useTheme();

  return (
    <>
      <View style={styles.row}>
        <AppText style={[styles.field, {borderColor: colors.track}]}>
          我快到了！
        </AppText>
        <IconCircle icon="send" variant="solid" size={44} />
      </View>
      <View style={styles.row}>
        <Keycap label="Shift" />
        <Icon name="add" size={18} color="secondaryText" />
        <Keycap label="Enter" />
        <View style={[styles.connector, {backgroundColor: colors.track}]} />
        <Icon name="touch-app" size={40} color="accentText" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 8},
  field: {
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    flex: 1,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  connector: {flex: 1, height: 2},
});

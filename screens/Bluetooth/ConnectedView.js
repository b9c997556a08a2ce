import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import Divider from '../../components/Divider.js';
import KeyCapture from '../../components/KeyCapture.js';
import ListRow from '../../components/ListRow.js';
import SettingSwitch from '../../components/SettingSwitch.js';
import Sheet from '../../components/Sheet.js';
import useServices from '../../hooks/useServices.js';
import useInputState from '../../store/useInputState.js';
import useSystemStatus from '../../store/useSystemStatus.js';
import HostRow from './HostRow.js';
import LastKeyRow from './LastKeyRow.js';
import ModifierKeys from './ModifierKeys.js';
import NavigationKeys from './NavigationKeys.js';
import RemoteControl from './RemoteControl.js';

export default function ConnectedView({host}) {
  const {t} = useTranslation('bluetooth');
  const {connection, keyForwarder} = useServices().bluetooth;
  const hasHardwareKeyboard = useInputState(state => state.hasHardwareKeyboard);
  // Another keyboard's composing text would reach the host more than once.
  const isImeSelected = useSystemStatus(state => state.isImeSelected);
  const [openSheet, setOpenSheet] = useState(null);
  const sheetProps = {
    keepsInputFocus: hasHardwareKeyboard,
    onClose: () => setOpenSheet(null),
  };

  return (
    <>
      <KeyCapture
        onEvent={keyForwarder.handleInputEvent}
        onChangeText={isImeSelected ? keyForwarder.typeText : undefined}
      />
      <Card>
        <HostRow
          host={host}
          iconVariant="solid"
          description={t('connected.status')}>
          <AppButton
            variant="text"
            label={t('connected.disconnect')}
            onPress={() => connection.disconnectHost()}
            style={styles.disconnectButton}
          />
        </HostRow>
        <Divider />
        <LastKeyRow />
      </Card>
      <ModifierKeys />
      <ButtonRow>
        <AppButton
          variant="secondary"
          icon="keyboard"
          label={t('keysSheet')}
          onPress={() => setOpenSheet('keys')}
        />
        <AppButton
          variant="secondary"
          icon="settings-remote"
          label={t('remoteSheet')}
          onPress={() => setOpenSheet('remote')}
        />
      </ButtonRow>
      <Card>
        <SettingSwitch
          settingKey="bluetoothZhuyinOn"
          title={t('zhuyin.title')}
          description={t('zhuyin.description')}
        />
        <Divider />
        <AppText variant="caption" color="secondaryText" style={styles.note}>
          {t('zhuyin.note')}
        </AppText>
      </Card>
      <Card>
        <ListRow
          icon="help-outline"
          iconVariant="neutral"
          title={t('connected.troubleTitle')}
          description={t('connected.troubleMessage')}
          onPress={() => connection.openSettings()}
        />
      </Card>
      <Sheet
        isVisible={openSheet === 'keys'}
        title={t('keysSheet')}
        {...sheetProps}>
        <NavigationKeys />
      </Sheet>
      <Sheet
        isVisible={openSheet === 'remote'}
        title={t('remoteSheet')}
        {...sheetProps}>
        <RemoteControl />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  disconnectButton: {marginRight: -8},
  note: {paddingHorizontal: 14, paddingVertical: 12},
});

import {useFocusEffect} from 'expo-router';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner.js';
import Screen from '../../components/Screen.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import useServices from '../../hooks/useServices.js';
import useHostConnection from '../../store/useHostConnection.js';
import ExternalKeyboardMode from './ExternalKeyboardMode.js';
import PhoneAsKeyboardMode from './PhoneAsKeyboardMode.js';

const MODES = ['phoneAsKeyboard', 'externalKeyboard'];

export default function BluetoothScreen() {
  const {t} = useTranslation('bluetooth');
  const {bluetooth, subscribeToAppFocus} = useServices();
  const {connection} = bluetooth;
  const errorCode = useHostConnection(state => state.errorCode);
  const [mode, setMode] = useState('phoneAsKeyboard');

  useFocusEffect(
    useCallback(() => {
      connection.setMode(mode);
      // In the background, permissions change and Android ends the registration.
      const unsubscribe = subscribeToAppFocus(isFocused => {
        if (isFocused) {
          connection.refreshStatus();
        }
      });
      return () => {
        unsubscribe();
        connection.setMode(null);
      };
    }, [connection, mode, subscribeToAppFocus]),
  );

  return (
    <Screen title={t('title')}>
      <SegmentedControl
        label={t('modes.label')}
        options={MODES.map(value => ({value, label: t(`modes.${value}`)}))}
        value={mode}
        onChange={setMode}
      />
      {errorCode && (
        <Banner
          isError
          message={t(`errors.${errorCode}`)}
          actionLabel={t('openSettings')}
          onAction={connection.openSettings}
        />
      )}
      {mode === 'phoneAsKeyboard' ? (
        <PhoneAsKeyboardMode onSwitchMode={() => setMode('externalKeyboard')} />
      ) : (
        <ExternalKeyboardMode />
      )}
    </Screen>
  );
}

import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import App from '../../App.js';
import ServicesProvider from '../../components/ServicesProvider.js';
import KeyboardRoot from '../../keyboard/KeyboardRoot.js';
import SampleChat from './SampleChat.js';
import SystemDialog from './SystemDialog.js';
import useSystemDialog from './useSystemDialog.js';

/** Android scrolls the focused field into view when the keyboard changes height. */
function revealFocusedField() {
  document.activeElement.scrollIntoView({block: 'nearest'});
}

/** The phone's screen: the app, the sample chat in front of it, and the keyboard. */
export default function Phone({phone}) {
  const {platform, startup} = phone;
  const {foregroundApp, fieldType} = useStore(phone.store);
  const {isWindowShown, isEnabled, isSelected} = useStore(
    platform.imeModule.simulator.store,
  );
  const services = useStore(startup.store, state => state.services);
  const {dialog, closeDialog} = useSystemDialog(platform);
  const isChatInFront = foregroundApp === 'chat' && services !== null;

  useEffect(() => {
    if (services) {
      platform.simulator.setAppFocus(!isChatInFront && !dialog);
    }
  }, [platform, services, isChatInFront, dialog]);

  return (
    <View id="phone" style={styles.fill}>
      <View style={styles.fill} onLayout={revealFocusedField}>
        <View
          id="bopomelo"
          style={[styles.fill, isChatInFront && styles.hidden]}>
          <App startup={startup} platform={platform} />
        </View>
        {isChatInFront && (
          <ServicesProvider services={services}>
            <SampleChat fieldType={fieldType} />
          </ServicesProvider>
        )}
      </View>
      <View
        id="keyboard"
        style={!(isWindowShown && isEnabled && isSelected) && styles.removed}>
        <KeyboardRoot startup={startup} />
      </View>
      {dialog && (
        <ServicesProvider services={services}>
          <SystemDialog {...dialog} onClose={closeDialog} />
        </ServicesProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'clip'},
  hidden: {visibility: 'hidden'},
  removed: {display: 'none'},
});

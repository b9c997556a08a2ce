import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import ServicesProvider from '../components/ServicesProvider.js';
import SidePanel from './panel/SidePanel.js';
import Phone from './phone/Phone.js';
import {parseScreenSize} from './phone/phoneState.js';

export default function Simulator({phone}) {
  const screenSize = useStore(phone.store, state => state.screenSize);
  const services = useStore(phone.startup.store, state => state.services);

  if (!phone.isFramed) {
    return <Phone phone={phone} />;
  }
  return (
    <View style={styles.page}>
      <View style={styles.phoneArea}>
        <View style={[styles.screen, parseScreenSize(screenSize)]}>
          <Phone phone={phone} />
        </View>
      </View>
      <View style={styles.panel}>
        {services && (
          <ServicesProvider services={services}>
            <SidePanel phone={phone} />
          </ServicesProvider>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {backgroundColor: '#76787b', flex: 1, flexDirection: 'row'},
  phoneArea: {flex: 1, overflow: 'auto', padding: 20},
  screen: {
    borderRadius: 14,
    boxShadow: '0 0 0 10px #101010',
    margin: 'auto',
    overflow: 'clip',
  },
  panel: {width: 480},
});

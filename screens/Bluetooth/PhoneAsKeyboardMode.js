import {useTranslation} from 'react-i18next';
import NumberedList from '../../components/NumberedList.js';
import Section from '../../components/Section.js';
import useServices from '../../hooks/useServices.js';
import {getPanelState} from '../../services/bluetooth/hostConnection.js';
import useHostConnection from '../../store/useHostConnection.js';
import ConnectedView from './ConnectedView.js';
import PairedHostList from './PairedHostList.js';
import StatusPanel from './StatusPanel.js';

const STEP_KEYS = ['step1', 'step2', 'step3'];

export default function PhoneAsKeyboardMode({onSwitchMode}) {
  const {t} = useTranslation('bluetooth');
  const {connection} = useServices().bluetooth;
  const panelState = useHostConnection(getPanelState);
  const status = useHostConnection(state => state.status);

  if (panelState === 'connected') {
    return <ConnectedView host={status.activeHost} />;
  }

  const panelPropsByState = {
    starting: {isBusy: true},
    unsupported: {problemIcon: 'block', onAction: onSwitchMode},
    'permission-denied': {
      problemIcon: 'lock-outline',
      onAction: connection.requestPermission,
    },
    'permission-blocked': {
      problemIcon: 'lock-outline',
      onAction: connection.openAppSettings,
    },
    off: {
      problemIcon: 'bluetooth-disabled',
      onAction: connection.requestEnable,
    },
    'registration-failed': {
      problemIcon: 'error-outline',
      onAction: connection.refreshStatus,
    },
    'no-host': {onAction: connection.startPairing},
    pairing: {isBusy: true, onAction: connection.stopPairing},
    connecting: {isBusy: true, onAction: connection.disconnectHost},
  };
  const canConnect = panelState === 'no-host' || panelState === 'pairing';

  return (
    <>
      <StatusPanel
        deviceIcon="tv"
        title={t(`states.${panelState}.title`)}
        message={t(`states.${panelState}.message`, {
          phoneName: status?.phoneName,
          hostName: status?.activeHost?.name,
        })}
        actionLabel={
          panelState !== 'starting' && t(`states.${panelState}.action`)
        }
        {...panelPropsByState[panelState]}
      />
      {canConnect && status.hosts.length > 0 && (
        <PairedHostList
          hosts={status.hosts}
          onConnect={connection.connectHost}
        />
      )}
      {canConnect && (
        <Section title={t('pairingSteps.title')} isPadded>
          <NumberedList
            items={STEP_KEYS.map(key => t(`pairingSteps.${key}`))}
          />
        </Section>
      )}
    </>
  );
}

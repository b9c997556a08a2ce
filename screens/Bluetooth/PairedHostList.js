import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText.js';
import Section from '../../components/Section.js';
import useHostConnection from '../../store/useHostConnection.js';
import HostRow from './HostRow.js';

export default function PairedHostList({hosts, onConnect}) {
  const {t} = useTranslation('bluetooth');
  const failedAddress = useHostConnection(state =>
    state.errorCode === 'connectionFailed' ? state.requestedAddress : null,
  );

  return (
    <Section title={t('hosts.title')}>
      {hosts.map(host => (
        <HostRow
          key={host.address}
          host={host}
          description={host.address === failedAddress && t('hosts.failed')}
          aria-label={t('hosts.connectTo', {name: host.name})}
          onPress={() => onConnect(host.address)}>
          <AppText variant="label" color="accentText" isBold>
            {t('hosts.connect')}
          </AppText>
        </HostRow>
      ))}
    </Section>
  );
}

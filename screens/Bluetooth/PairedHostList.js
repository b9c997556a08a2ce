import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText.js';
import Section from '../../components/Section.js';
import HostRow from './HostRow.js';

export default function PairedHostList({hosts, onConnect}) {
  const {t} = useTranslation('bluetooth');

  return (
    <Section title={t('hosts.title')}>
      {hosts.map(host => (
        <HostRow
          key={host.address}
          host={host}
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

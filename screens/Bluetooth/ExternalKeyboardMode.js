import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner.js';
import Card from '../../components/Card.js';
import Divider from '../../components/Divider.js';
import ListRow from '../../components/ListRow.js';
import LoadingView from '../../components/LoadingView.js';
import SectionTitle from '../../components/SectionTitle.js';
import TextField from '../../components/TextField.js';
import useExternalKeyboards from '../../hooks/useExternalKeyboards.js';
import useImeProblem from '../../hooks/useImeProblem.js';
import useServices from '../../hooks/useServices.js';
import useHostConnection from '../../store/useHostConnection.js';
import StatusPanel from './StatusPanel.js';

/** Android pairs the keyboard and delivers its keys, so this mode needs no permission. */
export default function ExternalKeyboardMode() {
  const {t} = useTranslation('bluetooth');
  const {connection} = useServices().bluetooth;
  const isBluetoothOff = useHostConnection(
    state => state.status?.isEnabled === false,
  );
  const keyboards = useExternalKeyboards();
  const imeProblem = useImeProblem();

  if (keyboards === null) {
    return <LoadingView />;
  }

  const panelProps = isBluetoothOff
    ? {
        problemIcon: 'bluetooth-disabled',
        title: t('states.off.title'),
        message: t('external.offMessage'),
        actionLabel: t('states.off.action'),
      }
    : {
        title: t('external.emptyTitle'),
        message: t('external.emptyMessage'),
        actionLabel: t('external.pair'),
      };

  return (
    <>
      {keyboards.length === 0 ? (
        <StatusPanel
          deviceIcon="keyboard"
          onAction={connection.openSettings}
          {...panelProps}
        />
      ) : (
        <Card>
          {keyboards.map(({id, name}) => (
            <ListRow
              key={id}
              icon="keyboard"
              iconVariant="solid"
              title={name}
              description={t('connected.status')}
            />
          ))}
          <Divider />
          <ListRow
            icon="add"
            title={t('external.pairAnother')}
            onPress={() => connection.openSettings()}
          />
        </Card>
      )}
      <SectionTitle>{t('external.testTitle')}</SectionTitle>
      {imeProblem && <Banner icon="keyboard" {...imeProblem} />}
      <TextField
        label={t('external.testField')}
        isLabelHidden
        placeholder={t('external.testPlaceholder')}
        hint={t('external.testHint')}
      />
    </>
  );
}

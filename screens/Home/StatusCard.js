import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppButton from '../../components/AppButton.js';
import Card from '../../components/Card.js';
import Divider from '../../components/Divider.js';
import ListRow from '../../components/ListRow.js';
import useDeviceProfile from '../../hooks/useDeviceProfile.js';
import useImeProblem from '../../hooks/useImeProblem.js';

export default function StatusCard() {
  const {t} = useTranslation('home');
  const imeProblem = useImeProblem();
  const {profileName, source} = useDeviceProfile();

  return (
    <Card>
      {imeProblem ? (
        <>
          <ListRow
            icon="priority-high"
            iconVariant="danger"
            title={t('status.notReady')}
            description={imeProblem.message}
          />
          <AppButton
            label={imeProblem.actionLabel}
            onPress={imeProblem.onAction}
            style={styles.fixButton}
          />
        </>
      ) : (
        <ListRow
          icon="check"
          iconVariant="solid"
          title={t('status.ready')}
          description={t('status.enabledAndSelected')}
        />
      )}
      <Divider />
      <ListRow
        icon="smartphone"
        title={profileName}
        description={t(`deviceSource.${source}`)}
        onPress={() => router.navigate('/device')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fixButton: {marginBottom: 14, marginHorizontal: 14},
});

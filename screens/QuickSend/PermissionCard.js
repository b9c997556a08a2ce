import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../components/AppButton.js';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import useServices from '../../hooks/useServices.js';
import AccessibilityDisclosureModal from '../../modals/AccessibilityDisclosureModal.js';
import RestrictedSettingsModal, {
  RESTRICTED_SETTINGS_API_LEVEL,
} from '../../modals/RestrictedSettingsModal.js';

export default function PermissionCard({isGranted}) {
  const {t} = useTranslation('quickSend');
  const {imeBridge, buildInfo} = useServices();
  const [openModal, setOpenModal] = useState(null);

  return (
    <Card>
      <ListRow
        icon={isGranted ? 'check' : 'accessibility-new'}
        iconVariant={isGranted ? 'solid' : 'tint'}
        title={t('permission.title')}
        description={t(
          isGranted ? 'permission.granted' : 'permission.notGranted',
        )}
        onPress={
          isGranted ? () => imeBridge.openAccessibilitySettings() : undefined
        }
      />
      {!isGranted && (
        <View style={styles.actions}>
          <AppButton
            label={t('permission.open')}
            onPress={() => setOpenModal('disclosure')}
          />
          {buildInfo.apiLevel >= RESTRICTED_SETTINGS_API_LEVEL && (
            <AppButton
              variant="text"
              label={t('restricted.question')}
              onPress={() => setOpenModal('restricted')}
              style={styles.helpButton}
            />
          )}
        </View>
      )}
      <AccessibilityDisclosureModal
        isVisible={openModal === 'disclosure'}
        onClose={() => setOpenModal(null)}
      />
      <RestrictedSettingsModal
        isVisible={openModal === 'restricted'}
        onClose={() => setOpenModal(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {gap: 4, padding: 14, paddingTop: 4},
  helpButton: {marginBottom: -10},
});

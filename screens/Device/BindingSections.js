import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../components/AppButton.js';
import Banner from '../../components/Banner.js';
import Divider from '../../components/Divider.js';
import Icon from '../../components/Icon.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import Sheet from '../../components/Sheet.js';
import {
  CANDIDATE_ACTIONS,
  MODIFIER_ACTIONS,
  PREDICTION_ACTIONS,
  SHORTCUT_ACTIONS,
} from '../../engine/input/devices/bindings.js';
import ConfirmModal from '../../modals/ConfirmModal.js';
import useSetting from '../../store/useSetting.js';
import BindingEditor from './BindingEditor.js';
import BindingRow from './BindingRow.js';
import HardwareKeyboardGuard from './HardwareKeyboardGuard.js';
import SelectionKeyPicture from './SelectionKeyPicture.js';

/** Every binding of `profile`, and the sheets that change and reset them. */
export default function BindingSections({profile}) {
  const {t} = useTranslation('device');
  const [keyBindings, setKeyBindings] = useSetting('keyBindings');
  const [openSheet, setOpenSheet] = useState(null);
  const [editedAction, setEditedAction] = useState(CANDIDATE_ACTIONS[0]);
  const [isExpanded, setIsExpanded] = useState(false);

  function editAction(action) {
    setEditedAction(action);
    setOpenSheet('editor');
  }

  function saveOverrides(overrides) {
    setKeyBindings({...keyBindings, [profile.id]: overrides});
    setOpenSheet(null);
  }

  function renderRows(actions) {
    return actions.map(action => (
      <BindingRow
        key={action}
        profile={profile}
        action={action}
        onPress={() => editAction(action)}
      />
    ));
  }

  return (
    <>
      <Section title={t('sections.selection')}>
        <SelectionKeyPicture profile={profile} />
        <Divider />
        {renderRows(CANDIDATE_ACTIONS)}
      </Section>
      {profile.isSymUnverified && !profile.overrides.symKey && (
        <Banner
          message={t('unverifiedSym.message')}
          actionLabel={t('unverifiedSym.action')}
          onAction={() => editAction('symKey')}
        />
      )}
      <Section title={t('sections.shortcuts')}>
        {renderRows(MODIFIER_ACTIONS)}
        <Divider />
        <ListRow
          title={t('shortcuts.title')}
          description={t('shortcuts.description')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}>
          <Icon
            name={isExpanded ? 'expand-less' : 'expand-more'}
            color="secondaryText"
          />
        </ListRow>
        {isExpanded && renderRows([...SHORTCUT_ACTIONS, ...PREDICTION_ACTIONS])}
      </Section>
      {Object.keys(profile.overrides).length > 0 && (
        <AppButton
          variant="secondary"
          icon="restart-alt"
          label={t('reset.action')}
          onPress={() => setOpenSheet('reset')}
        />
      )}
      <Sheet
        title={t(`actions.${editedAction}`)}
        isVisible={openSheet === 'editor'}
        onClose={() => setOpenSheet(null)}>
        <HardwareKeyboardGuard>
          <BindingEditor
            key={editedAction}
            profile={profile}
            action={editedAction}
            isActive={openSheet === 'editor'}
            onSave={saveOverrides}
          />
        </HardwareKeyboardGuard>
      </Sheet>
      <ConfirmModal
        isVisible={openSheet === 'reset'}
        title={t('reset.title')}
        message={t('reset.message')}
        confirmLabel={t('common:reset')}
        onConfirm={() => saveOverrides({})}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

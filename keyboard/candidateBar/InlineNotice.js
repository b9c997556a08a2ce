import {useTranslation} from 'react-i18next';
import useServices from '../../hooks/useServices.js';
import StripButton from '../controls/StripButton.js';
import BarAlert from './BarAlert.js';

/** The screen that resolves a notice, where there is one. */
const NOTICE_ACTIONS = {
  accessibilityRevoked: {labelKey: 'notice.settings', routePath: '/quick-send'},
  settingsUnreadable: {labelKey: 'notice.settings', routePath: '/settings'},
  userDatabaseReset: {labelKey: 'notice.restore', routePath: '/backup'},
};

export default function InlineNotice({code}) {
  const {t} = useTranslation('keyboard');
  const {notices, imeBridge} = useServices();
  const action = NOTICE_ACTIONS[code];

  function openScreen() {
    notices.dismiss(code);
    imeBridge.openApp(action.routePath);
  }

  return (
    <BarAlert icon="info-outline" message={t(`notices:${code}`)}>
      {action && (
        <StripButton label={t(action.labelKey)} onPress={openScreen} />
      )}
      <StripButton
        icon="close"
        label={t('notice.dismiss')}
        onPress={() => notices.dismiss(code)}
      />
    </BarAlert>
  );
}

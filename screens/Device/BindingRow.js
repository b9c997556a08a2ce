import {useTranslation} from 'react-i18next';
import Keycap from '../../components/Keycap.js';
import ListRow from '../../components/ListRow.js';
import useActionKeyLabel from './useActionKeyLabel.js';

export default function BindingRow({profile, action, onPress}) {
  const {t} = useTranslation('device');
  const getActionKeyLabel = useActionKeyLabel();
  const title = t(`actions.${action}`);
  const keyLabel = getActionKeyLabel(profile, action);
  const hasExternalSym =
    profile.externalSymKey !== undefined &&
    profile.externalSymKey !== profile.symKey;
  const hintId =
    action === 'symKey' && hasExternalSym ? 'externalSymKey' : action;

  return (
    <ListRow
      title={title}
      description={t(`actionHints.${hintId}`, {defaultValue: ''})}
      aria-label={`${title}: ${keyLabel}`}
      onPress={onPress}>
      <Keycap label={keyLabel} isHighlighted={action in profile.overrides} />
    </ListRow>
  );
}

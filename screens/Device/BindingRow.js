import {useTranslation} from 'react-i18next';
import Keycap from '../../components/Keycap.js';
import ListRow from '../../components/ListRow.js';
import useActionKeyLabel from './useActionKeyLabel.js';

export default function BindingRow({profile, action, onPress}) {
  const {t} = useTranslation('device');
  const getActionKeyLabel = useActionKeyLabel();
  const title = t(`actions.${action}`);
  const keyLabel = getActionKeyLabel(profile, action);

  return (
    <ListRow
      title={title}
      description={t(`actionHints.${action}`, {defaultValue: ''})}
      aria-label={`${title}: ${keyLabel}`}
      onPress={onPress}>
      <Keycap label={keyLabel} isHighlighted={action in profile.overrides} />
    </ListRow>
  );
}

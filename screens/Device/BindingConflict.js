import {useTranslation} from 'react-i18next';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import Keycap from '../../components/Keycap.js';
import ListRow from '../../components/ListRow.js';
import useActionKeyLabel from './useActionKeyLabel.js';

/** Shows every binding that `plan` changes, and asks before it is saved. */
export default function BindingConflict({action, plan, onConfirm, onCancel}) {
  const {t} = useTranslation('device');
  const getActionKeyLabel = useActionKeyLabel();

  return (
    <>
      <AppText variant="label" role="alert">
        {t('conflict.message', {
          action: t(`actions.${plan.affectedActions[0]}`),
        })}
      </AppText>
      <Card>
        {[action, ...plan.affectedActions].map(changedAction => (
          <ListRow key={changedAction} title={t(`actions.${changedAction}`)}>
            <Keycap
              isHighlighted
              label={getActionKeyLabel(plan.nextProfile, changedAction)}
            />
          </ListRow>
        ))}
      </Card>
      <ButtonRow>
        <AppButton
          variant="secondary"
          label={t('common:cancel')}
          onPress={onCancel}
        />
        <AppButton label={t('conflict.confirm')} onPress={onConfirm} />
      </ButtonRow>
    </>
  );
}

import {useTranslation} from 'react-i18next';
import AppButton from './AppButton.js';
import AppText from './AppText.js';
import ButtonRow from './ButtonRow.js';
import Card from './Card.js';

export default function DiscardPrompt({onDiscard, onCancel}) {
  const {t} = useTranslation();

  return (
    <Card isPadded role="alert">
      <AppText>{t('discard.title')}</AppText>
      <ButtonRow>
        <AppButton
          variant="secondary"
          label={t('discard.cancel')}
          onPress={() => onCancel()}
        />
        <AppButton
          variant="danger"
          label={t('discard.confirm')}
          onPress={() => onDiscard()}
        />
      </ButtonRow>
    </Card>
  );
}

import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppButton from '../../components/AppButton.js';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import {getContrast, isReadable} from '../../keyboard/theme/contrast.js';

/** Always shown: a row that appeared during a drag would move the picker under the finger. */
export default function ContrastStatus({text, background, onFix}) {
  const {t} = useTranslation('appearance');
  const description = t('contrast.ratio', {
    ratio: getContrast(text, background),
  });

  return (
    <Card>
      {isReadable(text, background) ? (
        <ListRow
          icon="check"
          title={t('contrast.readable')}
          description={description}
        />
      ) : (
        <ListRow
          icon="visibility-off"
          iconVariant="danger"
          title={t('contrast.unreadable')}
          description={description}>
          <AppButton
            variant="text"
            label={t('contrast.fix')}
            onPress={() => onFix()}
            style={styles.button}
          />
        </ListRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({button: {marginVertical: -4}});

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppButton from '../components/AppButton.js';
import Banner from '../components/Banner.js';
import ButtonRow from '../components/ButtonRow.js';
import Sheet from '../components/Sheet.js';
import TextField from '../components/TextField.js';
import useWordForm from '../hooks/useWordForm.js';

/** Edits `word`, or adds a word if it has no id. Give it a new `key` to reset its fields. */
export default function WordFormModal({isVisible, word, onDelete, onClose}) {
  const {t} = useTranslation('dictionary');
  const form = useWordForm(word);

  function handleSave() {
    if (form.saveWord()) {
      onClose();
    }
  }

  function getFieldProps(name) {
    const errorCode = form.fieldErrors[name];
    return {
      label: t(`form.${name}`),
      value: form.fields[name],
      error: errorCode && t(`wordErrors.${errorCode}`),
      onSubmitEditing: handleSave,
    };
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(word.id ? 'editWord' : 'addWord')}
      hasUnsavedChanges={form.hasChanges}>
      <View style={styles.row}>
        <View style={styles.hanzi}>
          <TextField
            {...getFieldProps('hanzi')}
            placeholder={t('form.hanziPlaceholder')}
            autoFocus={!word.hanzi}
            onChangeText={form.changeHanzi}
          />
        </View>
        <View style={styles.frequency}>
          <TextField
            {...getFieldProps('freq')}
            placeholder={t('form.freqPlaceholder')}
            inputMode="numeric"
            onChangeText={form.changeFrequency}
          />
        </View>
      </View>
      <TextField
        {...getFieldProps('zhuyin')}
        hint={t('form.zhuyinHint')}
        autoCorrect={false}
        style={styles.zhuyin}
        onChangeText={form.changeZhuyin}
      />
      {form.saveErrorCode && (
        <Banner isError message={t(`errors.${form.saveErrorCode}`)} />
      )}
      <ButtonRow>
        {word.id && (
          <AppButton
            variant="secondary"
            icon="delete"
            label={t('common:delete')}
            onPress={() => onDelete(word)}
          />
        )}
        <AppButton label={t('common:save')} onPress={handleSave} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  hanzi: {flex: 2},
  frequency: {flex: 1},
  // Raleway has its own tone marks, too small to tell apart.
  zhuyin: {fontFamily: 'sans-serif', fontSize: 18},
});

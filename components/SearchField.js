import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PILL_RADIUS} from '../assets/constants/dimensions.js';
import useTheme from '../hooks/useTheme.js';
import AppTextInput from './AppTextInput.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

export default function SearchField({value, onChangeText, placeholder}) {
  const {t} = useTranslation();
  const colors = useTheme();

  return (
    <View style={[styles.field, {backgroundColor: colors.surface}]}>
      <Icon name="search" color="secondaryText" />
      <AppTextInput
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          size={20}
          color="secondaryText"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    borderRadius: PILL_RADIUS,
    flexDirection: 'row',
    gap: 10,
    paddingLeft: 14,
  },
  input: {flex: 1},
});

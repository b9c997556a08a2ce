import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import TextField from '../../components/TextField.js';

const HEX_PATTERN = /^\s*#?([0-9a-f]{6})\s*$/i;

/** Edits `colour` as text, for exact values, hardware keys and TalkBack. */
export default function HexField({colour, onChange}) {
  const {t} = useTranslation('appearance');
  // The typed text is shown until the picker changes the colour.
  const [draft, setDraft] = useState(null);
  const text = draft?.colour === colour ? draft.text : colour.toUpperCase();

  function handleChangeText(nextText) {
    const digits = HEX_PATTERN.exec(nextText)?.[1];
    const nextColour = digits ? `#${digits.toLowerCase()}` : colour;
    setDraft({text: nextText, colour: nextColour});
    onChange(nextColour);
  }

  return (
    <TextField
      label={t('hex.label')}
      value={text}
      onChangeText={handleChangeText}
      error={HEX_PATTERN.test(text) ? null : t('hex.invalid')}
      // A URL field starts in English; a text field would compose Zhuyin.
      inputMode="url"
      autoCorrect={false}
    />
  );
}

import {useRef, useState} from 'react';
import {toUserDataError} from '../services/dictionary/userDataError.js';
import {suggestWordReading} from '../services/dictionary/readingSuggestions.js';
import {parseWordForm} from '../services/dictionary/wordSchema.js';
import useServices from './useServices.js';

/**
 * The state of the form that edits `word`, or adds a word if it has no id.
 * The reading follows the word until the user edits the reading.
 */
export default function useWordForm(word) {
  const {lexicon, userDictionary} = useServices();
  const initialFields = {
    hanzi: word.hanzi ?? '',
    zhuyin: word.zhuyin ?? '',
    freq: String(word.freq ?? ''),
  };
  const [fields, setFields] = useState(initialFields);
  const [fieldErrors, setFieldErrors] = useState({});
  const [saveErrorCode, setSaveErrorCode] = useState(null);
  const isReadingEditedRef = useRef(false);
  const latestHanziRef = useRef(null);

  function setField(name, text) {
    setFields(previousFields => ({...previousFields, [name]: text}));
    setFieldErrors(previousErrors => ({...previousErrors, [name]: null}));
  }

  async function changeHanzi(text) {
    setField('hanzi', text);
    latestHanziRef.current = text;
    const zhuyin = await suggestWordReading(lexicon, text.trim());
    if (latestHanziRef.current === text && !isReadingEditedRef.current) {
      const isUnchanged = text === initialFields.hanzi;
      setField(
        'zhuyin',
        zhuyin && !isUnchanged ? zhuyin : initialFields.zhuyin,
      );
    }
  }

  function changeZhuyin(text) {
    isReadingEditedRef.current = text !== '';
    setField('zhuyin', text);
  }

  /** Returns whether the word was saved. */
  function saveWord() {
    const {word: validWord, errors} = parseWordForm(fields);
    setFieldErrors(errors ?? {});
    setSaveErrorCode(null);
    if (errors) {
      return false;
    }
    try {
      if (!word.id) {
        userDictionary.addWord(validWord);
      } else if (!userDictionary.updateWord(word, validWord)) {
        setFieldErrors({hanzi: 'duplicateWord'});
        return false;
      }
      return true;
    } catch (error) {
      setSaveErrorCode(toUserDataError(error, 'saveFailed').code);
      return false;
    }
  }

  return {
    fields,
    fieldErrors,
    saveErrorCode,
    hasChanges: Object.keys(fields).some(
      name => fields[name] !== initialFields[name],
    ),
    changeHanzi,
    changeZhuyin,
    changeFrequency: text => setField('freq', text),
    saveWord,
  };
}

import {useTranslation} from 'react-i18next';
import {
  MAX_CLIP_LENGTH,
  MAX_FAVOURITE_COUNT,
} from '../services/clipboard/limits.js';

/** Returns `getErrorMessage(errorCode)` for the clipboard service's error codes. */
export default function useClipErrorMessage() {
  const {t} = useTranslation('clipboard');

  return errorCode =>
    t(`errors.${errorCode}`, {
      maxLength: MAX_CLIP_LENGTH,
      maxCount: MAX_FAVOURITE_COUNT,
    });
}

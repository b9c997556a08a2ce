import {useTranslation} from 'react-i18next';
import {GENERIC_PROFILE_ID} from '../engine/input/devices/profiles.js';

/** Returns `getProfileName(profile)`. Only the generic name is translated. */
export default function useProfileName() {
  const {t} = useTranslation('keys');

  return profile =>
    profile.id === GENERIC_PROFILE_ID ? t('genericProfile') : profile.name;
}

import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import useRetainedValue from '../../hooks/useRetainedValue.js';
import ConfirmModal from '../../modals/ConfirmModal.js';
import BackupContents from './BackupContents.js';

const DATE_FORMAT = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

/** Shown while `archive`, a validated backup, is set. */
export default function RestoreConfirmation({archive, onConfirm, onClose}) {
  const {t, i18n} = useTranslation('backup');
  const shownArchive = useRetainedValue(archive);

  if (!shownArchive) {
    return null;
  }
  const {createdAt, words, bigrams, clips} = shownArchive;
  const date = new Date(createdAt).toLocaleString(i18n.language, DATE_FORMAT);

  return (
    <ConfirmModal
      isVisible={Boolean(archive)}
      title={t('confirm.title')}
      message={t('confirm.message')}
      confirmLabel={t('confirm.action')}
      onConfirm={() => onConfirm(shownArchive)}
      onClose={onClose}>
      <Card isPadded>
        <AppText variant="label" color="accentText" isBold isCentered>
          {t('confirm.date', {date})}
        </AppText>
        <BackupContents
          counts={{
            wordCount: words.length,
            bigramCount: bigrams.length,
            clipCount: clips.length,
          }}
        />
      </Card>
    </ConfirmModal>
  );
}

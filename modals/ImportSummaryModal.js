import {useTranslation} from 'react-i18next';
import AppButton from '../components/AppButton.js';
import Banner from '../components/Banner.js';
import Sheet from '../components/Sheet.js';
import useRetainedValue from '../hooks/useRetainedValue.js';
import SkippedLineList from './SkippedLineList.js';

/** Shown while `summary`, the result of an import, is set. */
export default function ImportSummaryModal({summary, onClose}) {
  const {t} = useTranslation('dictionary');
  const shownSummary = useRetainedValue(summary);

  if (!shownSummary) {
    return null;
  }
  const {addedCount, duplicateCount, skippedCount, skippedLines} = shownSummary;

  return (
    <Sheet
      isVisible={Boolean(summary)}
      onClose={onClose}
      title={t('summary.title', {addedCount, skippedCount})}>
      {addedCount + duplicateCount + skippedCount === 0 && (
        <Banner message={t('summary.noWords')} />
      )}
      {duplicateCount > 0 && (
        <Banner message={t('summary.duplicates', {duplicateCount})} />
      )}
      {skippedCount > 0 && <SkippedLineList skippedLines={skippedLines} />}
      <AppButton label={t('common:done')} onPress={() => onClose()} />
    </Sheet>
  );
}

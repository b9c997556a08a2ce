import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../components/AppButton.js';
import AppText from '../components/AppText.js';
import Divider from '../components/Divider.js';
import ListRow from '../components/ListRow.js';
import Section from '../components/Section.js';

const INITIAL_LINE_COUNT = 3;
const PAGE_LINE_COUNT = 50;

export default function SkippedLineList({skippedLines}) {
  const {t} = useTranslation('dictionary');
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINE_COUNT);
  const hiddenCount = skippedLines.length - visibleCount;

  return (
    <Section title={t('summary.skipped')}>
      {skippedLines
        .slice(0, visibleCount)
        .map(({lineNumber, text, reason}, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ListRow title={text} description={t(`wordErrors.${reason}`)}>
              {lineNumber && (
                <AppText variant="caption" color="secondaryText">
                  {t('summary.lineNumber', {lineNumber})}
                </AppText>
              )}
            </ListRow>
          </Fragment>
        ))}
      {hiddenCount > 0 && (
        <>
          <Divider />
          <AppButton
            variant="text"
            label={t('summary.showMore', {hiddenCount})}
            onPress={() => setVisibleCount(visibleCount + PAGE_LINE_COUNT)}
          />
        </>
      )}
    </Section>
  );
}

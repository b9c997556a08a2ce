import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Divider from '../../components/Divider.js';
import Section from '../../components/Section.js';
import useTheme from '../../hooks/useTheme.js';
import {getDefaultColourScheme} from '../../keyboard/theme/areaPalettes.js';
import useSetting from '../../store/useSetting.js';
import ColourPairRow from './ColourPairRow.js';
import {COLOUR_PAIRS} from './colourPairs.js';
import ColourSheet from './ColourSheet.js';

export default function ColourSection() {
  const {t} = useTranslation('appearance');
  const colors = useTheme();
  const [savedScheme, setSavedScheme] = useSetting('colourScheme');
  const colourScheme = savedScheme ?? getDefaultColourScheme(colors);
  // `openCount` keys the sheet, so that each opening starts a new draft.
  const [sheet, setSheet] = useState({
    isVisible: false,
    colourKey: 'boxBg',
    openCount: 0,
  });

  function openSheet(colourKey) {
    setSheet({isVisible: true, colourKey, openCount: sheet.openCount + 1});
  }

  return (
    <>
      <Section title={t('custom')}>
        {COLOUR_PAIRS.map((pair, index) => (
          <Fragment key={pair.area}>
            {index > 0 && <Divider />}
            <ColourPairRow
              pair={pair}
              colourScheme={colourScheme}
              onEdit={openSheet}
            />
          </Fragment>
        ))}
      </Section>
      <ColourSheet
        key={sheet.openCount}
        isVisible={sheet.isVisible}
        initialColourKey={sheet.colourKey}
        colourScheme={colourScheme}
        onSave={setSavedScheme}
        onClose={() => setSheet({...sheet, isVisible: false})}
      />
    </>
  );
}

import {useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner.js';
import Card from '../../components/Card.js';
import KeyCapture from '../../components/KeyCapture.js';
import ListRow from '../../components/ListRow.js';
import LiveRegion from '../../components/LiveRegion.js';
import {DEBOUNCE_RANGE} from '../../services/settings/schema.js';
import useSetting from '../../store/useSetting.js';
import KeyboardPicture from './KeyboardPicture.js';
import KeyReport from './KeyReport.js';
import {INITIAL_KEY_TEST, reduceKeyTest} from './keyTest.js';
import useKeyEventReader from './useKeyEventReader.js';

/** Shows what each hardware key reports, and which keys have been tried. */
export default function KeyTester({initialProfile}) {
  const {t} = useTranslation('device');
  const readKeyEvent = useKeyEventReader();
  const [debounceMs, setDebounceMs] = useSetting('debounceMs');
  const [{lastPress, testedKeys, bounceMs}, dispatch] = useReducer(
    reduceKeyTest,
    INITIAL_KEY_TEST,
  );
  const {step} = DEBOUNCE_RANGE;
  const suggestedDebounceMs =
    bounceMs === null ? 0 : (Math.floor(bounceMs / step) + 1) * step;

  function handleEvent(nativeEvent) {
    if (nativeEvent.type === 'key') {
      dispatch({nativeEvent, ...readKeyEvent(nativeEvent)});
    }
  }

  function describeKey(key) {
    if (key === lastPress?.keyEvent.key) {
      return {highlight: 'solid'};
    }
    return testedKeys.includes(key) ? {highlight: 'tint'} : {};
  }

  return (
    <>
      <KeyCapture onEvent={handleEvent} />
      {suggestedDebounceMs > debounceMs && (
        <Banner
          message={t('tester.bounce', {ms: Math.round(bounceMs)})}
          actionLabel={t('tester.applyDebounce', {ms: suggestedDebounceMs})}
          onAction={() => setDebounceMs(suggestedDebounceMs)}
        />
      )}
      <LiveRegion>
        <Card>
          {lastPress ? (
            <KeyReport {...lastPress} />
          ) : (
            <ListRow
              icon="keyboard"
              title={t('tester.prompt')}
              description={t('tester.promptHint')}
            />
          )}
        </Card>
      </LiveRegion>
      <KeyboardPicture
        profile={lastPress?.profile ?? initialProfile}
        describeKey={describeKey}
      />
    </>
  );
}

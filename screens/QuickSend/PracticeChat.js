import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {PILL_RADIUS} from '../../assets/constants/dimensions.js';
import AppTextInput from '../../components/AppTextInput.js';
import Banner from '../../components/Banner.js';
import IconButton from '../../components/IconButton.js';
import LiveRegion from '../../components/LiveRegion.js';
import Section from '../../components/Section.js';
import useImeProblem from '../../hooks/useImeProblem.js';
import useTheme from '../../hooks/useTheme.js';
import useInputState from '../../store/useInputState.js';
import useSettings from '../../store/useSettings.js';
import ChatBubble from './ChatBubble.js';

function getGreetingKey({isShiftEnterOn, hasHardwareKeyboard}) {
  if (!isShiftEnterOn) {
    return 'chat.offGreeting';
  }
  return hasHardwareKeyboard ? 'chat.greeting' : 'chat.softGreeting';
}

/** Its field has the send action and its button a send label, so both paths work here. */
export default function PracticeChat({sendLabel}) {
  const {t} = useTranslation('quickSend');
  const colors = useTheme();
  const imeProblem = useImeProblem();
  const isShiftEnterOn = useSettings(state => state.shiftEnterSend);
  const hasHardwareKeyboard = useInputState(state => state.hasHardwareKeyboard);
  const [draft, setDraft] = useState('');
  const [messages, setMessages] = useState([]);
  const listRef = useRef(null);
  const canSend = draft.trim() !== '';

  function sendMessage(text) {
    if (text.trim() !== '') {
      setMessages(sent => [...sent, text]);
      setDraft('');
    }
  }

  return (
    <Section title={t('chat.title')} isPadded>
      {imeProblem && <Banner icon="keyboard" {...imeProblem} />}
      <ScrollView
        ref={listRef}
        nestedScrollEnabled
        keyboardShouldPersistTaps="always"
        onContentSizeChange={() => listRef.current?.scrollToEnd()}
        style={styles.list}>
        <LiveRegion style={styles.messages}>
          <ChatBubble
            text={t(getGreetingKey({isShiftEnterOn, hasHardwareKeyboard}), {
              keys: sendLabel,
            })}
          />
          {messages.map((text, index) => (
            <ChatBubble key={index} text={text} isOutgoing />
          ))}
        </LiveRegion>
      </ScrollView>
      <View style={styles.composer}>
        <AppTextInput
          aria-label={t('chat.field')}
          placeholder={t('chat.field')}
          value={draft}
          onChangeText={setDraft}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={event => sendMessage(event.nativeEvent.text)}
          style={[styles.input, {borderColor: colors.outline}]}
        />
        <IconButton
          testID="sendButton"
          icon="send"
          size={22}
          color={canSend ? 'onAccent' : 'text'}
          label={t('chat.send')}
          disabled={!canSend}
          onPress={() => sendMessage(draft)}
          style={{backgroundColor: canSend ? colors.accent : colors.track}}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // With a fixed height, sending cannot push the field under the keyboard.
  list: {flexGrow: 0, height: 112},
  messages: {gap: 6},
  composer: {alignItems: 'center', flexDirection: 'row', gap: 8},
  input: {
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    flex: 1,
    paddingHorizontal: 18,
  },
});

import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import AppTextInput from '../../components/AppTextInput.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import useTheme from '../../hooks/useTheme.js';

const FIRST_MESSAGE = {text: '晚餐要吃什麼？', isSent: false};

/** Another app to type in. */
export default function SampleChat({fieldType}) {
  const colors = useTheme();
  const [messages, setMessages] = useState([FIRST_MESSAGE]);
  const [draft, setDraft] = useState('');

  function sendDraft() {
    if (draft !== '') {
      setMessages([...messages, {text: draft, isSent: true}]);
      setDraft('');
    }
  }

  return (
    <View
      id="sampleChat"
      style={[
        StyleSheet.absoluteFill,
        styles.chat,
        {backgroundColor: colors.background},
      ]}>
      <View style={{backgroundColor: colors.surface}}>
        <ListRow icon="person" iconVariant="neutral" title="小文" />
      </View>
      <View style={styles.messages}>
        {messages.map(({text, isSent}, index) => (
          <AppText
            key={index}
            testID={isSent ? 'sentMessage' : undefined}
            color={isSent ? 'onAccent' : 'text'}
            style={[
              styles.bubble,
              isSent && styles.sent,
              {backgroundColor: isSent ? colors.accent : colors.surface},
            ]}>
            {text}
          </AppText>
        ))}
      </View>
      <View style={styles.composer}>
        <AppTextInput
          key={fieldType}
          testID="hostField"
          aria-label="Message"
          autoFocus
          blurOnSubmit={false}
          spellCheck={false}
          multiline={fieldType === 'multiline'}
          secureTextEntry={fieldType === 'password'}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={sendDraft}
          style={[
            styles.input,
            {borderColor: colors.track, caretColor: colors.accentText},
          ]}
        />
        <IconButton
          testID="sendButton"
          icon="send"
          color="accentText"
          label="Send"
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chat: {justifyContent: 'flex-end'},
  messages: {
    alignItems: 'flex-start',
    flex: 1,
    gap: 8,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingHorizontal: 12,
  },
  bubble: {
    borderRadius: 18,
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  sent: {alignSelf: 'flex-end'},
  composer: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 10,
  },
  input: {
    borderRadius: 22,
    borderWidth: 1,
    flex: 1,
    minHeight: 44,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
});

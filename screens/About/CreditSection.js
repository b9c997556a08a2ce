import {View} from 'react-native';
import AppText from '../../components/AppText.js';
import Section from '../../components/Section.js';

export default function CreditSection({title, credits}) {
  return (
    <Section title={title} isPadded>
      {credits.map(({name, authors, licence, url}) => (
        <View key={name}>
          <AppText variant="label" isBold>
            {name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {authors} · {licence}
          </AppText>
          {url && (
            <AppText variant="caption" color="secondaryText" selectable>
              {url}
            </AppText>
          )}
        </View>
      ))}
    </Section>
  );
}

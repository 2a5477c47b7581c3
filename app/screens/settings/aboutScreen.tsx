import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import app from '../../../app.json';
import icon from '../../../assets/icon.png';
import { Text } from '../../components/text';
import { RADIUS, SPACE } from '../../constants/layout';
import { Page } from '../common/page';
import { Topics } from './topics';

const TOPICS = {
  Scripture: [
    'The World English Bible is in the public domain; its name is a trademark of eBible.org. The King James Version (1769) is in the public domain outside the United Kingdom, where the Crown holds the rights.',
    'Every verse shown for a reference comes from these texts, never from AI. Where AI’s own prose quotes words that are in neither these texts nor your source, they are marked unverified.',
  ],
  'The reflection plan': [
    'The daily teachings and prayers are model-written: an AI model wrote them, each with its passage open. Their quotations are checked against the text. Weigh the rest against Scripture.',
  ],
  Credits: [
    'Inter, by Rasmus Andersson, and Noto Serif, by the Noto Project, are used under the SIL Open Font License. Ionicons, by Ionic, are used under the MIT License.',
    'Typed references are read by OpenBible.info’s reference parser. Flashcards are scheduled by FSRS, from Open Spaced Repetition. Sundayleaf is built with React Native, Expo, SQLite, zip.js and music-metadata.',
  ],
};

export const AboutScreen = (): ReactElement => (
  <Page title="About">
    <View style={styles.head}>
      <Image source={icon} accessibilityLabel="Two leaves under a rising sun" style={styles.icon} />
      <Text variant="serifHeading">{app.expo.name}</Text>
      <Text variant="secondary" tone="hint">
        Version {app.expo.version}
      </Text>
    </View>
    <Topics topics={TOPICS} />
  </Page>
);

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: SPACE.xs },
  icon: { width: 88, height: 88, borderRadius: RADIUS.pill },
});

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { messageFor } from '../../../core/userError';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';
import { CameraRefused } from '../../ports/photoSource';
import { useServices } from '../../store/services';
import { usePalette } from '../../theme';
import { Page } from '../common/page';
import { useRouter } from '../common/routes';
import { OriginTile } from './originTile';
import { useScanner } from './useScanner';

function Reading(): ReactElement {
  return (
    <View style={styles.reading}>
      <ActivityIndicator size="large" color={usePalette().accent} aria-label="Reading the photo" />
      <Text variant="title" aria-live="polite" centered>
        Reading the page…
      </Text>
      <Text tone="hint" centered>
        This happens on your phone.
      </Text>
    </View>
  );
}

export function ScanScreen(): ReactElement {
  const router = useRouter();
  const { device } = useServices();
  const { start, reading, failure } = useScanner();

  if (reading) {
    return (
      <Page title="Scan">
        <Reading />
      </Page>
    );
  }
  return (
    <Page title="Scan">
      <Text variant="heading" role="heading">
        Find a printed passage
      </Text>
      {failure ? (
        <Banner kind="problem" message={messageFor(failure)}>
          {failure instanceof CameraRefused && (
            <Button kind="text" label="Open settings" onPress={device.openSettings} />
          )}
        </Banner>
      ) : null}
      <View style={styles.tiles}>
        <OriginTile label="Camera" icon="camera-outline" onPress={() => start('camera')} />
        <OriginTile label="Gallery" icon="images-outline" onPress={() => start('gallery')} />
      </View>
      <Text tone="hint">
        Fill the frame with the verses you want, flat and in good light. Your own translation is fine, and no
        reference needs to be in view.
      </Text>
      <Banner
        icon="lock-closed-outline"
        message="The photo is read on this phone and never uploaded. Sundayleaf keeps no copy."
      />
      <Button
        kind="text"
        label="Enter a reference instead"
        onPress={() => router.navigate('ScanReview', {})}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACE.lg },
  reading: { flex: 1, justifyContent: 'center', gap: SPACE.md },
});

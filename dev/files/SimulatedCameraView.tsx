import {useEffect, useState, type ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {CameraViewProps} from '../../src/shared/services/fileServices';
import {useFakeCamera, type FakeCamera} from '../../test/fakes/useFakeCamera';
import {drawSamplePage} from './drawSamplePage';
import {samplePages} from './samplePages';

const createPrescriptionUri = async () =>
  URL.createObjectURL(await drawSamplePage(samplePages.prescription));

export const simulatedCamera: FakeCamera = {
  state: 'ready',
  capturePhoto: createPrescriptionUri,
};

/** Shows a prescription lying on a table. */
export const SimulatedCameraView = (props: CameraViewProps): ReactNode => {
  const [uri, setUri] = useState<string>();
  useFakeCamera(simulatedCamera, props);
  useEffect(() => {
    createPrescriptionUri().then(setUri);
  }, []);

  return (
    simulatedCamera.state === 'ready' && (
      <View
        aria-hidden
        style={[styles.background, !props.isTorchOn && styles.dimmed]}
      >
        <Image source={{uri}} resizeMode="contain" style={styles.page} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  background: {flex: 1, padding: 40, backgroundColor: '#7A5C44'},
  dimmed: {opacity: 0.85},
  page: {flex: 1, transform: [{rotate: '-2deg'}]},
});

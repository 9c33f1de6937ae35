import { act, render, screen } from '@testing-library/react-native';
import { CameraView as ExpoCameraView } from 'expo-camera';
import { Platform } from 'react-native';

import { listDiskFiles, setUpFakeDisk, writeDiskFile } from '../testing/fakeExpoFileSystem';
import { CameraView } from './CameraView';

jest.mock('expo-file-system', () => jest.requireActual('../testing/fakeExpoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    getAvailableLensesAsync = jest.fn(async () => ['Back Camera']);
    takePictureAsync = jest.fn();
    render() {
      return null;
    }
  },
}));
setUpFakeDisk();

function renderCamera() {
  const handlers = { onReady: jest.fn(), onUnavailable: jest.fn(), onQrCodeScanned: jest.fn() };
  render(<CameraView isTorchOn={false} {...handlers} />);
  return { camera: screen.UNSAFE_getByType(ExpoCameraView).instance, ...handlers };
}

test('reports consecutive reads of one QR code once', () => {
  const { camera, onQrCodeScanned } = renderCamera();
  for (const data of ['a', 'a', 'b', 'a']) camera.props.onBarcodeScanned({ data });
  expect(onQrCodeScanned.mock.calls).toEqual([['a'], ['b'], ['a']]);
});

test('a capture leaves one file, under cache/', async () => {
  const { camera, onReady } = renderCamera();
  camera.takePictureAsync.mockResolvedValue({ uri: writeDiskFile('Caches/Camera/1.jpg', 'jpeg') });
  await act(async () => camera.props.onCameraReady());
  const photo = await onReady.mock.lastCall[0].capturePhoto();
  expect(listDiskFiles()).toEqual([`Caches/${photo.path}`]);
});

test('reports a device without a camera', async () => {
  const { camera, onUnavailable } = renderCamera();
  camera.getAvailableLensesAsync.mockResolvedValue([]);
  await act(async () =>
    Platform.OS === 'ios' ? camera.props.onCameraReady() : camera.props.onMountError({}),
  );
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

import { act, render, screen } from '@testing-library/react-native';
import { CameraView as ExpoCameraView } from 'expo-camera';
import { Platform } from 'react-native';

import { listDiskFiles, setUpFakeDisk, writeDiskFile } from '../testing/fakeExpoFileSystem';
import { CameraView } from './CameraView';

jest.mock('expo-file-system', () => jest.requireActual('../testing/fakeExpoFileSystem'));
jest.mock('../systemModule', () => jest.requireActual('../testing/fakeSystemModule'));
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

function getCamera() {
  return screen.UNSAFE_getByType(ExpoCameraView).instance;
}

function renderCamera() {
  const handlers = { onReady: jest.fn(), onUnavailable: jest.fn(), onQrCodeScanned: jest.fn() };
  render(<CameraView isTorchOn={false} {...handlers} />);
  return { camera: getCamera(), ...handlers };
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

async function simulateMissingCamera() {
  const camera = getCamera();
  camera.getAvailableLensesAsync.mockResolvedValue([]);
  await act(async () =>
    Platform.OS === 'ios' ? camera.props.onCameraReady() : camera.props.onMountError({}),
  );
}

test('uses the front camera on a device without a back camera', async () => {
  const { onUnavailable } = renderCamera();
  await simulateMissingCamera();
  expect(getCamera().props.facing).toBe('front');
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('reports a device with neither camera', async () => {
  const { onUnavailable } = renderCamera();
  await simulateMissingCamera();
  await simulateMissingCamera();
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

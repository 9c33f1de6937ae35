import type { CameraPermission } from '../../src/core/services/cameraPermission';
import { FakePermission } from './FakePermission';

export class FakeCameraPermission extends FakePermission implements CameraPermission {}

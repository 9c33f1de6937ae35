import { Camera } from 'expo-camera';

import type { CameraPermission } from '../../core/services/cameraPermission';

export const cameraPermission: CameraPermission = {
  async requestPermission() {
    // On Android every request pauses the activity, even one that shows no prompt.
    if ((await Camera.getCameraPermissionsAsync()).granted) return true;
    return (await Camera.requestCameraPermissionsAsync()).granted;
  },
};

export interface CameraPermission {
  /** Prompts if the user has not decided yet, and resolves whether the camera may be used. */
  requestPermission(): Promise<boolean>;
}

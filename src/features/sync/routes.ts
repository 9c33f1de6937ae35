export {};

declare module '../../state/navigation' {
  interface RouteParams {
    PairDevice: undefined;
    SyncDevice: { deviceId: string };
    SyncConflict: { recordId: string; registerName: string };
  }
}

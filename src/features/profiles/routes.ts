export {};

declare module '../../state/navigation' {
  interface RouteParams {
    NewProfile: undefined;
  }
}

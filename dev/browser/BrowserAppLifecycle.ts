import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';

export class BrowserAppLifecycle extends FakeAppLifecycle {
  constructor() {
    super();
    // react-native-web's TextInput stops the propagation of key events, so this one captures.
    document.addEventListener('keydown', ({ key }) => key === 'Escape' && this.pressEscapeKey(), {
      capture: true,
    });
  }
}

import type { Unsubscribe } from '../../src/core/services/subscription';
import { ListenerSet } from '../fakes/ListenerSet';

/** A value with the two functions that `useSyncExternalStore` takes. */
export class ObservableValue<Value> {
  private readonly listeners = new ListenerSet();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  setValue(value: Value): void {
    this.value = value;
    this.listeners.emitEvent();
  }

  addListener = (listener: () => void): Unsubscribe => this.listeners.addListener(listener);
}

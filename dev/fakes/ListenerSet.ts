import type { Unsubscribe } from '../../src/core/services/subscription';

export class ListenerSet<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  get size(): number {
    return this.listeners.size;
  }

  addListener(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitEvent(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}

import type { HapticFeedback, Haptics } from '../../src/core/services/haptics';

export class FakeHaptics implements Haptics {
  readonly playedFeedback: HapticFeedback[] = [];

  playFeedback(feedback: HapticFeedback): void {
    this.playedFeedback.push(feedback);
  }
}

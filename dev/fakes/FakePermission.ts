/** A system permission, which prompts only while the user has not decided. */
export class FakePermission {
  status: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  /** The user's answer to the prompt. */
  isPromptAccepted = true;
  promptCount = 0;

  async hasPermission(): Promise<boolean> {
    return this.status === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.status === 'undetermined') {
      this.promptCount += 1;
      this.status = this.isPromptAccepted ? 'granted' : 'denied';
    }
    return this.hasPermission();
  }
}

/** Stands in for the system's biometric prompt, and resolves whether the user was recognised. */
export function showBiometricDialog(prompt: string): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.ariaLabel = 'Biometric prompt';
  dialog.innerHTML = `
    <form method="dialog">
      <p></p>
      <button value="accept">Recognize me</button>
      <button value="reject">Cancel</button>
    </form>`;
  dialog.querySelector('p')!.textContent = prompt;
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'accept');
    };
  });
}

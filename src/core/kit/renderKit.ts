import { formatKitQrCode } from '../backup/kitQrCode';
import { splitRecoveryCode } from '../crypto/recoveryCode';
import { toCalendarDate } from '../schedule/calendarDate';
import { formatLongDate } from '../schedule/formatDate';
import { html, type SafeHtml } from '../text/escapeHtml';
import { LOGO_HTML, renderHtmlDocument } from '../text/htmlDocument';
import type { PendingKit } from '../vault/emergencyKit';
import { KIT_STYLES } from './kitStyles';
import { renderQrCode } from './renderQrCode';

export interface KitPage extends Pick<PendingKit, 'code' | 'kitId' | 'createdAt'> {
  ownerName: string;
  /** The name of the backup directory. Without it, the line is left to fill in by hand. */
  locationName?: string;
  pairedDeviceNames?: readonly string[];
  locale: string;
}

function renderLine(label = '', value = ''): SafeHtml {
  return html`<div class="line"><span>${label}</span><b>${value}</b></div>`;
}

function renderCode({ code, kitId }: KitPage): SafeHtml {
  const groups = splitRecoveryCode(code).map(
    (group, index) => html`<div><small>${index + 1}</small><code>${group}</code></div>`,
  );
  return html`<section class="code">
    <div>
      <h2>Recovery code</h2>
      <div class="groups">${groups}</div>
      <p class="hint">Capitals and spaces don’t matter. The code has no letter I, L or O.</p>
    </div>
    ${renderQrCode(formatKitQrCode({ kitId, code }))}
  </section>`;
}

function renderSteps(kitId: string): SafeHtml {
  const steps = [
    ['Find the newest backup.', `Its name starts with Kinfolio-${kitId}.`],
    ['Install Kinfolio', 'on any phone or tablet. There is no account to sign in to.'],
    ['Tap “Restore from a backup”', 'and choose the backup.'],
    ['Scan the square or type the code,', 'then choose a new PIN.'],
    ['Read the family summary', 'under Safety: who to call, what to claim and what to stop.'],
  ];
  return html`<ol>
    ${steps.map(
      ([action, detail]) =>
        html`<li>
          <p><b>${action}</b> ${detail}</p>
        </li>`,
    )}
  </ol>`;
}

/** One page on A4 and on Letter. */
export function renderKit(page: KitPage): string {
  const { kitId, ownerName, locale } = page;
  const body = html`<header>
      ${LOGO_HTML}
      <div class="title">
        <h1>Emergency Kit</h1>
        <p><bdi>${ownerName}</bdi>’s family vault in Kinfolio</p>
      </div>
      <p class="stamp">
        <b>Kit ${kitId}</b> Made ${formatLongDate(toCalendarDate(page.createdAt), locale)}
      </p>
    </header>
    <p class="intro">
      If <bdi>${ownerName}</bdi> cannot open the vault, this page and a backup will. They lead to
      the family’s accounts, insurance, documents and passwords.
      <b>Keep it with your will, away from the backup:</b> anyone who has both can read everything.
    </p>
    ${renderCode(page)}
    <h2>Where the backup is</h2>
    ${renderLine('Folder or drive', page.locationName)} ${renderLine('How to get into it')}
    ${renderLine('Other family devices', page.pairedDeviceNames?.join(', '))}
    <h2>How to open the vault</h2>
    ${renderSteps(kitId)}
    <h2>Who to call first</h2>
    ${renderLine()} ${renderLine()}
    <footer>
      <p>
        <b>On a family phone that has the vault:</b> tap “Use recovery code”. Don’t guess the PIN:
        five wrong tries erase the vault.
      </p>
      <p>
        <b>If the app is no longer available:</b> double-click the backup on a computer and open
        recover.html inside it.
      </p>
      <p>
        <b>If it won’t open, as on Windows 10:</b> copy it to an empty folder, type
        <kbd>cmd</kbd> in the folder’s address bar and press Enter. Type <kbd>tar -xf</kbd> and a
        space, press Tab, then Enter. The free program 7-Zip also unpacks it.
      </p>
    </footer>`;
  return renderHtmlDocument({ title: `Kinfolio Emergency Kit ${kitId}`, styles: KIT_STYLES, body });
}

import { html, SafeHtml } from './escapeHtml';

export const SANS_FONTS = `-apple-system, Roboto, 'Segoe UI', 'Helvetica Neue', Arial, sans-serif`;
export const MONO_FONTS = `Menlo, Consolas, 'Droid Sans Mono', 'DejaVu Sans Mono', monospace`;

/** The mark of assets/logo.svg. */
export const LOGO_HTML = html`<svg class="logo" viewBox="0 0 96 96" aria-hidden="true">
  <path
    fill="#3448B0"
    d="M40.5 6.6a12 12 0 0 1 15 0l30 24A12 12 0 0 1 90 40v36a16 16 0 0 1-16 16H22A16 16 0 0 1 6 76V40a12 12 0 0 1 4.5-9.4z"
  />
  <path
    fill="#27388B"
    d="M48 4a12 12 0 0 1 7.5 2.6l30 24A12 12 0 0 1 90 40v36a16 16 0 0 1-16 16H48z"
  />
  <circle cx="48" cy="43" r="10.5" fill="#F5C25B" />
  <path
    fill="#FFFFFF"
    d="M44.2 57h7.6a3 3 0 0 1 2.9 2.2l4 14A3 3 0 0 1 55.8 77H40.2a3 3 0 0 1-2.9-3.8l4-14a3 3 0 0 1 2.9-2.2z"
  />
</svg>`;

interface HtmlDocument {
  title: string;
  /** The app's own CSS, which is inserted unescaped. */
  styles: string;
  body: SafeHtml;
  /** The CSP hash of the one inline script in `body`, such as `sha256-…`. */
  scriptHash?: string;
}

/** A self-contained page, whose content security policy forbids every request. */
export function renderHtmlDocument({ title, styles, body, scriptHash }: HtmlDocument): string {
  const scriptSource = scriptHash ? `'${scriptHash}'` : `'none'`;
  const policy = `default-src 'none'; style-src 'unsafe-inline'; script-src ${scriptSource}; form-action 'none'; base-uri 'none'`;
  const styleElement = new SafeHtml(`<style>${styles}</style>`);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${policy}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
}

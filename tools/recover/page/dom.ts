import { renderReportHeader, type ReportHeader } from '../../../src/core/summary/renderReport';
import type { SafeHtml } from '../../../src/core/text/escapeHtml';

export function getElement<Element extends HTMLElement = HTMLElement>(id: string): Element {
  const element = document.getElementById(id);
  if (!element) throw new Error(`body.html has no element with id ${id}`);
  return element as Element;
}

/** The only use of `innerHTML`, so that everything on the page has passed through `html`. */
export function setHtml(id: string, markup: SafeHtml): void {
  getElement(id).innerHTML = markup.toString();
}

export function setText(id: string, text: string): void {
  getElement(id).textContent = text;
}

export function setMasthead(header: ReportHeader): void {
  setHtml('masthead', renderReportHeader(header));
}

export function addListener<Type extends keyof HTMLElementEventMap>(
  id: string,
  type: Type,
  listener: (event: HTMLElementEventMap[Type]) => void | Promise<void>,
): void {
  getElement(id).addEventListener(type, (event) => void listener(event));
}

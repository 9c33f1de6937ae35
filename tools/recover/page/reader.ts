import { createFamilySummary } from '../../../src/core/summary/familySummary';
import { renderFamilySummary } from '../../../src/core/summary/renderFamilySummary';
import { renderRecords } from '../../../src/core/summary/renderRecords';
import { formatCount } from '../../../src/core/text/formatCount';
import { describeBackup, describeUnreadableRecords, type Recovery } from '../openRecovery';
import { renderAttachment, saveClickedAttachment } from './attachments';
import { addListener, getElement, setHtml, setMasthead, setText } from './dom';
import { createRecordSearch } from './recordSearch';

const PAGE_SIZE = 200;

interface ReaderState {
  view: 'summary' | 'records';
  query: string;
  includesSecrets: boolean;
  recordLimit: number;
}

function describeMatchCount(matchCount: number, { query, recordLimit }: ReaderState): string {
  if (matchCount === 0)
    return query ? `No record matches “${query}”.` : 'This backup has no records.';
  const total = formatCount(matchCount, 'record');
  return matchCount > recordLimit ? `The first ${recordLimit} of ${total}` : total;
}

function updateControls(state: ReaderState, matchCount: number): void {
  const isSummary = state.view === 'summary';
  getElement('show-summary').setAttribute('aria-pressed', String(isSummary));
  getElement('show-records').setAttribute('aria-pressed', String(!isSummary));
  getElement('toggle-secrets').hidden = isSummary;
  getElement('show-more').hidden = isSummary || matchCount <= state.recordLimit;
  setText('toggle-secrets', state.includesSecrets ? 'Hide secrets' : 'Show secrets');
  setText('record-count', isSummary ? '' : describeMatchCount(matchCount, state));
}

/** Replaces the opening form with the backup's contents. */
export async function showReader(recovery: Recovery): Promise<void> {
  const { backup, records, profiles } = recovery;
  const options = { profiles, locale: navigator.language };
  const summaryHtml = await renderFamilySummary(await createFamilySummary(records, options));
  const findRecords = createRecordSearch(records, options);
  const searchInput = getElement<HTMLInputElement>('search');
  let state: ReaderState = {
    view: 'summary',
    query: '',
    includesSecrets: false,
    recordLimit: PAGE_SIZE,
  };

  async function updateState(changes: Partial<ReaderState>): Promise<void> {
    const nextState = (state = { ...state, ...changes });
    const { view, query, includesSecrets, recordLimit } = nextState;
    const matches = findRecords(query);
    const content =
      view === 'summary'
        ? summaryHtml
        : await renderRecords(matches.slice(0, recordLimit), {
            ...options,
            includesSecrets,
            renderAttachment: (attachment) => renderAttachment(recovery, attachment),
          });
    // A later keystroke may have overtaken this render.
    if (nextState !== state) return;
    const title = view === 'summary' ? 'Family summary' : 'All records';
    setMasthead({ title, subtitle: describeBackup(backup, options.locale) });
    setHtml('content', content);
    updateControls(state, matches.length);
  }

  function showView(view: ReaderState['view']): Promise<void> {
    searchInput.value = '';
    window.scrollTo(0, 0);
    return updateState({ view, query: '', recordLimit: PAGE_SIZE });
  }

  await updateState({});
  addListener('show-summary', 'click', () => showView('summary'));
  addListener('show-records', 'click', () => showView('records'));
  addListener('search', 'input', () =>
    updateState({ view: 'records', query: searchInput.value.trim(), recordLimit: PAGE_SIZE }),
  );
  addListener('toggle-secrets', 'click', () =>
    updateState({ includesSecrets: !state.includesSecrets }),
  );
  addListener('show-more', 'click', () =>
    updateState({ recordLimit: state.recordLimit + PAGE_SIZE }),
  );
  addListener('print', 'click', () =>
    updateState({ recordLimit: Infinity }).then(() => window.print()),
  );
  addListener('close', 'click', () => window.location.reload());
  addListener('content', 'click', ({ target }) => saveClickedAttachment(recovery, target));
  setText('reader-warning', describeUnreadableRecords(recovery));
  getElement('opening').hidden = true;
  getElement('reader').hidden = false;
  getElement('show-summary').focus();
}

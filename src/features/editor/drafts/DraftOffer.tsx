import { useEffect, useState, type ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CategoryIcon } from '../../../components/CategoryIcon';
import { describeError } from '../../../components/describeError';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/sheets/Sheet';
import type { Session } from '../../../core/profiles/session';
import {
  deleteDraft,
  deleteOrphanedAttachments,
  listDrafts,
  type Draft,
} from '../../../core/records/draftStore';
import { findSummary } from '../../../core/records/readRecords';
import { getTemplate } from '../../../core/records/templates';
import { formatCount } from '../../../core/text/formatCount';
import { useSession } from '../../../state/hooks';
import { useAppNavigation } from '../../../state/navigation';
import { usePermission } from '../../../state/vaultHooks';

function renderDraftRow(session: Session, { recordId, category, changes }: Draft): ReactNode {
  const savedTitle = recordId ? findSummary(session, recordId)?.title : undefined;
  const shownCategory = changes.scalars.category ?? category;
  const fileCount = changes.attachments.items.length;
  const details = [
    getTemplate(shownCategory).singularName,
    fileCount > 0 && formatCount(fileCount, 'new file'),
  ];
  return (
    <Row
      leading={<CategoryIcon category={shownCategory} />}
      title={changes.scalars.title || savedTitle || 'Untitled'}
      subtitle={details.filter(Boolean).join(' · ')}
      maxLineCount={2}
    />
  );
}

/** Offers the drafts that were stored when the profile opened. A dismissed one is kept. */
export function DraftOffer(): ReactNode {
  const session = useSession();
  const navigation = useAppNavigation();
  const canEdit = usePermission('canEdit');
  const [[draft, ...otherDrafts], setDrafts] = useState<Draft[]>([]);
  const [error, setError] = useState<string>();

  useEffect(() => {
    // Both steps run again when the profile next opens, so a failure loses nothing.
    listDrafts(session).then(setDrafts, () => undefined);
    deleteOrphanedAttachments(session).catch(() => undefined);
  }, [session]);

  function resumeDraft({ id }: Draft): void {
    setDrafts([]);
    navigation.navigate('ResumeDraft', { draftId: id });
  }

  function offerNextDraft(): void {
    setError(undefined);
    setDrafts(otherDrafts);
  }

  async function discardDraft({ id }: Draft): Promise<void> {
    try {
      await deleteDraft(session, id);
      offerNextDraft();
    } catch (deleteError) {
      setError(describeError(deleteError));
    }
  }

  return (
    <Sheet
      isOpen={canEdit && draft !== undefined}
      onClose={() => setDrafts([])}
      title="Continue your draft?"
      message="Kinfolio kept your unsaved changes."
    >
      {draft && (
        <>
          <Card>{renderDraftRow(session, draft)}</Card>
          {error ? <Banner tone="danger" message={error} /> : null}
          <Button label="Continue editing" onPress={() => resumeDraft(draft)} />
          <Button label="Not now" variant="outlined" onPress={offerNextDraft} />
          <Button label="Discard draft" variant="dangerText" onPress={() => discardDraft(draft)} />
        </>
      )}
    </Sheet>
  );
}

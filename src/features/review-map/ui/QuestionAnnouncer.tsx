import { useTranslation } from 'react-i18next';

import { listAncestorNodes } from '@abstract/records/tree';
import type { Question } from '@entities/scene/lib/layout/queries/questions';
import { LiveAnnouncement } from '@shared/ui/LiveAnnouncement';

type Props = { question: Question };

/** Reads the cue to a screen reader, and then the answer. */
export function QuestionAnnouncer({ question: { node, isRevealed } }: Props) {
  const { t } = useTranslation('review');
  const siblings = node.parent?.children ?? [];
  const message = isRevealed
    ? t('announcement.answer', { text: node.record.text })
    : t('announcement.question', {
        path: listAncestorNodes(node)
          .map(({ record }) => record.text)
          .reverse()
          .join(', '),
        position: siblings.indexOf(node) + 1,
        siblingCount: siblings.length,
      });

  return <LiveAnnouncement message={message} />;
}

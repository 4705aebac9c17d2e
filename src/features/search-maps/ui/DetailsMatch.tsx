import { useTranslation } from 'react-i18next';

import { editorActions } from '@entities/editor/model/editorSlice';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { Icon } from '@shared/ui/Icon';
import { IconButton } from '@shared/ui/IconButton';
import { XStack } from '@shared/ui/Stacks';

import { parseQueryTerms } from '../lib/foldText';
import { listOccurrences } from '../lib/replaceOccurrences';
import type { SearchEntry } from '../lib/searchEntries';
import { Excerpt } from './Excerpt';

type Props = { match: SearchEntry; query: string };

/** Shows details from the match on. Unlike their sheet, it leaves the focus in the find bar. */
export function DetailsMatch({ match: { nodeId, text }, query }: Props) {
  const { t } = useTranslation('content');
  const dispatch = useAppDispatch();
  const terms = parseQueryTerms(query);

  const openDetails = () => {
    const [selectedRange] = [query, ...terms].flatMap(term =>
      listOccurrences(text, term),
    );
    dispatch(
      editorActions.openDialog({ kind: 'details', nodeId, selectedRange }),
    );
  };

  return (
    <XStack
      role="region"
      aria-label={t('actions.details')}
      gap={8}
      paddingLeft={10}
      paddingVertical={4}
      borderRadius="$control"
      backgroundColor="$surfaceMuted"
    >
      <Icon name="file-text" size={16} color="$textSecondary" />
      <Excerpt text={text} terms={terms} lineCount={4} />
      <IconButton
        icon="edit-2"
        label={t('details.edit')}
        onPress={openDetails}
      />
    </XStack>
  );
}

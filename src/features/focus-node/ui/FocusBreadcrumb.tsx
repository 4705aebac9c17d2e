import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { listAncestorNodes } from '@abstract/records/tree';
import { changeFocusRoot } from '@entities/editor/model/focusThunks';
import { selectTree } from '@entities/map/model/documentSlice';
import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';
import { Icon } from '@shared/ui/Icon';
import { IconButton } from '@shared/ui/IconButton';
import { LiveAnnouncement } from '@shared/ui/LiveAnnouncement';
import { Panel } from '@shared/ui/Panel';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

import { useDeletionNotice } from '../model/useDeletionNotice';

/** The focus root, then its ancestors. Empty without a focus. */
function selectPathRecords(state: RootState) {
  const node = selectTree(state)?.root.source;
  return node
    ? [node, ...listAncestorNodes(node)].map(({ record }) => record)
    : [];
}

export function FocusBreadcrumb() {
  const { t } = useTranslation(['presentation', 'canvas']);
  const dispatch = useAppDispatch();
  const scrollViewRef = useRef<ScrollView>(null);
  const maxWidth = useIsWideLayout() ? 240 : 140;
  const [record, ...ancestors] = useAppSelector(
    selectPathRecords,
    shallowEqual,
  );
  useDeletionNotice(record?.id);
  if (!record) {
    return null;
  }
  const getLabel = (text: string) =>
    text.replace(/\s+/g, ' ').trim() || t('canvas:elements.emptyNode');

  return (
    <Panel
      role="navigation"
      aria-label={t('focus.title')}
      flexDirection="row"
      alignSelf="flex-start"
      maxWidth="100%"
      padding={0}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.path}
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollToEnd({ animated: false })
        }
      >
        {ancestors.reverse().map(({ id, text }, depth) => (
          <Fragment key={id}>
            <Touchable
              aria-label={getLabel(text)}
              justifyContent="center"
              minWidth={TOUCH_TARGET_SIZE}
              minHeight={TOUCH_TARGET_SIZE}
              maxWidth={maxWidth}
              paddingHorizontal={8}
              onPress={() =>
                dispatch(changeFocusRoot(depth > 0 ? id : undefined))
              }
            >
              <Text variant="secondary" textAlign="center" numberOfLines={1}>
                {getLabel(text)}
              </Text>
            </Touchable>
            <Icon name="chevron-right" size={14} color="$textSecondary" />
          </Fragment>
        ))}
        <Text
          fontWeight="700"
          numberOfLines={1}
          maxWidth={maxWidth}
          paddingLeft={8}
        >
          {getLabel(record.text)}
        </Text>
      </ScrollView>
      <IconButton
        icon="x"
        label={t('focus.exit')}
        onPress={() => dispatch(changeFocusRoot())}
      />
      <LiveAnnouncement
        message={t('focus.announcement', { text: getLabel(record.text) })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  path: { alignItems: 'center', paddingHorizontal: 4 },
});

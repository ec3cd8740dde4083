import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../contexts/RuntimeContext';
import type { CardTextField } from '../../domain/card';
import { insertTextLine } from '../../domain/cardEdits';
import { countCodePoints, TEXT_LIMITS } from '../../domain/text';
import { useEditedLayer, useOpenCard } from '../../hooks/useOpenCard';
import { useRecognizedText } from '../../hooks/useRecognizedText';
import { useSheetAction } from '../../hooks/useSheetAction';
import { RADIUS, SPACING } from '../../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { SheetHeader } from '../ui/SheetParts';
import { Skeleton } from '../ui/Skeleton';
import { RecognizedLineRow } from './RecognizedLineRow';

export function ReadTextSheet({ onSendToPhoto }: { onSendToPhoto(line: string): void }) {
  const { t } = useTranslation();
  const { drafts, overlays } = useRuntime();
  const createSheetAction = useSheetAction();
  const { note } = useOpenCard();
  const { status, data: lines, refetch } = useRecognizedText(useEditedLayer());
  const [expandedIndex, setExpandedIndex] = useState(0);

  function sendToField(field: CardTextField, line: string) {
    // A line needs room for its line break and at least one character.
    if (field === 'note' && countCodePoints(note) + 2 > TEXT_LIMITS.note) {
      overlays.showToast({ message: t('readText.noteFull'), icon: 'alert-circle-outline' });
      return;
    }
    drafts.editCard((card) => insertTextLine(card, field, line));
    overlays.showToast({ message: t(`readText.added.${field}`), icon: 'checkmark-circle-outline' });
  }

  return (
    <>
      <SheetHeader title={t('readText.title')} onDone={overlays.closeSheet} />
      {status === 'pending' && (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.lines}>
          <Skeleton style={styles.skeletonLine} />
          <Skeleton style={styles.skeletonLine} />
          <Skeleton style={styles.skeletonLine} />
        </View>
      )}
      {status === 'error' && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('readText.failedTitle')}
          message={t('readText.failedMessage')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {lines?.length === 0 && (
        <EmptyState
          icon="scan-outline"
          title={t('readText.emptyTitle')}
          message={t('readText.emptyMessage')}
        />
      )}
      {lines?.map((line, index) => (
        <RecognizedLineRow
          key={line}
          line={line}
          isExpanded={index === expandedIndex}
          onExpand={() => setExpandedIndex(index)}
          onSendToField={createSheetAction((field) => sendToField(field, line))}
          onSendToPhoto={createSheetAction(() => onSendToPhoto(line))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.md },
  skeletonLine: { height: 51, borderRadius: RADIUS.row },
});

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { DetailsSummary } from '../components/details/DetailsSummary';
import { EditorHeader } from '../components/editor/EditorHeader';
import { AddStepButton } from '../components/route/AddStepButton';
import { RouteDetails } from '../components/route/RouteDetails';
import { StepRow } from '../components/route/StepRow';
import { Screen } from '../components/ui/Screen';
import { useContentPadding } from '../components/ui/ScrollingContent';
import { useRuntime } from '../contexts/RuntimeContext';
import { moveStep } from '../domain/cardEdits';
import { useOpenCard } from '../hooks/useOpenCard';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { SPACING } from '../theme/metrics';

export function RouteEditorScreen() {
  const { t } = useTranslation();
  const { drafts } = useRuntime();
  const { navigate } = useAppNavigation();
  const { layers } = useOpenCard();

  // Horizontal movement is left to the iOS edge swipe.
  const verticalPan = useMemo(() => Gesture.Pan().activeOffsetY([-SPACING.xs, SPACING.xs]), []);

  return (
    <Screen
      header={
        <EditorHeader
          title={t('route.title')}
          action={{ label: t('editor.preview'), onPress: () => navigate('Preview') }}
        />
      }
    >
      <ReorderableList
        data={layers}
        panGesture={verticalPan}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => <StepRow layer={item} index={index} />}
        onReorder={({ from, to }) => drafts.editCard((card) => moveStep(card, from, to))}
        ListHeaderComponent={
          <View style={styles.header}>
            <DetailsSummary />
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <AddStepButton />
            <RouteDetails />
          </View>
        }
        contentContainerStyle={useContentPadding()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  footer: { gap: SPACING.md },
});

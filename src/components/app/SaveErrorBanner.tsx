import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../contexts/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { StorageFullError } from '../../services/fileStore';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../ui/Banner';

/** Stays on every screen for as long as an edit exists only in memory. */
export function SaveErrorBanner() {
  const { t } = useTranslation();
  const { drafts } = useRuntime();
  const saveError = useStore(drafts.store, (state) => state.saveError);
  const retrySave = useAction(drafts.flushCards);
  if (!saveError) return null;

  return (
    <View style={styles.container}>
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={t(
          saveError instanceof StorageFullError ? 'errors.unsavedStorageFull' : 'errors.unsaved',
        )}
        action={{ label: t('common.retry'), onPress: retrySave.run }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});

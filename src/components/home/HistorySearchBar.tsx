import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBackButton } from '../../hooks/useBackButton';
import { SPACING } from '../../theme/metrics';
import { SearchField } from '../ui/SearchField';
import { TextButton } from '../ui/TextButton';

interface HistorySearchBarProps {
  query: string;
  onChange(query: string): void;
  onCancel(): void;
}

export function HistorySearchBar({ query, onChange, onCancel }: HistorySearchBarProps) {
  const { t } = useTranslation();
  useBackButton(onCancel, useIsFocused());
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField label={t('home.search')} query={query} onChange={onChange} />
      </View>
      <TextButton label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  field: { flex: 1 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_FONT_SCALE, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/themedStyles';
import { useFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Spinner } from './Spinner';

interface SearchFieldProps {
  label: string;
  query: string;
  isLoading?: boolean;
  onChange(query: string): void;
}

/** Takes the focus when it appears empty. */
export function SearchField({ label, query, isLoading = false, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[fieldStyles.frame, styles.frame, isFocused && fieldStyles.focusedFrame]}>
      {isLoading ? <Spinner /> : <Icon name="search-outline" size={20} color="textSecondary" />}
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textSecondary}
        selectionColor={palette.brand}
        value={query}
        autoFocus={query === ''}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE.body}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[fieldStyles.input, styles.input]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          variant="plain"
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md + 2 },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', paddingHorizontal: 10 },
});

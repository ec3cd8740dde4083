import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countCodePoints, limitTextEdit } from '../../domain/text';
import { MAX_FONT_SCALE, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/themedStyles';
import { AppText } from './AppText';
import { useFieldStyles } from './fieldStyles';

interface TextFieldProps {
  label: string;
  initialText: string;
  /** In code points. `maxLength` counts UTF-16 units and can split an emoji. */
  limit: number;
  placeholder?: string;
  isMultiline?: boolean;
  autoFocus?: boolean;
  selectTextOnFocus?: boolean;
  onChange(text: string): void;
  onSubmit?(): void;
}

/** A labelled field with a counter, for use in a sheet, which keeps it above the keyboard. */
export function TextField(props: TextFieldProps) {
  const { label, initialText, limit, isMultiline = false, onChange } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const fieldStyles = useFieldStyles();
  const [text, setText] = useState(initialText);
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(text);

  function handleChangeText(typedText: string) {
    const limitedText = limitTextEdit(text, typedText, limit);
    setText(limitedText);
    onChange(limitedText);
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="secondaryStrong" color="textSecondary" aria-hidden>
          {label}
        </AppText>
        <AppText
          variant={characterCount < limit ? 'caption' : 'captionStrong'}
          color={characterCount < limit ? 'textSecondary' : 'danger'}
          aria-label={t('common.characterCount', { used: characterCount, limit })}
        >
          {characterCount}/{limit}
        </AppText>
      </View>
      <BottomSheetTextInput
        aria-label={label}
        value={text}
        placeholder={props.placeholder}
        placeholderTextColor={palette.textSecondary}
        selectionColor={palette.brand}
        autoFocus={props.autoFocus}
        selectTextOnFocus={props.selectTextOnFocus}
        multiline={isMultiline}
        enterKeyHint={isMultiline ? 'enter' : 'done'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.body}
        onChangeText={handleChangeText}
        onSubmitEditing={props.onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          fieldStyles.frame,
          fieldStyles.input,
          styles.input,
          isMultiline && styles.multilineInput,
          isFocused && fieldStyles.focusedFrame,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  input: { paddingHorizontal: SPACING.md + 2, paddingVertical: SPACING.md },
  multilineInput: { minHeight: 112, maxHeight: 168, textAlignVertical: 'top' },
});

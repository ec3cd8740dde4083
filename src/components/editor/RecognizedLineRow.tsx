import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_TEXT_FIELDS, type CardTextField } from '../../domain/card';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createThemedStyles, getSurfaceStyle } from '../../theme/themedStyles';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Touchable } from '../ui/Touchable';

interface RecognizedLineRowProps {
  line: string;
  isExpanded: boolean;
  onExpand(): void;
  onSendToField(field: CardTextField): void;
  onSendToPhoto(): void;
}

export function RecognizedLineRow(props: RecognizedLineRowProps) {
  const { line, isExpanded, onExpand, onSendToField, onSendToPhoto } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.row, isExpanded && styles.expandedRow]}>
      <Touchable aria-expanded={isExpanded} onPress={onExpand} style={styles.line}>
        <AppText variant={isExpanded ? 'bodyStrong' : 'body'}>{line}</AppText>
      </Touchable>
      {isExpanded && (
        <View style={styles.targets}>
          {CARD_TEXT_FIELDS.map((field) => (
            <Chip
              key={field}
              label={t(`details.fields.${field}`)}
              onPress={() => onSendToField(field)}
            />
          ))}
          <Chip label={t('readText.onPhoto')} onPress={onSendToPhoto} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: getSurfaceStyle(palette, RADIUS.row),
  expandedRow: { borderColor: palette.accent },
  line: { padding: SPACING.md + 2 },
  targets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: -SPACING.sm,
    paddingHorizontal: 10,
    paddingBottom: SPACING.sm,
  },
}));

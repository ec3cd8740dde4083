import { LANGUAGE_CODES, type LanguageCode } from '../../domain/language';
import { useSheetAction } from '../../hooks/useSheetAction';
import { LANGUAGE_NAMES } from '../../i18n/catalogs';
import { AppText } from '../ui/AppText';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { SheetCancelButton, SheetHeader } from '../ui/SheetParts';

interface LanguageSheetProps {
  title: string;
  description?: string;
  /** The label of the `null` option. */
  defaultLabel: string;
  selectedLanguage: LanguageCode | null;
  onSelect(language: LanguageCode | null): void;
}

export function LanguageSheet(props: LanguageSheetProps) {
  const { title, description, defaultLabel, selectedLanguage, onSelect } = props;
  const createSheetAction = useSheetAction();
  return (
    <>
      <SheetHeader title={title} />
      {description && (
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      )}
      <Group>
        {[null, ...LANGUAGE_CODES].map((language) => (
          <Row
            key={language}
            title={language ? LANGUAGE_NAMES[language] : defaultLabel}
            isSelected={language === selectedLanguage}
            onPress={createSheetAction(() => onSelect(language))}
          />
        ))}
      </Group>
      <SheetCancelButton />
    </>
  );
}

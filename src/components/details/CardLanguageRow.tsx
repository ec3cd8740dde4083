import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/RuntimeContext';
import { useLocale } from '../../hooks/useLocale';
import { useOpenCard } from '../../hooks/useOpenCard';
import { LANGUAGE_NAMES } from '../../i18n/catalogs';
import { LanguageSheet } from '../settings/LanguageSheet';
import { IconBadge } from '../ui/IconBadge';
import { Row } from '../ui/Row';

export function CardLanguageRow() {
  const { t } = useTranslation();
  const { drafts, overlays } = useRuntime();
  const { languageCode } = useOpenCard();
  const { language } = useLocale();

  const chooseLanguage = () =>
    overlays.openSheet(
      <LanguageSheet
        title={t('layout.cardLanguage')}
        description={t('layout.cardLanguageHint')}
        defaultLabel={t('layout.sameAsApp')}
        selectedLanguage={languageCode}
        onSelect={(code) => drafts.editCard((card) => ({ ...card, languageCode: code }))}
      />,
    );

  return (
    <Row
      leading={<IconBadge icon="language-outline" size="small" />}
      title={t('layout.cardLanguage')}
      subtitle={LANGUAGE_NAMES[languageCode ?? language]}
      onPress={chooseLanguage}
    />
  );
}

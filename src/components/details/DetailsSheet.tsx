import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../contexts/RuntimeContext';
import { CARD_TEXT_FIELDS } from '../../domain/card';
import { setTextField } from '../../domain/cardEdits';
import { findTemplate } from '../../domain/templates';
import { TEXT_LIMITS } from '../../domain/text';
import { useOpenCard } from '../../hooks/useOpenCard';
import { SheetHeader } from '../ui/SheetParts';
import { TextField } from '../ui/TextField';

/** Saves every keystroke, so no way of closing the sheet loses text. */
export function DetailsSheet() {
  const { t } = useTranslation();
  const { drafts, overlays } = useRuntime();
  const card = useOpenCard();
  const sheetId = useId();
  const template = findTemplate(card.templateId);

  const placeholders = {
    title: t('details.titleHint'),
    landmark: template ? t(`templates.items.${template.id}.hint`) : t('details.landmarkHint'),
    note: t('details.noteHint'),
  };

  return (
    <>
      <SheetHeader title={t('details.title')} onDone={overlays.closeSheet} />
      {CARD_TEXT_FIELDS.map((field) => (
        <TextField
          key={field}
          label={t(`details.fields.${field}`)}
          initialText={card[field]}
          limit={TEXT_LIMITS[field]}
          placeholder={placeholders[field]}
          isMultiline={field === 'note'}
          autoFocus={field === 'title' && card.title === ''}
          onChange={(text) =>
            drafts.editCard((current) => setTextField(current, field, text), `${sheetId}:${field}`)
          }
        />
      ))}
    </>
  );
}

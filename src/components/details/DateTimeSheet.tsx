import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../contexts/RuntimeContext';
import { DATE_MODES } from '../../domain/card';
import { addDays, getDatePart, parseAsLocal, toLocalDateTime } from '../../domain/localDateTime';
import { useCardDateTime } from '../../hooks/useCardDateTime';
import { useLocale } from '../../hooks/useLocale';
import { useSheetAction } from '../../hooks/useSheetAction';
import { formatDate, formatTime } from '../../i18n/formats';
import { SPACING } from '../../theme/metrics';
import { Chip } from '../ui/Chip';
import { Group } from '../ui/Group';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SheetHeader } from '../ui/SheetParts';

const PARTS = {
  date: { icon: 'calendar-outline', format: formatDate },
  time: { icon: 'time-outline', format: formatTime },
} as const;

const PARTS_BY_MODE = { none: [], date: ['date'], time: ['time'], both: ['date', 'time'] } as const;
const SHORTCUTS = ['today', 'tomorrow'] as const;

export function DateTimeSheet() {
  const { t } = useTranslation();
  const { DateTimePicker } = useRuntime().services;
  const locale = useLocale();
  const createSheetAction = useSheetAction();
  const { dateMode, dateTime, setMode, setDate, setTime, confirmDateTime } = useCardDateTime();
  const [openPart, setOpenPart] = useState<keyof typeof PARTS | null>(null);
  const [now] = useState(() => toLocalDateTime(new Date()));

  const shortcuts = SHORTCUTS.map((name, dayCount) => {
    const day = addDays(now, dayCount);
    return (
      <Chip
        key={name}
        label={t(`dateTime.${name}`)}
        isSelected={dateMode !== 'none' && getDatePart(day) === getDatePart(dateTime)}
        onPress={() => setDate(day)}
      />
    );
  });

  const rows = PARTS_BY_MODE[dateMode].map((part) => (
    <View key={part}>
      <Row
        leading={<Icon name={PARTS[part].icon} color="accent" />}
        title={t(`dateTime.modes.${part}`)}
        value={PARTS[part].format(dateTime, locale)}
        onPress={() => setOpenPart(openPart === part ? null : part)}
      />
      {openPart === part && (
        <DateTimePicker
          mode={part}
          value={parseAsLocal(dateTime)}
          locale={locale.tag}
          uses24HourClock={locale.uses24HourClock}
          onChange={(date) => (part === 'date' ? setDate : setTime)(toLocalDateTime(date))}
          onClose={() => setOpenPart(null)}
        />
      )}
    </View>
  ));

  return (
    <>
      <SheetHeader title={t('dateTime.title')} onDone={createSheetAction(confirmDateTime)} />
      <SegmentedControl
        values={DATE_MODES}
        selectedValue={dateMode}
        getLabel={(mode) => t(`dateTime.modes.${mode}`)}
        onSelect={setMode}
      />
      {dateMode !== 'time' && <View style={styles.shortcuts}>{shortcuts}</View>}
      <Group>
        {dateMode === 'none' ? (
          <Row
            leading={<Icon name="calendar-clear-outline" color="textSecondary" />}
            title={t('dateTime.noneHint')}
            titleColor="textSecondary"
          />
        ) : (
          rows
        )}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

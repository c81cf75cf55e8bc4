import UndoIcon from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme';
import { ClockTimePicker } from './ClockTimePicker';
import { OptionalRow } from './OptionalRow';
import { WeekStrip } from './WeekStrip';

function ReturnTimeEditor({ value, now, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Android's picker is a dialog. The day stays editable after it closes.
  const [isPickerOpen, setIsPickerOpen] = useState(true);

  return (
    <>
      <WeekStrip
        label={t('timeSheet.returnDay')}
        value={value}
        now={now}
        onChange={onChange}
        style={styles.weekStrip}
      />
      {isPickerOpen ? (
        <ClockTimePicker value={value} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      ) : (
        <Button
          label={t('timeSheet.changeTime')}
          variant="link"
          isCompact
          onPress={() => setIsPickerOpen(true)}
        />
      )}
    </>
  );
}

export function ReturnRow({ value, now, onChange, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatters();

  return (
    <OptionalRow
      icon={UndoIcon}
      label={t('timeSheet.returnAt')}
      removeLabel={t('timeSheet.removeReturn')}
      value={value}
      formatValue={returnTime => formatDayTime(returnTime, now)}
      onChange={onChange}
      {...rowProps}
    >
      <ReturnTimeEditor value={value} now={now} onChange={onChange} />
    </OptionalRow>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  weekStrip: { marginHorizontal: -spacing.lg },
}));

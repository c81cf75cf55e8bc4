import GripVerticalIcon from 'lucide-react-native/icons/grip-vertical';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Eyebrow } from '../../../components/Eyebrow';
import { IconButton } from '../../../components/IconButton';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme';
import { joinDetails } from '../joinDetails';

export function CardHeader({ card, now, onEdit, onDelete, onReorder }) {
  const { t } = useTranslation();
  const { formatDayTime, formatForeignTime } = useFormatters();
  const styles = useStyles();

  const { name } = card.location;
  const time = card.isNow ? t('ride.now') : formatDayTime(card.timeMs, now);
  const localTime = card.timeZone && formatForeignTime(card.timeMs, card.timeZone);

  return (
    <View>
      <Eyebrow label={joinDetails(t(`card.role.${card.role}`), time)} />
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          {localTime ? (
            <AppText variant="caption" color="secondaryText">
              {t('card.localTime', { time: localTime })}
            </AppText>
          ) : null}
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon={PencilIcon}
            label={t('card.edit', { name })}
            variant="inset"
            onPress={onEdit}
          />
          <IconButton
            icon={TrashIcon}
            label={t('card.delete', { name })}
            variant="inset"
            onPress={onDelete}
          />
          {onReorder ? (
            <IconButton
              icon={GripVerticalIcon}
              label={t('common.reorder', { name })}
              variant="plain"
              onPress={onReorder}
              style={styles.grip}
            />
          ) : null}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: spacing.xs, marginStart: 'auto' },
  grip: { marginStart: -spacing.xs, marginEnd: -spacing.md },
}));

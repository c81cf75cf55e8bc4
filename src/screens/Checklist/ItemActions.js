import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Eyebrow } from '../../components/Eyebrow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createThemedStyles } from '../../theme';

export function ItemActions({ index, rowCount, onMove, onRename, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = t('checklist.position', { position: index + 1, total: rowCount });
  useAnnouncement(position);

  return (
    <>
      <Eyebrow label={position} />
      <View style={styles.moveButtons}>
        <Button
          icon={ArrowUpIcon}
          label={t('common.moveUp')}
          variant="inset"
          disabled={index === 0}
          onPress={() => onMove({ fromIndex: index, toIndex: index - 1 })}
          style={styles.moveButton}
        />
        <Button
          icon={ArrowDownIcon}
          label={t('common.moveDown')}
          variant="inset"
          disabled={index === rowCount - 1}
          onPress={() => onMove({ fromIndex: index, toIndex: index + 1 })}
          style={styles.moveButton}
        />
      </View>
      <RowGroup variant="inset">
        <ListRow icon={PencilIcon} label={t('checklist.rename')} onPress={onRename} />
        <ListRow icon={TrashIcon} label={t('common.delete')} color="danger" onPress={onDelete} />
      </RowGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  moveButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  moveButton: { flexGrow: 1, paddingHorizontal: spacing.md },
}));

import { useTranslation } from 'react-i18next';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { createThemedStyles } from '../../theme';
import { ReorderRow } from './ReorderRow';

export function ReorderSheet({ locations, onMove, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Sheet
      title={t('reorder.title')}
      onClose={onClose}
      isScrollable={false}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.list}>
        <DraggableFlatList
          data={locations}
          keyExtractor={location => location.id}
          onDragEnd={({ from, to }) => onMove({ fromIndex: from, toIndex: to })}
          renderItem={({ item: location, drag }) => (
            <ReorderRow
              location={location}
              locationCount={locations.length}
              onDragStart={drag}
              onMove={onMove}
            />
          )}
        />
      </GestureHandlerRootView>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));

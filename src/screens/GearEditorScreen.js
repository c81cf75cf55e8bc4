import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { EditorExitGuard } from '../components/EditorExitGuard';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { StackHeader } from '../components/StackHeader';
import { selectGearItemById, selectIsGearLimitReached } from '../data/gearSlice';
import { deleteGearItem } from '../data/gearThunks';
import { selectTempUnit } from '../data/settingsSlice';
import { DeleteButton } from './GearEditor/DeleteButton';
import { EditorFooter } from './GearEditor/EditorFooter';
import { GearFields } from './GearEditor/GearFields';
import { useGearForm } from './GearEditor/useGearForm';

// The editor and the deleted item's detail screen.
const SCREEN_COUNT_CLOSED_BY_DELETE = 2;

/** Edits the item of the route's `gearId`. Without one it adds items, starting in `category`. */
export function GearEditorScreen({ navigation, route }) {
  const { gearId, category } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const storedItem = useSelector(state => selectGearItemById(state, gearId));
  const isLimitReached = useSelector(selectIsGearLimitReached);
  const tempUnit = useSelector(selectTempUnit);
  const { form, isSaving, lastSave, saveItem, startNewItem } = useGearForm({
    storedItem,
    category,
    tempUnit,
  });
  const scrollViewRef = useRef(null);
  const [isFinished, setIsFinished] = useState(false);

  const isNew = gearId === undefined;
  const isDeleted = !isNew && storedItem === undefined;

  useEffect(() => {
    if (isDeleted) {
      navigation.pop(SCREEN_COUNT_CLOSED_BY_DELETE);
    }
  }, [isDeleted, navigation]);

  function closeEditor() {
    setIsFinished(true);
  }

  function showEmptyForm() {
    Keyboard.dismiss();
    startNewItem();
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      footer={
        <EditorFooter
          isNew={isNew}
          // The buttons stay busy while the screen closes, so that a late press saves nothing.
          isBusy={isSaving || isFinished}
          hasChanges={form.hasChanges}
          isLimitReached={isLimitReached}
          lastSave={lastSave}
          onSave={() => saveItem(closeEditor)}
          onSaveAndAdd={() => saveItem(showEmptyForm)}
          onDone={closeEditor}
        />
      }
    >
      <StackHeader title={t(isNew ? 'gearEditor.newTitle' : 'gear.edit')} />
      <ScreenScrollView ref={scrollViewRef}>
        <GearFields form={form} tempUnit={tempUnit} />
        {storedItem ? (
          <DeleteButton
            name={storedItem.name}
            onDelete={() => dispatch(deleteGearItem(storedItem))}
          />
        ) : null}
      </ScreenScrollView>
      {isDeleted ? null : <EditorExitGuard hasChanges={form.hasChanges} isFinished={isFinished} />}
    </Screen>
  );
}

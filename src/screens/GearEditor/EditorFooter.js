import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';

import { Button } from '../../components/Button';
import { GearLimitNotice } from '../../components/GearLimitNotice';
import { Notice } from '../../components/Notice';
import { createThemedStyles } from '../../theme';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const LARGE_FONT_SCALE = 1.5;
const MIN_ADD_BUTTON_WIDTH = 128;
// Includes the busy indicator, so that the buttons keep their widths while saving.
const MIN_MAIN_BUTTON_WIDTH = 112;

/** The save buttons, below the result of the last save. */
export function EditorFooter({
  isNew,
  isBusy,
  hasChanges,
  isLimitReached,
  lastSave,
  onSave,
  onSaveAndAdd,
  onDone,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();

  const isBlockedByLimit = isNew && isLimitReached && !isBusy;
  const isBlankAfterSave = lastSave !== null && isNew && !hasChanges;
  // The keyboard and two enlarged buttons would leave no room for the focused field.
  const hasRoomForAddButton = !isKeyboardVisible || PixelRatio.getFontScale() < LARGE_FONT_SCALE;

  return (
    <>
      {lastSave?.status === 'photoImportFailed' ? (
        <Notice tone="danger" message={t('gearPhoto.importFailed')} />
      ) : null}
      {isBlankAfterSave && lastSave.status === 'saved' ? (
        <Notice
          tone="accent"
          icon={CircleCheckIcon}
          message={t('gearEditor.saved', { name: lastSave.name })}
        />
      ) : null}
      {isBlockedByLimit ? <GearLimitNotice /> : null}
      <View style={styles.buttons}>
        {isNew && hasRoomForAddButton ? (
          <Button
            label={t('gearEditor.saveAndAddAnother')}
            variant="card"
            disabled={isBusy || isBlockedByLimit || isBlankAfterSave}
            onPress={onSaveAndAdd}
            style={styles.addButton}
          />
        ) : null}
        {isBlankAfterSave ? (
          <Button label={t('common.done')} onPress={onDone} style={styles.mainButton} />
        ) : (
          <Button
            label={t('common.save')}
            isBusy={isBusy}
            disabled={isBlockedByLimit}
            onPress={onSave}
            style={styles.mainButton}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  addButton: { flexGrow: 8, flexBasis: MIN_ADD_BUTTON_WIDTH, paddingHorizontal: spacing.md },
  mainButton: { flexGrow: 1, minWidth: MIN_MAIN_BUTTON_WIDTH },
}));

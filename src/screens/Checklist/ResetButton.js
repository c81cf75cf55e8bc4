import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';

// The width of the header's title with its margins, at the default font scale.
const TITLE_WIDTH = 184;

/** Becomes an icon button if its label leaves the header's title too little width. */
export function ResetButton({ onPress }) {
  const { t } = useTranslation();
  const [overflowingLabel, setOverflowingLabel] = useState(null);

  const label = t('checklist.resetAll');

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.x < TITLE_WIDTH * PixelRatio.getFontScale()) {
      setOverflowingLabel(label);
    }
  }

  if (label === overflowingLabel) {
    return <IconButton icon={RotateCcwIcon} label={label} onPress={onPress} />;
  }

  return (
    <Button
      icon={RotateCcwIcon}
      label={label}
      variant="card"
      isCompact
      onPress={onPress}
      onLayout={handleLayout}
    />
  );
}

import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import FlameIcon from 'lucide-react-native/icons/flame';
import SnowflakeIcon from 'lucide-react-native/icons/snowflake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useRidingSpanText } from '../../components/useRidingSpanText';
import { proposeRangeCorrection } from '../../domain/comfortFeedback';
import { createThemedStyles } from '../../theme';
import { CorrectionSheet } from './CorrectionSheet';

const SENSATION_ICONS = { cold: SnowflakeIcon, hot: FlameIcon };

/** Calls `onRangeChange({ minC, maxC })` when the rider confirms a proposed correction. */
export function ComfortFeedback({ item, ridingSpan, tempUnit, onRangeChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ridingSpanText = useRidingSpanText(ridingSpan);
  const [proposal, setProposal] = useState(null);
  const [isUpdated, setIsUpdated] = useState(false);

  function handleSensation(sensation) {
    setIsUpdated(false);
    setProposal(proposeRangeCorrection({ item, sensation, ridingSpan, tempUnit }));
  }

  function handleConfirm() {
    onRangeChange(proposal.range);
    setProposal(null);
    setIsUpdated(true);
  }

  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {t('comfort.title')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('comfort.ridingTemperature', { temperature: ridingSpanText })}
        </AppText>
      </View>
      <View style={styles.buttons}>
        {Object.entries(SENSATION_ICONS).map(([sensation, icon]) => (
          <Button
            key={sensation}
            label={t(`comfort.${sensation}`)}
            icon={icon}
            variant="inset"
            isCompact
            onPress={() => handleSensation(sensation)}
            style={styles.button}
          />
        ))}
      </View>
      {isUpdated ? (
        <Notice tone="accent" icon={CircleCheckIcon} message={t('comfort.updated')} />
      ) : null}
      {proposal ? (
        <CorrectionSheet
          item={item}
          proposal={proposal}
          tempUnit={tempUnit}
          onConfirm={handleConfirm}
          onClose={() => setProposal(null)}
        />
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));

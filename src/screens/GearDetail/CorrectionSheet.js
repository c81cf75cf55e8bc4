import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TemperatureAxis } from '../../components/TemperatureAxis';
import { useFormatters } from '../../i18n/useFormatters';
import { RangePreview } from './RangePreview';

/** Explains a result of `proposeRangeCorrection` and, if it has a range, asks to apply it. */
export function CorrectionSheet({ item, proposal, tempUnit, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatters();

  const { outcome, range, ridingC } = proposal;
  const explanation = (
    <AppText color="secondaryText">
      {t(`comfort.outcomes.${outcome}`, { temperature: formatTemperature(ridingC, 1) })}
    </AppText>
  );

  if (range === null) {
    return (
      <Sheet
        title={t('comfort.noProposalTitle')}
        onClose={onClose}
        footer={<Button label={t('common.done')} variant="inset" onPress={onClose} />}
      >
        {explanation}
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('comfort.proposalTitle')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('comfort.confirm')} onPress={onConfirm} />
          <Button label={t('common.cancel')} variant="inset" onPress={onClose} />
        </>
      }
    >
      {explanation}
      <RangePreview label={t('comfort.before')} item={item} color="secondaryText" />
      <RangePreview label={t('comfort.after')} item={{ ...item, ...range }} color="text" />
      <TemperatureAxis tempUnit={tempUnit} />
    </Sheet>
  );
}

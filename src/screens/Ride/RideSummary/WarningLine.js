import { AppText } from '../../../components/AppText';
import { SummaryLine } from './SummaryLine';

export function WarningLine({ icon, color = 'warning', message }) {
  return (
    <SummaryLine icon={icon} iconColor={color}>
      <AppText variant="caption" color={color}>
        {message}
      </AppText>
    </SummaryLine>
  );
}

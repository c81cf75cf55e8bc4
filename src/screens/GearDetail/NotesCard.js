import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createThemedStyles } from '../../theme';

export function NotesCard({ notes }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <AppText variant="eyebrow" color="secondaryText">
        {t('gear.notes')}
      </AppText>
      <AppText selectable>{notes}</AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xs },
}));

import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';

/** Rows that open `links`, each `{ name, url }`, in the browser. */
export function LinkList({ links }) {
  const { t } = useTranslation();
  const [failedUrl, setFailedUrl] = useState(null);

  async function handlePress(url) {
    setFailedUrl(null);
    try {
      await Linking.openURL(url);
    } catch {
      setFailedUrl(url);
    }
  }

  return (
    <>
      <RowGroup variant="inset">
        {links.map(({ name, url }) => (
          <ListRow
            key={name}
            role="link"
            label={t(`privacy.links.${name}`)}
            color="accentText"
            valueColor="accentText"
            trailingIcon={ExternalLinkIcon}
            onPress={() => handlePress(url)}
          />
        ))}
      </RowGroup>
      {failedUrl ? <Notice message={t('privacy.linkFailed', { url: failedUrl })} /> : null}
    </>
  );
}

import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { HeadlinePanel } from '../components/HeadlinePanel';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { Section } from '../components/Section';
import { StackHeader } from '../components/StackHeader';
import { TopicCard } from '../components/TopicCard';
import { LinkList } from './Privacy/LinkList';
import { PRIVACY_SECTIONS } from './Privacy/privacySections';

export function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <StackHeader title={t('privacy.title')} />
      <ScreenScrollView>
        <HeadlinePanel
          icon={ShieldCheckIcon}
          iconColor="success"
          headline={t('privacy.headline')}
          summary={t('privacy.summary')}
        />
        {PRIVACY_SECTIONS.map(section => (
          <Section key={section.name} title={t(`privacy.sections.${section.name}`)}>
            {section.topics.map(({ name, icon, links }) => (
              <TopicCard
                key={name}
                icon={icon}
                title={t(`privacy.${name}.title`)}
                text={t(`privacy.${name}.text`)}
              >
                {links ? <LinkList links={links} /> : null}
              </TopicCard>
            ))}
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Icon } from '@/src/components/ui/Icon';
import { Ridge } from '@/src/components/ui/Ridge';
import { Row } from '@/src/components/ui/Row';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { Wordmark } from '@/src/components/ui/Wordmark';
import { useLegalUrl } from '@/src/hooks/ui/useLegalUrl';

import { CATALOGUE_LICENCE } from './credits';
import { DataCredits } from './DataCredits';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const legalUrl = useLegalUrl();

  const pages = [
    { icon: Mail, label: t('about.contact'), url: legalUrl('contact') },
    { icon: ScrollText, label: t('auth.terms'), url: legalUrl('terms') },
    { icon: Shield, label: t('auth.privacy'), url: legalUrl('privacy') },
    {
      icon: Scale,
      label: t('about.licence'),
      detail: CATALOGUE_LICENCE.name,
      url: CATALOGUE_LICENCE.url,
    },
  ];

  return (
    <Screen title={t('about.title')}>
      <Card className="gap-1.5 pb-14">
        <Contours seed="Cengia" />
        <Ridge seed="Cengia" colour="pine" />

        <Wordmark />
        <Text>{t('about.meaning')}</Text>
        <Text variant="digits" tone="faint">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </Card>

      <RowGroup title={t('about.pages')}>
        {pages.map(({ url, ...page }) => (
          <Row
            key={url}
            {...page}
            end={<Icon as={ExternalLink} tone="faint" size={18} />}
            onPress={() => openBrowserAsync(url)}
          />
        ))}
      </RowGroup>

      <DataCredits />
    </Screen>
  );
}

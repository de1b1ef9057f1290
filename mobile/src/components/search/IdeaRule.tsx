import { IDEA_LIMITS, type IdeaName } from '@cengia/core/ideas';
import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';

/** Says by what rule an idea's routes were picked, since nobody has picked them by hand. */
export function IdeaRule({ name }: { name: IdeaName }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Banner
        icon={Lightbulb}
        title={t(`ideas.${name}.title`)}
        message={t(`ideas.${name}.rule`, IDEA_LIMITS)}
      />
      {name === 'first' && (
        <Button
          icon={HardHat}
          label={t('beginners.title')}
          onPress={() => router.push('/beginners')}
        />
      )}
    </>
  );
}

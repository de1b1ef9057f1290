import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioSheet } from '@/src/components/ui/RadioSheet';
import { Row } from '@/src/components/ui/Row';
import { usePreference } from '@/src/hooks/runtime/usePreference';
import { chosenLanguage } from '@/src/lib/i18n/language';
import { type Language, LANGUAGES } from '@/src/lib/i18n/text/define';
import { sayNotSaved } from '@/src/store/toasts';

/** Each in its own words, so that it can be found from any other. */
const OWN_NAMES: Record<Language, string> = { en: 'English', it: 'Italiano', de: 'Deutsch' };

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = usePreference(chosenLanguage);
  const [choosing, setChoosing] = useState(false);
  const title = t('settings.language');

  function nameOf(language: Language | null): string {
    return language ? OWN_NAMES[language] : t('settings.asThePhone');
  }

  function choose(language: Language | null): void {
    setChosen(language).catch(sayNotSaved);
  }

  return (
    <>
      <Row
        icon={Languages}
        label={title}
        detail={nameOf(chosen)}
        onPress={() => setChoosing(true)}
      />

      <RadioSheet
        open={choosing}
        title={title}
        onClose={() => setChoosing(false)}
        options={[null, ...LANGUAGES]}
        labelOf={nameOf}
        value={chosen}
        onChange={choose}
      />
    </>
  );
}

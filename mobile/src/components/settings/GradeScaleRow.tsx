import { GRADE_SCALES, type GradeScale } from '@cengia/core/grades';
import Gauge from 'lucide-react-native/icons/gauge';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioSheet } from '@/src/components/ui/RadioSheet';
import { Row } from '@/src/components/ui/Row';
import { useChooseScale, useGradeScale } from '@/src/hooks/ui/useGradeScale';

export function GradeScaleRow(): ReactNode {
  const { t } = useTranslation();
  const chosen = useGradeScale();
  const choose = useChooseScale();
  const [choosing, setChoosing] = useState(false);
  const title = t('scales.title');

  function nameOf(scale: GradeScale | null): string {
    return t(`scales.name.${scale ?? 'none'}`);
  }

  return (
    <>
      <Row icon={Gauge} label={title} detail={nameOf(chosen)} onPress={() => setChoosing(true)} />

      <RadioSheet
        open={choosing}
        title={title}
        onClose={() => setChoosing(false)}
        options={[null, ...GRADE_SCALES]}
        labelOf={nameOf}
        value={chosen}
        onChange={choose}
      />
    </>
  );
}

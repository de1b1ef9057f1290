import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModeratorsOnly } from '@/src/components/moderation/ModeratorsOnly';
import { OfferMapScreen } from '@/src/components/recordings/OfferMapScreen';

export default function OfferMapPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <ModeratorsOnly>
      <OfferMapScreen id={id} />
    </ModeratorsOnly>
  );
}

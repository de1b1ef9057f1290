import type { Author } from '@cengia/core/members';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';
import { askToConfirm } from '@/src/store/confirmation';

import { MemberLink } from './MemberLink';

interface Removal {
  /** What the member is about to lose. */
  message: string;
  run: () => Promise<unknown>;
}

interface Props {
  member: Author;
  detail?: string;
  /** False for a reader who may not remove them. */
  removal: Removal | false;
}

/** One of the people of a group or an outing. */
export function MemberRow({ member, detail, removal }: Props): ReactNode {
  const { t } = useTranslation();
  const name = member.displayName;

  async function remove({ message, run }: Removal): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('groups.members.removeTitle', { name }),
      message,
      confirmLabel: t('common.remove'),
      destructive: true,
    });

    if (confirmed) await run();
  }

  return (
    <View className="flex-row items-center gap-2">
      <MemberLink member={member} detail={detail} />
      {removal && (
        <View className="-mx-2">
          <IconButton
            shape="bare"
            tone="faint"
            icon={UserMinus}
            label={`${t('common.remove')}: ${name}`}
            onPress={() => remove(removal)}
          />
        </View>
      )}
    </View>
  );
}

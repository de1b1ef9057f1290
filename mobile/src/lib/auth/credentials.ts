import { z } from 'zod';

import type { Secrets } from '@/src/lib/services/secrets';

export const CREDENTIALS_KEY = 'credentials';
const FORMER_KEY = 'formerCredentials';

const credentialsSchema = z.object({ memberId: z.string(), token: z.string() });

export type Credentials = z.output<typeof credentialsSchema>;

/** The sign-ins in the keychain. */
export class StoredCredentials {
  constructor(private readonly secrets: Secrets) {}

  async current(): Promise<Credentials | null> {
    const stored = await this.secrets.get(CREDENTIALS_KEY);

    return stored ? credentialsSchema.parse(JSON.parse(stored)) : null;
  }

  /** Those that the phone no longer uses, and the server still accepts. */
  async former(): Promise<Credentials[]> {
    const stored = await this.secrets.get(FORMER_KEY);

    return stored ? z.array(credentialsSchema).parse(JSON.parse(stored)) : [];
  }

  /** The sign-in that makes way becomes a former one. */
  async replace(next: Credentials | null): Promise<void> {
    const before = await this.current();

    if (next) await this.secrets.set(CREDENTIALS_KEY, JSON.stringify(next));
    else await this.secrets.remove(CREDENTIALS_KEY);

    if (before && before.token !== next?.token) {
      await this.storeFormer([...(await this.former()), before]);
    }
  }

  async forget({ token }: Credentials): Promise<void> {
    await this.storeFormer((await this.former()).filter((other) => other.token !== token));
  }

  private storeFormer(former: Credentials[]): Promise<void> {
    return former.length > 0
      ? this.secrets.set(FORMER_KEY, JSON.stringify(former))
      : this.secrets.remove(FORMER_KEY);
  }
}

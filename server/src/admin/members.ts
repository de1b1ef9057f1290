import { DISPLAY_NAME_MAX, displayNameSchema } from '@cengia/core/members';
import { wordsOf } from '@cengia/core/search';
import type { Command } from 'commander';
import { and, eq, isNull } from 'drizzle-orm';

import type { Context } from '../context';
import { inSteps, inTransaction, type Steps } from '../db/transaction';
import { features } from '../features';
import { deleteAccount } from '../features/account/deletion';
import { reinstate, suspend } from '../features/account/suspension';
import { changeName } from '../features/members/hiddenNames';
import { changeMember, withdrawName } from '../features/members/queries';
import { pointsOf } from '../features/scores/points';
import { users } from '../tables/members';
import { withStorage } from './storage';
import { forTerminal } from './terminal';

type Member = typeof users.$inferSelect;

interface Filters {
  moderators?: boolean;
  suspended?: boolean;
}

function* giveRole(ctx: Context, id: string, role: Member['role']): Steps {
  yield changeMember(ctx, id, { role });
}

const CHANGES: Record<string, { about: string; make: (ctx: Context, id: string) => Steps }> = {
  promote: {
    about: 'grant the moderator role',
    make: (ctx, id) => giveRole(ctx, id, 'moderator'),
  },
  demote: {
    about: 'take the moderator role away',
    make: (ctx, id) => giveRole(ctx, id, 'member'),
  },
  suspend: {
    about:
      'sign a member out, refuse their sign-ins and take them out of rankings, posts and the queue',
    make: suspend,
  },
  reinstate: {
    about: 'let a suspended member sign in again, and show their posts and ranks',
    make: reinstate,
  },
};

/** The name comes last, so that it cannot pass for one of the other facts. */
function describeMember(ctx: Context, member: Member): string {
  return [
    member.id,
    member.suspendedAt ? `${member.role} (suspended)` : member.role,
    `joined ${member.createdAt.slice(0, 10)}`,
    `reputation ${pointsOf(ctx, member.id).score}`,
    forTerminal(member.displayName),
  ].join('  ');
}

function isCalled({ displayName }: Member, text: string): boolean {
  const wanted = wordsOf(text);
  const name = wordsOf(displayName).join(' ');

  // Search's words hold Latin letters only.
  if (wanted.length === 0) return displayName.toLowerCase().includes(text.toLowerCase());

  return wanted.every((word) => name.includes(word));
}

function findMembers(ctx: Context, text: string, filters: Filters): Member[] {
  return ctx.db
    .select()
    .from(users)
    .where(isNull(users.deletedAt))
    .orderBy(users.createdAt)
    .all()
    .filter((member) => member.id === text || isCalled(member, text))
    .filter((member) => !filters.moderators || member.role === 'moderator')
    .filter((member) => !filters.suspended || member.suspendedAt);
}

/** Never by name: anyone can take the name of the member who is about to be promoted. */
function requireMember(ctx: Context, id: string): Member {
  const isWanted = and(eq(users.id, id), isNull(users.deletedAt));
  const member = ctx.db.select().from(users).where(isWanted).get();
  if (!member) throw new Error(`No member has the id "${id}". "members find NAME" prints ids`);

  return member;
}

function renameMember(ctx: Context, id: string, displayName: string): void {
  const name = displayNameSchema.safeParse(displayName).data;
  if (!name) throw new Error(`A name has 1 to ${DISPLAY_NAME_MAX} characters`);

  inTransaction(ctx.db, () => {
    withdrawName(ctx, requireMember(ctx, id).id);
    changeName(ctx, id, name);
  });
  console.log(describeMember(ctx, requireMember(ctx, id)));
}

async function deleteMember(ctx: Context, id: string, isConfirmed = false): Promise<void> {
  const member = describeMember(ctx, requireMember(ctx, id));
  if (!isConfirmed) throw new Error(`This cannot be undone. Add --yes to delete ${member}`);

  await deleteAccount(ctx, features, id);
  console.log(`Deleted ${member}`);
}

export function addMemberCommands(program: Command): void {
  const members = program
    .command('members')
    .description('find, promote, suspend, rename and delete members');

  members
    .command('find')
    .description('print the members whose name holds these words, with their ids')
    .argument('[name...]', 'part of a name, or an id')
    .option('--moderators', 'only moderators')
    .option('--suspended', 'only suspended members')
    .action((words: string[], filters: Filters) =>
      withStorage((ctx) => {
        const lines = findMembers(ctx, words.join(' '), filters).map((member) =>
          describeMember(ctx, member),
        );

        console.log(lines.join('\n') || 'No member matches');
      }),
    );

  for (const [name, { about, make }] of Object.entries(CHANGES)) {
    members
      .command(name)
      .description(about)
      .argument('<id>', "the member's id")
      .action((id: string) =>
        withStorage(async (ctx) => {
          await inSteps(ctx.db, make(ctx, requireMember(ctx, id).id));

          console.log(describeMember(ctx, requireMember(ctx, id)));
        }),
      );
  }

  members
    .command('rename')
    .description("replace a member's name. Unless suspended, they can change it again")
    .argument('<id>', "the member's id")
    .argument('<name...>', 'the new name')
    .action((id: string, words: string[]) =>
      withStorage((ctx) => renameMember(ctx, id, words.join(' '))),
    );

  members
    .command('delete')
    .description('delete an account, for a member who cannot do so in the app')
    .argument('<id>', "the member's id")
    .option('--yes', 'confirm it')
    .action((id: string, { yes }: { yes?: boolean }) =>
      withStorage((ctx) => deleteMember(ctx, id, yes)),
    );
}

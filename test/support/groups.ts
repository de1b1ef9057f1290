import { randomUUID } from 'node:crypto';

import { type Group, groupApi } from '@cengia/core/groups';

import type { TestMember } from './testServer';

export function startGroup(owner: TestMember, name = 'Sunday club'): Promise<Group> {
  return owner.call(groupApi.create, { body: { id: randomUUID(), name } });
}

export function joinGroup(member: TestMember, { inviteCode }: Group): Promise<Group> {
  return member.call(groupApi.join, { body: { inviteCode: String(inviteCode) } });
}

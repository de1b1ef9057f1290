import { groupApi } from '@cengia/core/groups';

import { removeOwnInSteps } from '../../records/ownership';
import type { Feature } from '../feature';
import { releaseOutings } from '../outings/ofGroups';
import { readExperience } from './experience';
import { readFeed } from './feed';
import { joinGroup, readInvite } from './joining';
import { deleteGroup, leaveAllGroups, leaveGroup, removeMember } from './leaving';
import { createGroup, renameGroup, renewInvite } from './queries';
import { groupRecords, requireGroup } from './records';
import { membersOf } from './roster';

export const groupsFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.handle(groupApi.get, ({ caller, params }) => ({
      ...requireGroup(ctx, caller.id, params.id),
      members: membersOf(ctx, params.id),
    }));

    api.handle(groupApi.feed, ({ caller, params, query }) =>
      readFeed(ctx, caller.id, requireGroup(ctx, caller.id, params.id).id, query.cursor),
    );

    api.handle(groupApi.experience, ({ caller, params }) =>
      readExperience(ctx, requireGroup(ctx, caller.id, params.id).id),
    );

    api.handle(groupApi.invite, ({ caller, params }) =>
      readInvite(ctx, caller?.id ?? null, params.inviteCode),
    );

    api.write(groupApi.create, ({ caller, body }) => createGroup(ctx, caller.id, body));

    api.write(groupApi.join, ({ caller, body }) => joinGroup(ctx, caller.id, body.inviteCode));

    api.write(groupApi.rename, ({ caller, params, body }) =>
      renameGroup(ctx, caller.id, params.id, body.name),
    );

    api.write(groupApi.renewInvite, ({ caller, params }) => renewInvite(ctx, caller.id, params.id));

    api.handle(groupApi.remove, (call) =>
      removeOwnInSteps(ctx, groupRecords, call, releaseOutings, () =>
        deleteGroup(ctx, call.caller.id, call.params.id),
      ),
    );

    api.act(groupApi.leave, ({ caller, params }) => leaveGroup(ctx, caller.id, params.id));

    api.act(groupApi.removeMember, ({ caller, params }) =>
      removeMember(ctx, caller.id, params.id, params.userId),
    );
  },

  records: [groupRecords],
  leave: leaveAllGroups,
};

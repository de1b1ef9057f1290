import { Command } from 'commander';

import { addBackupCommands } from './backups';
import { addMemberCommands } from './members';
import { forTerminal } from './terminal';
import { addTrackCommands } from './tracks';

// npm runs scripts in the project's root, but the operator means paths from where they stand.
process.chdir(process.env.INIT_CWD ?? '.');

const program = new Command('npm run admin --').description(
  "Looks after a Cengia server's data, in the folder that DATA_DIR names",
);

addBackupCommands(program);
addMemberCommands(program);
addTrackCommands(program);

program.parseAsync().catch((error: Error) => program.error(`error: ${forTerminal(error.message)}`));

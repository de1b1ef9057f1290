import { Command } from 'commander';

import { addTrackCommands } from './tracks';

// npm runs scripts in the project's root, but the operator means paths from where they stand.
process.chdir(process.env.INIT_CWD ?? '.');

const program = new Command('npm run admin --').description(
  "Looks after a Cengia server's data, in the folder that DATA_DIR names",
);

addTrackCommands(program);

program.parseAsync().catch((error: Error) => {
  // A message can quote a file, whose line breaks and control characters stay off the terminal.
  program.error(`error: ${error.message.replace(/[\s\p{Cc}]+/gu, ' ')}`);
});

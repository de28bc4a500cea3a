import { runCommand } from './runCommand';
import { buildReleasePacks } from '../pack/buildReleasePacks';
import { RELEASE_PACKS_DIRECTORY } from '../sources/contentPaths';

runCommand(async () => {
  await buildReleasePacks(console.error);
  console.error(`The packs in ${RELEASE_PACKS_DIRECTORY} are up to date.`);
});

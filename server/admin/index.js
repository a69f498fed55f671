// `npm run admin -- <command>`: the maintainer's tool. There is no admin route over HTTP.
import { Command, InvalidArgumentError } from 'commander';
import * as z from 'zod';
import { readDatasetFile } from '@nightlot/data/datasetFile.js';
import { BUILT_DATASET_PATH } from '@nightlot/data/paths.js';
import { locationSchema } from '@nightlot/domain/location.js';
import { readConfig } from '../config.js';
import { runWithDatabase } from '../db/database.js';
import { migrateDatabase } from '../db/migrate.js';
import { describePendingSubmissions } from './describePendingSubmissions.js';
import { describeLocations, removeFromDirectory, restoreToDirectory } from './editDirectory.js';
import { importDirectory } from './importDirectory.js';
import { exportDataset, publishDataset } from './publishDataset.js';
import { approveSubmission, rejectSubmission } from './reviewSubmission.js';

function createArgumentParser(schema) {
  return (text) => {
    const { data, error } = schema.safeParse(text);
    if (error) throw new InvalidArgumentError(`It ${error.issues[0].message}.`);
    return data;
  };
}

const parseSubmissionId = createArgumentParser(z.uuid('must be a UUID'));
const parseLimit = createArgumentParser(
  z.coerce.number('must be a positive integer').int().positive(),
);
const parseRegion = createArgumentParser(
  z.string().toUpperCase().pipe(locationSchema.shape.region),
);

/** Imported on demand: it takes over a second, and only a new location needs it. */
async function loadGazetteer() {
  const { buildGazetteer } = await import('@nightlot/data/buildGazetteer.js');
  return buildGazetteer();
}

/** Wraps `command(database, ...arguments)`, which returns the text to print. */
function createAction(command) {
  return async (...commandArguments) => {
    const { databaseUrl } = readConfig(process.env);
    await migrateDatabase(databaseUrl);
    console.log(
      await runWithDatabase(databaseUrl, (database) => command(database, ...commandArguments)),
    );
  };
}

const program = new Command('npm run admin --').description(
  'Reviews submissions and publishes the directory in the database at DATABASE_URL.',
);

program
  .command('import')
  .description('import the built directory')
  .argument('[file]', 'a locally built dataset file (default: generated/dataset.json)')
  .action(
    createAction((database, file = BUILT_DATASET_PATH) =>
      importDirectory(database, readDatasetFile(file)),
    ),
  );

program
  .command('pending')
  .description('list the submissions that await review, oldest first')
  .option('--limit <count>', 'how many to list', parseLimit, 100)
  .action(createAction((database, { limit }) => describePendingSubmissions(database, limit)));

program
  .command('approve')
  .description(
    'approve a submission; options other than --comment override the fields of a new location',
  )
  .argument('<id>', 'submission id', parseSubmissionId)
  .option('--comment <text>', 'publish this text instead of the submitted comment')
  .option('--name <name>')
  .option('--category <category>')
  .option('--address <address>')
  .option('--city <city>')
  .option('--region <code>', 'state or province', parseRegion)
  .option('--postal-code <code>')
  .option('--phone <number>')
  .action(
    createAction((database, id, { comment, ...overrides }) =>
      approveSubmission(database, id, { commentText: comment, overrides, loadGazetteer }),
    ),
  );

program
  .command('reject')
  .description('reject a submission')
  .argument('<id>', 'submission id', parseSubmissionId)
  .action(createAction(rejectSubmission));

program
  .command('show')
  .description('show locations and their comments, with ids')
  .argument('<id-or-city>')
  .action(createAction(describeLocations));

program
  .command('remove')
  .description('remove a closed store or a comment')
  .argument('<id>', 'location id or comment id')
  .action(createAction(removeFromDirectory));

program
  .command('restore')
  .description('undo a removal')
  .argument('<id>', 'location id or comment id')
  .action(createAction(restoreToDirectory));

program
  .command('publish')
  .description('publish the next dataset version, if anything has changed')
  .action(createAction(publishDataset));

program
  .command('export')
  .description('write the published dataset to a file, for an app release to bundle')
  .argument('<file>')
  .action(createAction(exportDataset));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}

import { Command } from 'commander';
import { DEFAULT_PROPERTY_NAMES } from '../province/import/read-villages-file';
import { loadEnvironmentFile } from '../settings';
import { createDispatcher } from './create-dispatcher';
import { importProvince } from './import-province';
import { issueSignInCode } from './issue-sign-in-code';
import { revokeTokens } from './revoke-tokens';
import { sendTestSms } from './send-test-sms';

const program = new Command('npm run admin --').description('Administers the dispatch server.');

program
  .command('create-dispatcher')
  .description('Create a dispatcher, or give an existing account that role.')
  .requiredOption('--phone <phone>', 'mobile number')
  .requiredOption('--name <name>', 'full name')
  .action(createDispatcher);

program
  .command('issue-sign-in-code')
  .description('Print a sign-in code for a staff member, for when no SMS arrives.')
  .requiredOption('--phone <phone>', 'mobile number')
  .action(issueSignInCode);

program
  .command('revoke-tokens')
  .description('Sign an account out on every phone, for when one is lost.')
  .requiredOption('--phone <phone>', 'mobile number')
  .action(revokeTokens);

program
  .command('send-test-sms')
  .description('Send a message through the email-to-SMS gateway. Needs no database.')
  .requiredOption('--phone <phone>', 'mobile number')
  .action(sendTestSms);

const { codeProperty, nameProperty, municipalityProperty } = DEFAULT_PROPERTY_NAMES;
program
  .command('import-province')
  .description('Build the province data directory. Needs no database.')
  .requiredOption('--name <name>', 'name of the province')
  .requiredOption('--osm-file <file>', 'OpenStreetMap extract (.osm.pbf)')
  .requiredOption('--villages-file <file>', 'village boundaries (GeoJSON)')
  .option('--land-file <file>', 'land outlines for the map, neighbours included (GeoJSON)')
  .requiredOption('--output-directory <directory>', 'directory to write')
  .option('--code-property <name>', 'village property with its unique code', codeProperty)
  .option('--name-property <name>', 'village property with its name', nameProperty)
  .option('--municipality-property <name>', 'village property with its town', municipalityProperty)
  .action(importProvince);

loadEnvironmentFile();
await program.parseAsync().catch((error: Error) => program.error(`error: ${error.message}`));

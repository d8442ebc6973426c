import { type DestinationStream, type Logger, pino, stdTimeFunctions } from 'pino';

/** Properties of Node, PostgreSQL and SMTP errors that name a cause and never hold a value. */
const LOGGED_ERROR_PROPERTIES = [
  'name',
  'code',
  'syscall',
  'port',
  'responseCode',
  'table',
  'column',
  'constraint',
  'routine',
];

/** Quoted text, and each word that has a digit or an @, or the length of a token. */
const POSSIBLE_VALUE = /".*"|\S{32,}|\S*[\d@]\S*/gs;
const STACK_FRAME = /(?<=^ {4}at ).+:\d+:\d+\)?$/gm;

function maskValues(message: unknown): string {
  return String(message).replace(POSSIBLE_VALUE, '[masked]');
}

/** PostgreSQL quotes rejected values in an error, and an SMTP server quotes the recipient. */
function serializeError(error: Record<string, unknown>): Record<string, unknown> {
  return {
    ...Object.fromEntries(LOGGED_ERROR_PROPERTIES.map((name) => [name, error[name]])),
    message: maskValues(error.message),
    stack: String(error.stack).match(STACK_FRAME),
  };
}

/** Writes JSON lines that hold no sign-in code, token, phone number or coordinate. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino(
    {
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: serializeError },
      // Fastify and its plugins log URLs, with their query strings, under these keys.
      redact: { paths: ['req', 'path'], remove: true },
      hooks: {
        // pino and Fastify copy an error's message to `msg` when the caller gives no other.
        logMethod(parameters, log) {
          const [subject, message] = parameters as [Error | { err?: Error } | undefined, string?];
          const error = subject instanceof Error ? subject : subject?.err;
          const isCopied = error && (message ?? error.message) === error.message;
          log.apply(this, isCopied ? [subject, maskValues(error.message)] : parameters);
        },
      },
    },
    destination,
  );
}

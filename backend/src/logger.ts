import { type DestinationStream, type Logger, pino } from 'pino';

/**
 * Errors are logged by type, code, message and stack alone: pg and nodemailer attach row values
 * and recipient addresses as extra properties.
 */
export function serializeError(error: Error & { code?: unknown }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/**
 * pg-boss 10 does not await the query that marks a job finished, so a database outage surfaces as
 * an unhandled rejection, which would otherwise end the process.
 */
export function logUnhandledRejections(logger: Logger): void {
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));
}

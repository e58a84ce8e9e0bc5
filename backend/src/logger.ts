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

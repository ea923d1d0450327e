import { format } from 'date-fns/format';
import { z } from 'zod';

/** The numeric levels of pino, Fastify's logger. */
const LEVEL_NAMES: Record<number, string> = { 20: 'debug', 30: 'info', 40: 'warn' };
const OMITTED_PROPERTIES = new Set(['pid', 'hostname', 'reqId']);

const logEntrySchema = z.looseObject({
  time: z.number(),
  level: z.number(),
  msg: z.string().default(''),
});

/** Turns a JSON log entry into one line for people: time, level, message and properties. */
export function formatLogLine(jsonLine: string): string {
  const { time, level, msg, ...properties } = logEntrySchema.parse(JSON.parse(jsonLine));
  const pairs = Object.entries(properties)
    .filter(([name]) => !OMITTED_PROPERTIES.has(name))
    .map(([name, value]) => `${name}=${typeof value === 'string' ? value : JSON.stringify(value)}`);
  const levelName = (LEVEL_NAMES[level] ?? 'error').padEnd('error'.length);
  return [format(time, 'yyyy-MM-dd HH:mm:ss'), levelName, msg, ...pairs]
    .join(' ')
    .replaceAll('\n', ' ');
}

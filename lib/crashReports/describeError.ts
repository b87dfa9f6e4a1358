import { CRASH_REPORT_LIMITS } from '@/lib/domain/callables';

const MAX_CAUSE_DEPTH = 2;
/** Bounds the work of the patterns below. */
const MAX_INPUT_LENGTH = 2000;

const REDACTIONS: [RegExp, string][] = [
  [/\b[a-z]+:\/\/\S+/gi, '[url]'],
  [/[^\s@]+@[^\s@]+/g, '[email]'],
  // Libraries quote the value that they refuse. The engine quotes the name of a property.
  [/".*"|“.*”|`.*`|(?<!\w|[Pp]roperty )'.*'(?!\w)/gs, '[text]'],
  // User ids have 28 characters, and record ids are UUIDs.
  [/\b(?:[A-Za-z\d]{28}|[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\b/g, '[id]'],
];

const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;
/** On iOS the bundle's directory identifies the installation. */
const DIRECTORY_PATTERN = /[^\s(]*\//g;

/** Removes what can identify a user or repeat their input, and truncates the rest. */
export function redactMessage(message: string): string {
  return REDACTIONS.reduce(
    (text, [pattern, placeholder]) => text.replace(pattern, placeholder),
    message.slice(0, MAX_INPUT_LENGTH),
  ).slice(0, CRASH_REPORT_LIMITS.messageLength);
}

function listMessages(error: unknown, causeDepth = 0): string[] {
  if (!(error instanceof Error) || causeDepth > MAX_CAUSE_DEPTH) return [];
  return [redactMessage(error.message), ...listMessages(error.cause, causeDepth + 1)];
}

/** A thrown value that is not an `Error` can be user data, so only its type is described. */
export function describeError(error: unknown): { name: string; message: string; stack: string } {
  if (!(error instanceof Error)) {
    return { name: 'NonError', message: `Thrown value of type ${typeof error}`, stack: '' };
  }
  const frames = (error.stack ?? '').split('\n').filter((line) => STACK_FRAME_PATTERN.test(line));
  return {
    name: redactMessage(error.name),
    message: listMessages(error).join('; caused by: ').slice(0, CRASH_REPORT_LIMITS.messageLength),
    stack: frames
      .map((frame) => frame.trim().replace(DIRECTORY_PATTERN, ''))
      .join('\n')
      .slice(0, CRASH_REPORT_LIMITS.stackLength),
  };
}

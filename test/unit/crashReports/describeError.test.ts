import { describeError, redactMessage } from '@/lib/crashReports/describeError';
import { BackendError } from '@/lib/services/BackendError';

test.each([
  ['No user anna@example.com here', 'No user [email] here'],
  ['Invalid value "Grandma\'s stew" in note', 'Invalid value [text] in note'],
  ["Invalid value 'Grandma's stew'", 'Invalid value [text]'],
  ['GET https://example.com/join?code=ABCD2345 failed', 'GET [url] failed'],
  ['users/Xk3p9QmZt7Lw2RbN8vYc5HdJf1Ga/123e4567-e89b-42d3-a456-426614174000', 'users/[id]/[id]'],
  ["Cannot read property 'name' of undefined", "Cannot read property 'name' of undefined"],
])('redacts %j to %j', (message, expectedMessage) => {
  expect(redactMessage(message)).toBe(expectedMessage);
});

test('keeps the frames of a stack, without its message and directories', () => {
  const error = new Error('Failed');
  error.stack = [
    'Error: Failed for anna',
    '    at saveItem (address at /var/containers/Bundle/1A2B/Rimfrost.app/main.jsbundle:1:204)',
    '    at forEach (native)',
  ].join('\n');

  expect(describeError(error).stack).toBe(
    'at saveItem (address at main.jsbundle:1:204)\nat forEach (native)',
  );
});

test('includes the cause of an error', () => {
  expect(describeError(new BackendError('unknown', new Error('Quota exceeded')))).toMatchObject({
    name: 'BackendError',
    message: 'Backend request failed: unknown; caused by: Quota exceeded',
  });
});

test('describes only the type of a value that is not an error', () => {
  expect(describeError({ note: 'For tacos' }).message).toBe('Thrown value of type object');
});

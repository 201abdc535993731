import { accountForms } from './credentials';

const serverFrom = (server, allowsPlainHttp = false) => {
  const { data, error } = accountForms({ allowsPlainHttp }).signIn.safeParse({ email: 'a@example.org', password: 'x', server });
  return data?.server ?? error.issues[0].message;
};

test.each([
  [' Planner.Example.com/ ', 'https://planner.example.com'],
  ['HTTPS://planner.example.com:8443/Firm/api/', 'https://planner.example.com:8443/Firm/api'],
  ['localhost:3000', 'http://localhost:3000'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('the server address %j is %s', (typed, server) => expect(serverFrom(typed)).toBe(server));

test.each(['http://planner.example.com', 'http://localhost.example.com', 'http://127.0.0.1.example.com'])(
  '%s is refused, except in a development build',
  (typed) => {
    expect(serverFrom(typed)).toMatch(/^Use an https address/);
    expect(serverFrom(typed, true)).toBe(typed);
  }
);

test.each(['', 'ftp://example.com', 'http://localhost@example.com', 'my server'])('%j is no server address', (typed) =>
  expect(serverFrom(typed)).toMatch(/^Enter an address/)
);

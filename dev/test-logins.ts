/** The credentials of a seeded account, where `login` is such as `customer`, `shop` or `admin`. */
export function getTestCredentials(login: string) {
  return { email: `${login}@example.test`, password: 'katouri-demo-973' };
}

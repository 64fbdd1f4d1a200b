/** The password of every account that tests and the seed create. */
export const TEST_PASSWORD = 'correct-horse-42';

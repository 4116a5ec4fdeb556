import firstSchema from './001-first-schema';

// A database's user_version is how many of these it has had.
// Add to the end; never change one that has been released.
export const MIGRATIONS = [firstSchema];

export const DATABASE_NAME = 'inksprig';
